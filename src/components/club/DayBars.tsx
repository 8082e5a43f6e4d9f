/** A bar for each of a few days. */
import type { Day } from '@core/time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay, formatDayWith } from '@/services/format';
import { radius, space, useColors } from '@/theme';
import { Row, AppText } from '../common';

interface Props {
  /** What is counted, such as "steps". */
  unit: string;
  days: { day: Day; value: number; isMarked: boolean }[];
}

const TALLEST = 96;

const brief = (value: number): string =>
  value < 1000 ? String(value) : `${Math.round(value / 1000)}k`;

export default function DayBars({ unit, days }: Props): ReactNode {
  const colors = useColors();
  const most = Math.max(1, ...days.map(({ value }) => value));
  return (
    <Row style={styles.chart}>
      {days.map(({ day, value, isMarked }) => (
        <View
          key={day}
          accessible
          role="img"
          aria-label={`${formatDay(day)}, ${unit}: ${value}`}
          style={styles.day}
        >
          <AppText variant="labelSmall">{brief(value)}</AppText>
          <View
            style={[
              styles.bar,
              {
                height: Math.max(2, (TALLEST * value) / most),
                backgroundColor: isMarked ? colors.ball : colors.primary,
                borderColor: colors.primary,
              },
            ]}
          />
          <AppText variant="labelSmall" tone="muted" numberOfLines={1}>
            {formatDayWith(day, { weekday: 'short' })}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-end' },
  day: { flex: 1, alignItems: 'center', gap: space.xs },
  bar: { width: '80%', borderRadius: radius.chip, borderWidth: 1 },
});
