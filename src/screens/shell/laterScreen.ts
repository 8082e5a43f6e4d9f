import type { ComponentType } from 'react';
import { loadedOnOpening } from '@/components/common/frames/loadedOnOpening';
import type { ScreenName, ScreenProps } from '@/navigation/types';
import { laterPart, type LaterPart } from '@/services/loading/laterPart';
import type * as Screens from './laterScreens';

type ScreenForEachRoute = {
  [Name in Exclude<ScreenName, 'Home'>]: ComponentType<ScreenProps<Name>>;
};

const part = laterPart(() => import('./laterScreens'));
export const laterScreens = part satisfies LaterPart<ScreenForEachRoute>;

/** A screen that isn't part of the first load. A tab has no title. */
export function laterScreen<Name extends keyof typeof Screens>(
  name: Name,
  title?: () => string,
): (typeof Screens)[Name] {
  return loadedOnOpening(laterScreens, name, title);
}
