/** A map without streets, which can be dragged, pinched and tapped. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gestures } from '@/components/common/gestures';
import { useLaterPart } from '@/hooks/useLaterPart';
import { dragged, placeAt, zoomed } from '@/services/courts/viewport';
import type { BaseMapProps } from './baseMapProps';
import MarkLayer from './MarkLayer';
import PlainDrawing from './PlainDrawing';

function GestureLayer({ viewport, size, onMove, onTap }: BaseMapProps): ReactNode {
  const { loaded } = useLaterPart(gestures);
  if (!loaded) return null;
  const { Gesture, GestureDetector, GestureHandlerRootView } = loaded;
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
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

export default function PlainBaseMap(props: BaseMapProps): ReactNode {
  return (
    <>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <PlainDrawing {...props} />
      </View>
      <GestureLayer {...props} />
      <MarkLayer {...props} />
    </>
  );
}
