/** Where the user is. */
import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '@/theme';

export default function MyDot(): ReactNode {
  const { here, tape } = useColors();
  return (
    <Svg width={40} height={40} aria-hidden>
      <Circle cx={20} cy={20} r={20} fill={here} opacity={0.2} />
      <Circle cx={20} cy={20} r={8} fill={here} stroke={tape} strokeWidth={3} />
    </Svg>
  );
}
