/** Everyone's points so far, with a crown on the winner once it is over. */
import type { Americano } from '@core/api/americanos';
import { t } from '@core/language';
import { viewTable } from '@core/tournament/americano';
import crown from '@iconify-icons/mdi/crown';
import { keyBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAccount } from '@/hooks';
import { radius, space, useColors } from '@/theme';
import { AppText, Column, Panel, Row, SvgIcon } from '../common';

interface Props {
  americano: Americano;
  title: string;
}

const COLUMN_WIDTH = 50;

export default function PointsTable({ americano, title }: Props): ReactNode {
  const colors = useColors();
  const me = useAccount();
  const column = { width: COLUMN_WIDTH * useWindowDimensions().fontScale };
  const players = keyBy(americano.players, ({ id }) => id);
  const { columns, lines } = viewTable(americano);
  return (
    <Panel role="table" aria-label={title} style={styles.table}>
      <Row role="row" style={styles.line}>
        <AppText role="columnheader" variant="titleMedium" grow>
          {title}
        </AppText>
        {columns.map((heading) => (
          <AppText
            key={heading}
            role="columnheader"
            variant="labelSmall"
            tone="muted"
            centred
            style={column}
          >
            {heading}
          </AppText>
        ))}
      </Row>
      {lines.map(({ id, place, isWinner, note, cells }) => (
        <Row
          key={id}
          role="row"
          style={[
            styles.line,
            players[id].person.id === me.id && { backgroundColor: colors.primaryContainer },
          ]}
        >
          <Row role="rowheader" style={styles.who}>
            {isWinner ? (
              <View
                role="img"
                aria-label={t('Winner')}
                style={[styles.place, { backgroundColor: colors.ball }]}
              >
                <SvgIcon icon={crown} size={16} color={colors.onBall} />
              </View>
            ) : (
              <View style={styles.place}>
                <AppText variant="labelMedium">{place}</AppText>
              </View>
            )}
            <Column grow>
              <AppText variant="titleSmall" numberOfLines={2}>
                {players[id].person.name}
              </AppText>
              {note !== '' && (
                <AppText variant="bodySmall" tone="muted">
                  {note}
                </AppText>
              )}
            </Column>
          </Row>
          {cells.map((cell, at) => (
            <AppText
              key={at}
              role="cell"
              variant={at === cells.length - 1 ? 'titleMedium' : 'bodyMedium'}
              centred
              style={column}
            >
              {cell}
            </AppText>
          ))}
        </Row>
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
    minWidth: 24,
    minHeight: 24,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
