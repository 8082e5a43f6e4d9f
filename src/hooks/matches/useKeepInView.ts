import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

type OnLayout = (event: LayoutChangeEvent) => void;

/** Props for a scroll view, and an `onLayout` for the child whose foot must show as it grows. */
export function useKeepInView(): [
  { ref: RefObject<ScrollView | null>; onLayout: OnLayout },
  OnLayout,
] {
  const ref = useRef<ScrollView>(null);
  const windowHeight = useRef(Infinity);
  return [
    { ref, onLayout: ({ nativeEvent }) => (windowHeight.current = nativeEvent.layout.height) },
    ({ nativeEvent: { layout } }) => {
      const y = layout.y + layout.height - windowHeight.current;
      if (y > 0) ref.current?.scrollTo({ y });
    },
  ];
}
