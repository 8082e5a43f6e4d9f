/** A map without streets: a grid and the towns around, which can be dragged and pinched. */
import { range } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import {
  dragged,
  metresPerPoint,
  placeAt,
  spotOf,
  zoomed,
  type Size,
  type Viewport,
} from '@/services/courts/viewport';
import { font, useColors } from '@/theme';
import type { GroundProps } from './groundProps';
import MarkLayer from './MarkLayer';

const TOWN_RADIUS_METRES = 1300;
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

export default function PlainGround(props: GroundProps): ReactNode {
  const { viewport, size, landmarks, towns, onMove, onTap } = props;
  const colors = useColors();
  const gesture = Gesture.Race(
    Gesture.Simultaneous(
      Gesture.Pan()
        .runOnJS(true)
        .averageTouches(true)
        .onChange(({ changeX: x, changeY: y }) => onMove((last) => dragged(last, { x, y }))),
      Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange }) => onMove((last) => zoomed(last, Math.log2(scaleChange)))),
    ),
    Gesture.Tap()
      .runOnJS(true)
      .onStart((spot) => onTap(placeAt(spot, viewport, size))),
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill}>
          <Svg {...size}>
            <G fill={colors.primaryContainer} opacity={0.6}>
              {landmarks.map((town) => {
                const { x, y } = spotOf(town, viewport, size);
                return (
                  <Circle
                    key={town.id}
                    cx={x}
                    cy={y}
                    r={TOWN_RADIUS_METRES / metresPerPoint(viewport)}
                  />
                );
              })}
            </G>
            <Path d={gridLines(viewport, size)} stroke={colors.surface} strokeOpacity={0.7} />
            {towns.map((town) => {
              const { x, y } = spotOf(town, viewport, size);
              return (
                <Text
                  key={town.id}
                  x={x}
                  y={y + 4}
                  textAnchor="middle"
                  fontFamily={font.regular}
                  fontSize={11}
                  fill={colors.onSurfaceVariant}
                >
                  {town.name}
                </Text>
              );
            })}
          </Svg>
        </View>
      </GestureDetector>
      <MarkLayer {...props} />
    </>
  );
}
