/** A compatibility score out of 100, as a ring. */
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '@/theme';
import { AppText } from '../common';

interface Props {
  score: number;
}

const SIZE = 52;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 23, strokeWidth: 5, fill: 'none' };
const ROUND = 2 * Math.PI * RING.r;

export default function ScoreRing({ score }: Props): ReactNode {
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={t('{score} out of 100', { score: Math.round(score) })}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={styles.fromTop}>
        <Circle {...RING} stroke={colors.outlineVariant} />
        <Circle
          {...RING}
          stroke={colors.primary}
          strokeLinecap="round"
          strokeDasharray={[(ROUND * score) / 100, ROUND]}
        />
      </Svg>
      <AppText variant="titleMedium" allowFontScaling={false}>
        {Math.round(score)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
