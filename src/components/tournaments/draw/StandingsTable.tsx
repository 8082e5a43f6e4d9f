/** One group's table. A marked place goes through, an arrow changes box, and a tie says what broke it. */
import { t } from '@core/language';
import type { GroupView, RowView } from '@core/tournament';
import { isEqual } from 'es-toolkit/predicate';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useColors } from '@/theme';
import { AppText, SvgIcon } from '../../common';
import { PlaceBadge, PlacingRow, PlacingsTable } from '../../common/PlacingsTable';
import { MOVE_ICONS, MOVE_NAMES } from './moves';

interface Props {
  group: GroupView;
  myEntryIds: string[];
}

const allColumns = (): {
  title: string;
  width: number;
  of: (row: RowView) => string | number;
}[] => [
  { title: t('standings::Won'), width: 32, of: ({ won }) => won },
  { title: t('standings::Lost'), width: 32, of: ({ lost }) => lost },
  { title: t('standings::Sets'), width: 40, of: ({ sets }) => `${sets.won}-${sets.lost}` },
  { title: t('standings::Games'), width: 52, of: ({ games }) => `${games.won}-${games.lost}` },
];

const NARROWEST_WITH_GAMES = 350;

function useColumns(): ReturnType<typeof allColumns> {
  const { width, fontScale } = useWindowDimensions();
  const columns = allColumns().map((column) => ({ ...column, width: column.width * fontScale }));
  return width / fontScale < NARROWEST_WITH_GAMES ? columns.slice(0, -1) : columns;
}

function StandingRow({
  row,
  place,
  isMine,
}: {
  row: RowView;
  place: number;
  isMine: boolean;
}): ReactNode {
  const colors = useColors();
  const columns = useColumns();
  return (
    <PlacingRow
      badge={
        <PlaceBadge style={row.qualifies && { backgroundColor: colors.primary }}>
          <AppText variant="labelMedium" style={row.qualifies && { color: colors.onPrimary }}>
            {place + 1}
          </AppText>
        </PlaceBadge>
      }
      name={row.name}
      note={row.note}
      afterName={
        row.move && (
          <View role="img" aria-label={MOVE_NAMES[row.move]}>
            <SvgIcon
              icon={MOVE_ICONS[row.move]}
              size={16}
              color={row.move === 'up' ? colors.primary : colors.error}
            />
          </View>
        )
      }
      isMine={isMine}
      cells={columns.map(({ width, of }, at) => ({
        value: of(row),
        width,
        variant: at === 0 ? 'titleSmall' : 'bodySmall',
      }))}
    />
  );
}

// A result draws only the rows that it changes again.
const Standing = memo(StandingRow, isEqual);

export default function StandingsTable({ group, myEntryIds }: Props): ReactNode {
  const columns = useColumns();
  return (
    <PlacingsTable title={group.name} columns={columns}>
      {group.rows.map((row, place) => (
        <Standing key={row.id} row={row} place={place} isMine={myEntryIds.includes(row.id)} />
      ))}
    </PlacingsTable>
  );
}
