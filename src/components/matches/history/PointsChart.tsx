/** A total as it moved from match to match, over the lines at which classes begin. */
import type { PointsHistory } from '@core/api/ranking';
import { t } from '@core/language';
import { CLASS_FLOORS, classForPoints, classProgress, RANK_CLASSES } from '@core/ranking';
import { uniq } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { formatDayWith } from '@/services/format';
import { font, useColors } from '@/theme';
import { Row, AppText } from '../../common';

interface Props {
  history: PointsHistory;
}

const HEIGHT = 150;
const LABEL_ROOM = 18;
const BALL = 6;

export default function PointsChart({ history: { start, steps } }: Props): ReactNode {
  const colors = useColors();
  const { size, onLayout } = useMeasuredSize();
  const width = size?.width ?? 0;

  const totals = [start, ...steps.map(({ total }) => total)];
  const [highest, latest] = [Math.max(...totals), totals[steps.length]];
  const top = highest + (classProgress(highest)?.pointsToGo ?? 0);
  const lowest = Math.min(...totals);
  const bottom = classProgress(lowest) ? CLASS_FLOORS[classForPoints(lowest)] : lowest;
  const classes = RANK_CLASSES.filter(
    (rankClass) => CLASS_FLOORS[rankClass] > bottom && CLASS_FLOORS[rankClass] <= top,
  );
  const x = (step: number): number => (step / steps.length) * (width - BALL - 2);
  const y = (total: number): number =>
    LABEL_ROOM + ((top - total) / (top - bottom)) * (HEIGHT - LABEL_ROOM - 2);
  const line = `M${totals.map((total, step) => `${x(step)} ${y(total)}`).join('L')}`;
  const dates = [0, Math.floor(steps.length / 2), steps.length - 1].map((step) =>
    formatDayWith(steps[step].day, { day: 'numeric', month: 'short' }),
  );

  return (
    <View
      role="img"
      aria-label={t('Points went from {start} on {firstDay} to {latest} on {lastDay}', {
        start,
        firstDay: dates[0],
        latest,
        lastDay: dates[2],
      })}
      onLayout={onLayout}
    >
      <Svg width={width} height={HEIGHT} aria-hidden>
        <Path d={`${line}V${HEIGHT}H0Z`} fill={colors.primary} fillOpacity={0.12} />
        {classes.map((rankClass) => {
          const level = y(CLASS_FLOORS[rankClass]);
          return (
            <G key={rankClass}>
              <Line
                x2={width}
                y1={level}
                y2={level}
                stroke={colors.outline}
                strokeDasharray="3 5"
              />
              <Text
                y={level - 5}
                fontFamily={font.regular}
                fontSize={11}
                fill={colors.onSurfaceVariant}
              >
                {t('Class {rankClass}', { rankClass })}
              </Text>
            </G>
          );
        })}
        <Path d={line} fill="none" stroke={colors.primary} strokeWidth={3} strokeLinejoin="round" />
        <Circle
          cx={x(steps.length)}
          cy={y(latest)}
          r={BALL}
          fill={colors.ball}
          stroke={colors.primary}
          strokeWidth={2}
        />
      </Svg>
      <Row style={styles.dates}>
        {uniq(dates)
          .reverse()
          .map((date) => (
            <AppText key={date} variant="bodySmall" tone="muted">
              {date}
            </AppText>
          ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // Reversed, so that a lone date sits under the latest total.
  dates: { flexDirection: 'row-reverse', justifyContent: 'space-between' },
});
