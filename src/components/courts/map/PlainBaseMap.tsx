/** A map without streets, which can be dragged, pinched and tapped. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { dragged, placeAt, zoomed } from '@/services/courts/viewport';
import type { BaseMapProps } from './baseMapProps';
import MarkLayer from './MarkLayer';
import PlainDrawing from './PlainDrawing';

export default function PlainBaseMap(props: BaseMapProps): ReactNode {
  const { viewport, size, onMove, onTap } = props;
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
          <PlainDrawing {...props} />
        </View>
      </GestureDetector>
      <MarkLayer {...props} />
    </>
  );
}
