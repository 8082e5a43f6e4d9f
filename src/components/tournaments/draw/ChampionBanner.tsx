/** Who won; nothing until someone has. */
import type { Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import trophy from '@iconify-icons/mdi/trophy';
import type { ReactNode } from 'react';
import { drawViewOf } from '@/services/tournaments/drawView';
import { useColors } from '@/theme';
import { Column, CourtBanner, SvgIcon, Row, AppText } from '../../common';

interface Props {
  event: Tournament;
}

export default function ChampionBanner({ event }: Props): ReactNode {
  const colors = useColors();
  const champions = event.entries.filter(({ isChampion }) => isChampion);
  const final = drawViewOf(event).fixtures.findLast(({ stage }) => stage === 'knockout');
  if (champions.length === 0) return null;
  return (
    <CourtBanner>
      <Row gap="md">
        <SvgIcon icon={trophy} size={40} color={colors.ball} />
        <Column grow>
          <AppText tone="onCourtMuted">
            {champions.length > 1 ? t('Group winners') : t('Champion')}
          </AppText>
          <AppText
            variant={champions.length > 1 ? 'titleMedium' : 'titleLarge'}
            tone="onCourt"
            numberOfLines={4}
          >
            {champions.map(({ name }) => name).join(', ')}
          </AppText>
          {final?.isStruckOut && (
            <AppText tone="onCourtMuted">{t('Letcord struck the final out.')}</AppText>
          )}
        </Column>
      </Row>
    </CourtBanner>
  );
}
