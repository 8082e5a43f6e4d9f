/** A lane for each type of stroke, with a mark wherever one was played. */
import { STROKE_TYPES, type Stroke } from '@core/mirror/strokes';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Column, Row, AppText } from '@/components/common';
import { formatStrokeCount, STROKE_NAMES } from '@/services/mirror/formatSession';
import { space, useColors } from '@/theme';

interface Props {
  strokes: Stroke[];
  /** The part that is drawn, in milliseconds of the session. */
  from: number;
  to: number;
  /** What to call those two moments. */
  ends: [string, string];
}

const LANE_UNITS = 1000;
const MARK_MS = 1000;
const LEAST_MARK_UNITS = 5;
const LABEL_WIDTH = 108;

export default function StrokeTimeline({ strokes, from, to, ends }: Props): ReactNode {
  const colors = useColors();
  const width = LABEL_WIDTH * useWindowDimensions().fontScale;
  const unitsPerMs = LANE_UNITS / Math.max(to - from, MARK_MS);
  const markOf = ({ t }: Stroke): string =>
    t < from ? '' : `M${Math.round((t - from) * unitsPerMs)} 0v1`;

  return (
    <Column gap="sm">
      {STROKE_TYPES.map((type) => {
        const played = strokes.filter((stroke) => stroke.type === type);
        return (
          <Row key={type} accessible role="img" aria-label={formatStrokeCount(type, played.length)}>
            <Row gap="xs" style={{ width }}>
              <AppText grow>{STROKE_NAMES[type]}</AppText>
              <AppText variant="labelLarge">{played.length}</AppText>
            </Row>
            <View style={[styles.lane, { backgroundColor: colors.surfaceVariant }]}>
              <Svg
                width="100%"
                height="100%"
                viewBox={`0 0 ${LANE_UNITS} 1`}
                preserveAspectRatio="none"
              >
                <Path
                  d={played.map(markOf).join('')}
                  stroke={colors.primary}
                  strokeWidth={Math.max(LEAST_MARK_UNITS, MARK_MS * unitsPerMs)}
                />
              </Svg>
            </View>
          </Row>
        );
      })}
      <Row style={[styles.ends, { marginLeft: width + space.sm }]}>
        {ends.map((end, index) => (
          <AppText key={index} variant="bodySmall" tone="muted">
            {end}
          </AppText>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  lane: { flex: 1, height: 20, borderRadius: space.xs, overflow: 'hidden' },
  ends: { justifyContent: 'space-between' },
});
