/** Tells a page's long lists when it has been scrolled near to its end. */
import { createContext } from 'react';
import type { ScrollViewProps } from 'react-native';

/** The one in view, and two below it. */
const SCREENS_DRAWN = 3;

export interface PageEnd {
  scrollProps: ScrollViewProps;
  /** Calls at once if it is near already. Returns the function that stops it. */
  whenNear: (listener: () => void) => () => void;
}

export const PageEndContext = createContext<PageEnd | null>(null);

export function watchPageEnd(): PageEnd {
  const listeners = new Set<() => void>();
  const page = { scrolled: 0, height: 0, contentHeight: Infinity };

  function check(change: Partial<typeof page> = {}): void {
    const { scrolled, height, contentHeight } = Object.assign(page, change);
    if (contentHeight - scrolled < SCREENS_DRAWN * height) listeners.forEach((call) => call());
  }

  return {
    scrollProps: {
      scrollEventThrottle: 100,
      onScroll: ({ nativeEvent }) => check({ scrolled: nativeEvent.contentOffset.y }),
      onLayout: ({ nativeEvent }) => check({ height: nativeEvent.layout.height }),
      onContentSizeChange: (_, contentHeight) => check({ contentHeight }),
    },
    whenNear(listener) {
      listeners.add(listener);
      check();
      return () => void listeners.delete(listener);
    },
  };
}
