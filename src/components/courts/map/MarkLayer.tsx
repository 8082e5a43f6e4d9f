/** Lays marks over a base map that doesn't carry them itself. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LABEL } from '@/services/courts/pinLayout';
import { isInView, spotOf } from '@/services/courts/viewport';
import { TOUCH_SIZE } from '@/theme';
import { Tappable } from '../../common';
import type { BaseMapProps } from './baseMapProps';

export default function MarkLayer({ marks, viewport, size }: BaseMapProps): ReactNode {
  return marks.map(({ key, place, label, drawing, onPress }) => {
    const { x, y } = spotOf(place, viewport, size);
    if (!isInView({ x, y }, size)) return null;
    const Frame = onPress ? Tappable : View;
    return (
      <Frame
        key={key}
        accessible
        aria-label={label}
        {...(onPress ? { onPress } : { role: 'img' })}
        style={[styles.target, { left: x, top: y }, !onPress && styles.untouchable]}
      >
        <View style={[styles.drawing, styles.untouchable]}>{drawing}</View>
      </Frame>
    );
  });
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    margin: -TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  drawing: { width: LABEL.width, alignItems: 'center' },
  untouchable: { pointerEvents: 'none' },
});
