import type { ComponentType, ReactNode } from 'react';
import { useLaterPart } from '@/hooks/useLaterPart';
import type { LaterPart } from '@/services/loading/laterPart';
import WaitingFrame from './WaitingFrame';

/** A screen whose code stays out of the app's first load. Unlike `lazy`, it can try again. */
export function loadedOnOpening<Screens, Name extends keyof Screens>(
  screens: LaterPart<Screens>,
  name: Name,
  title?: () => string,
): Screens[Name] {
  function LoadedScreen(props: object): ReactNode {
    const { loaded, ...source } = useLaterPart(screens);
    if (!loaded) return <WaitingFrame title={title?.()} source={source} />;
    const Screen = loaded[name] as ComponentType;
    return <Screen {...props} />;
  }
  return LoadedScreen as Screens[Name];
}
