/** Everyone's points so far, with a crown on the winner once it is over. */
import type { Americano } from '@core/api/americanos';
import { t } from '@core/language';
import { viewTable } from '@core/tournament/americano';
import crown from '@iconify-icons/mdi/crown';
import { keyBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAccount } from '@/hooks';
import { useColors } from '@/theme';
import { AppText, SvgIcon } from '../common';
import { PlaceBadge, PlacingRow, PlacingsTable } from '../common/PlacingsTable';

interface Props {
  americano: Americano;
  title: string;
}

const COLUMN_WIDTH = 50;

export default function PointsTable({ americano, title }: Props): ReactNode {
  const colors = useColors();
  const me = useAccount();
  const width = COLUMN_WIDTH * useWindowDimensions().fontScale;
  const players = keyBy(americano.players, ({ id }) => id);
  const { columns, lines } = viewTable(americano);
  return (
    <PlacingsTable title={title} columns={columns.map((heading) => ({ title: heading, width }))}>
      {lines.map(({ id, place, isWinner, note, cells }) => (
        <PlacingRow
          key={id}
          badge={
            isWinner ? (
              <PlaceBadge
                role="img"
                aria-label={t('Winner')}
                style={{ backgroundColor: colors.ball }}
              >
                <SvgIcon icon={crown} size={16} color={colors.onBall} />
              </PlaceBadge>
            ) : (
              <PlaceBadge>
                <AppText variant="labelMedium">{place}</AppText>
              </PlaceBadge>
            )
          }
          name={players[id].person.name}
          note={note}
          isMine={players[id].person.id === me.id}
          cells={cells.map((value, at) => ({
            value,
            width,
            variant: at === cells.length - 1 ? 'titleMedium' : 'bodyMedium',
          }))}
        />
      ))}
    </PlacingsTable>
  );
}
