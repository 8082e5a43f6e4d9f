/** Who won; nothing until someone has. */
import type { Americano } from '@core/api/americanos';
import { listAll, t } from '@core/language';
import { winnersOf } from '@core/tournament/americano';
import crown from '@iconify-icons/mdi/crown';
import type { ReactNode } from 'react';
import { namesOf } from '@/services/americanos/names';
import { useColors } from '@/theme';
import { AppText, Column, CourtBanner, Row, SvgIcon } from '../common';

interface Props {
  americano: Americano;
}

export default function WinnerBanner({ americano }: Props): ReactNode {
  const colors = useColors();
  const winnerIds = winnersOf(americano).map(({ id }) => id);
  if (winnerIds.length === 0) return null;
  return (
    <CourtBanner>
      <Row gap="lg">
        <SvgIcon icon={crown} size={56} color={colors.ball} />
        <Column grow>
          <AppText tone="onCourtMuted">
            {winnerIds.length > 1 ? t('Joint winners') : t('Winner')}
          </AppText>
          <AppText variant="headlineSmall" tone="onCourt" numberOfLines={4}>
            {listAll(namesOf(americano, winnerIds))}
          </AppText>
        </Column>
      </Row>
    </CourtBanner>
  );
}
