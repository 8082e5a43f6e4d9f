/** One group's table. A marked place goes through, an arrow changes box, and a tie says what broke it. */
import { t } from '@core/language';
import type { GroupView, RowView } from '@core/tournament';
import { isEqual } from 'es-toolkit/predicate';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, space, useColors } from '@/theme';
import { AppText, Column, Panel, Row, SvgIcon } from '../../common';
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
  { title: t('standings::Won'), width: 28, of: ({ won }) => won },
  { title: t('standings::Lost'), width: 28, of: ({ lost }) => lost },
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
    <Row role="row" style={[styles.line, isMine && { backgroundColor: colors.primaryContainer }]}>
      <Row role="rowheader" style={styles.who}>
        <View style={[styles.place, row.qualifies && { backgroundColor: colors.primary }]}>
          <AppText variant="labelMedium" style={row.qualifies && { color: colors.onPrimary }}>
            {place + 1}
          </AppText>
        </View>
        <Column grow>
          <AppText variant="titleSmall" numberOfLines={3}>
            {row.name}
          </AppText>
          {row.note !== '' && (
            <AppText variant="bodySmall" tone="muted">
              {row.note}
            </AppText>
          )}
        </Column>
        {row.move && (
          <View role="img" aria-label={MOVE_NAMES[row.move]}>
            <SvgIcon
              icon={MOVE_ICONS[row.move]}
              size={16}
              color={row.move === 'up' ? colors.primary : colors.error}
            />
          </View>
        )}
      </Row>
      {columns.map(({ title, width, of }, at) => (
        <AppText
          key={title}
          role="cell"
          variant={at === 0 ? 'titleSmall' : 'bodySmall'}
          centred
          style={{ width }}
        >
          {of(row)}
        </AppText>
      ))}
    </Row>
  );
}

// A result draws only the rows that it changes again.
const Standing = memo(StandingRow, isEqual);

export default function StandingsTable({ group, myEntryIds }: Props): ReactNode {
  const columns = useColumns();
  return (
    <Panel role="table" aria-label={group.name} style={styles.table}>
      <Row role="row" style={styles.line}>
        <AppText role="columnheader" variant="titleMedium" grow>
          {group.name}
        </AppText>
        {columns.map(({ title, width }) => (
          <AppText
            key={title}
            role="columnheader"
            variant="labelSmall"
            tone="muted"
            centred
            style={{ width }}
          >
            {title}
          </AppText>
        ))}
      </Row>
      {group.rows.map((row, place) => (
        <Standing key={row.id} row={row} place={place} isMine={myEntryIds.includes(row.id)} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  table: { gap: 0, padding: space.xs },
  line: {
    minHeight: 44,
    gap: 0,
    paddingVertical: space.xs,
    paddingLeft: space.sm,
    borderRadius: radius.field,
  },
  who: { flex: 1 },
  place: {
    minWidth: 22,
    minHeight: 22,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
