/** The net behind the tabs: a mesh under a white tape that sags in the middle. */
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern } from 'react-native-svg';
import { useColors } from '@/theme';

interface Props {
  width: number;
  height: number;
}

const TAPE = 7;
const SAG = 13;
const MESH = 11;

export default function NetDrawing({ width, height }: Props): ReactNode {
  const colors = useColors();
  const meshId = useId();
  const top = TAPE / 2 + 1;
  const cord = `M-2 ${top}Q${width / 2} ${top + 2 * SAG} ${width + 2} ${top}`;
  const body = `${cord}V${height}H-2z`;
  return (
    <View style={styles.behind}>
      <Svg width={width} height={height} aria-hidden>
        <Defs>
          <Pattern id={meshId} width={MESH} height={MESH} patternUnits="userSpaceOnUse">
            <Path d={`M0 0.5H${MESH}M0.5 0V${MESH}`} stroke={colors.tape} strokeOpacity={0.07} />
          </Pattern>
        </Defs>
        <Path d={body} fill={colors.court} />
        <Path d={body} fill={`url(#${meshId})`} />
        <Path
          d={cord}
          fill="none"
          stroke={colors.outline}
          strokeOpacity={0.45}
          strokeWidth={TAPE + 1.5}
        />
        <Path d={cord} fill="none" stroke={colors.tape} strokeWidth={TAPE} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ behind: { position: 'absolute', pointerEvents: 'none' } });
