/** What a map without streets shows: a grid, and the towns around. */
import { range } from 'es-toolkit/math';
import { useId, type ReactNode } from 'react';
import Svg, { Circle, Defs, Path, RadialGradient, Stop, Text } from 'react-native-svg';
import { LABEL_LINE, textWidth } from '@/services/courts/pinLayout';
import {
  isInView,
  metresPerPoint,
  spotOf,
  type Size,
  type Viewport,
} from '@/services/courts/viewport';
import { font, useColors } from '@/theme';
import type { BaseMapProps } from './baseMapProps';

const TOWN_RADIUS_METRES = 2200;
const GRID_STEP = 32;

/** Fixed to the earth, so that a drag shows even where there is nothing else. */
function gridLines(viewport: Viewport, size: Size): string {
  const step = GRID_STEP * 2 ** (viewport.zoom % 1);
  const origin = spotOf({ lat: 0, lng: 0 }, viewport, size);
  const stops = (start: number, length: number): number[] =>
    range(Math.ceil(length / step) + 1).map((line) => (start % step) + line * step);
  return [
    ...stops(origin.x, size.width).map((x) => `M${x} 0V${size.height}`),
    ...stops(origin.y, size.height).map((y) => `M0 ${y}H${size.width}`),
  ].join('');
}

export default function PlainDrawing({
  viewport,
  size,
  landmarks,
  towns,
}: BaseMapProps): ReactNode {
  const colors = useColors();
  const gradientId = useId();
  const townRadius = TOWN_RADIUS_METRES / metresPerPoint(viewport);
  return (
    <Svg {...size}>
      <Defs>
        {/* No edge, since only the middle of a town is known. */}
        <RadialGradient id={gradientId}>
          <Stop offset={0.25} stopColor={colors.primaryContainer} stopOpacity={0.9} />
          <Stop offset={1} stopColor={colors.primaryContainer} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {landmarks.map((town) => {
        const { x, y } = spotOf(town, viewport, size);
        return <Circle key={town.id} cx={x} cy={y} r={townRadius} fill={`url(#${gradientId})`} />;
      })}
      <Path d={gridLines(viewport, size)} stroke={colors.surface} strokeOpacity={0.7} />
      {towns.map(({ id, name, ...place }) => {
        const spot = spotOf(place, viewport, size);
        return (
          isInView(spot, size, { x: textWidth(name) / 2, y: LABEL_LINE }) && (
            <Text
              key={id}
              {...spot}
              dy={4}
              textAnchor="middle"
              fontFamily={font.regular}
              fontSize={11}
              fill={colors.onSurfaceVariant}
            >
              {name}
            </Text>
          )
        );
      })}
    </Svg>
  );
}
