/** A bar for each of a few days. */
import { t } from '@core/language';
import type { Day } from '@core/time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay, formatDayWith } from '@/services/format';
import { radius, space, useColors } from '@/theme';
import { Row, AppText } from '../common';

interface Props {
  /** What a screen reader says for a bar. */
  describe: (bar: { day: string; value: number }) => string;
  days: { day: Day; value: number; isMarked: boolean }[];
}

const TALLEST = 96;

const brief = (value: number): string =>
  value < 1000 ? String(value) : t('{thousands}k', { thousands: Math.round(value / 1000) });

export default function DayBars({ describe, days }: Props): ReactNode {
  const colors = useColors();
  const most = Math.max(1, ...days.map(({ value }) => value));
  return (
    <Row style={styles.chart}>
      {days.map(({ day, value, isMarked }) => (
        <View
          key={day}
          accessible
          role="img"
          aria-label={describe({ day: formatDay(day), value })}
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
