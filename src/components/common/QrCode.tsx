/** Dark on white in either theme, as scanners need. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { radius, useColors } from '@/theme';

interface Props {
  text: string;
  label: string;
}

/** The blank margin that the QR standard asks for, in squares. */
const QUIET_ZONE = 4;

export default function QrCode({ text, label }: Props): ReactNode {
  const { tape, onBall } = useColors();
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE });
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return (
    <View accessible role="img" aria-label={label} style={[styles.code, { backgroundColor: tape }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`} aria-hidden>
        <Path d={squares.join('')} fill={onBall} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  code: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 280,
    aspectRatio: 1,
    borderRadius: radius.card,
  },
});
