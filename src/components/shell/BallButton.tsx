/** The ball resting in the sag of the net's tape: the app's main action. */
import { t } from '@core/language';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radius, useColors } from '@/theme';
import { Tappable } from '../common';

interface Props {
  onPress: () => void;
}

export const BALL_SIZE = 52;

export default function BallButton({ onPress }: Props): ReactNode {
  const colors = useColors();
  return (
    <Tappable
      aria-label={t('Log match')}
      onPress={onPress}
      style={[
        styles.ball,
        { backgroundColor: colors.ball, boxShadow: `0 2px 6px ${colors.backdrop}` },
      ]}
    >
      <Svg width={BALL_SIZE} height={BALL_SIZE} viewBox="0 0 64 64" aria-hidden>
        <Path
          d="M10 10q15 22 0 44M54 10q-15 22 0 44"
          fill="none"
          stroke={colors.tape}
          strokeWidth={2.5}
        />
        <Path d="M32 23v18M23 32h18" stroke={colors.onBall} strokeWidth={2.8} />
      </Svg>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  ball: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    borderRadius: radius.round,
    zIndex: 1,
  },
});
