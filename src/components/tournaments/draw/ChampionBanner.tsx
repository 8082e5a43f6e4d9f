/** Who won; nothing until someone has. */
import type { Tournament } from '@core/api/tournamentShapes';
import trophy from '@iconify-icons/mdi/trophy';
import type { ReactNode } from 'react';
import { useColors } from '@/theme';
import { Column, CourtBanner, Glyph, Row, Words } from '../../common';
import { useDrawView } from '@/hooks/tournaments/useTournament';

interface Props {
  event: Tournament;
}

export default function ChampionBanner({ event }: Props): ReactNode {
  const colors = useColors();
  const champions = event.entries.filter(({ isChampion }) => isChampion);
  const final = useDrawView(event).fixtures.findLast(({ stage }) => stage === 'knockout');
  if (champions.length === 0) return null;
  return (
    <CourtBanner>
      <Row gap="md">
        <Glyph icon={trophy} size={40} color={colors.ball} />
        <Column grow>
          <Words tone="onCourtMuted">{champions.length > 1 ? 'Group winners' : 'Champion'}</Words>
          <Words
            variant={champions.length > 1 ? 'titleMedium' : 'titleLarge'}
            tone="onCourt"
            numberOfLines={4}
          >
            {champions.map(({ name }) => name).join(', ')}
          </Words>
          {final?.isStruckOut && <Words tone="onCourtMuted">Letcord struck the final out.</Words>}
        </Column>
      </Row>
    </CourtBanner>
  );
}
