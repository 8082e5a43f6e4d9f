/** A table of who stands where: a place, a name and a few columns of figures. */
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space, useColors } from '@/theme';
import AppText from './AppText';
import Column from './Column';
import Panel from './Panel';
import Row from './Row';

interface TableProps {
  title: string;
  columns: { title: string; width: number }[];
  children: ReactNode;
}

export function PlacingsTable({ title, columns, children }: TableProps): ReactNode {
  return (
    <Panel role="table" aria-label={title} style={styles.table}>
      <Row role="row" style={styles.line}>
        <AppText role="columnheader" variant="titleMedium" grow>
          {title}
        </AppText>
        {columns.map((column) => (
          <AppText
            key={column.title}
            role="columnheader"
            variant="labelSmall"
            tone="muted"
            centred
            style={{ width: column.width }}
          >
            {column.title}
          </AppText>
        ))}
      </Row>
      {children}
    </Panel>
  );
}

interface RowProps {
  badge: ReactNode;
  name: string;
  note: string;
  afterName?: ReactNode;
  isMine: boolean;
  cells: { value: ReactNode; width: number; variant: ComponentProps<typeof AppText>['variant'] }[];
}

export function PlacingRow({ badge, name, note, afterName, isMine, cells }: RowProps): ReactNode {
  const colors = useColors();
  return (
    <Row role="row" style={[styles.line, isMine && { backgroundColor: colors.primaryContainer }]}>
      <Row role="rowheader" style={styles.who}>
        {badge}
        <Column grow>
          <AppText variant="titleSmall" numberOfLines={3}>
            {name}
          </AppText>
          {note !== '' && (
            <AppText variant="bodySmall" tone="muted">
              {note}
            </AppText>
          )}
        </Column>
        {afterName}
      </Row>
      {cells.map(({ value, width, variant }, at) => (
        <AppText key={at} role="cell" variant={variant} centred style={{ width }}>
          {value}
        </AppText>
      ))}
    </Row>
  );
}

export function PlaceBadge({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[styles.place, style]} />;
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
