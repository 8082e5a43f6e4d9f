/** The net behind the tabs: a mesh under a white tape that sags in the middle. */
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern } from 'react-native-svg';
import { NET, netPaths, useColors } from '@/theme';

interface Props {
  width: number;
  height: number;
}

export default function NetDrawing({ width, height }: Props): ReactNode {
  const colors = useColors();
  const meshId = useId();
  const { cord, body } = netPaths(width, height);
  return (
    <View style={styles.behind}>
      <Svg width={width} height={height} aria-hidden>
        <Defs>
          <Pattern id={meshId} width={NET.mesh} height={NET.mesh} patternUnits="userSpaceOnUse">
            <Path
              d={`M0 0.5H${NET.mesh}M0.5 0V${NET.mesh}`}
              stroke={colors.tape}
              strokeOpacity={0.07}
            />
          </Pattern>
        </Defs>
        <Path d={body} fill={colors.court} />
        <Path d={body} fill={`url(#${meshId})`} />
        <Path
          d={cord}
          fill="none"
          stroke={colors.outline}
          strokeOpacity={0.45}
          strokeWidth={NET.tape + 1.5}
        />
        <Path d={cord} fill="none" stroke={colors.tape} strokeWidth={NET.tape} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ behind: { position: 'absolute', pointerEvents: 'none' } });
