import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '@/services/courts/viewport';

/** A view's size. It keeps its last one while it lies under another screen and measures nothing. */
export function useMeasuredSize(): { size?: Size; onLayout: (event: LayoutChangeEvent) => void } {
  const [size, setSize] = useState<Size>();
  function onLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }
  return { size, onLayout };
}
