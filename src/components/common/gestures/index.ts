import { laterPart } from '@/services/loading/laterPart';

export { default as GestureRoot } from './GestureRoot';

/** With Reanimated, which both need, these libraries are as large as all the screens together. */
export const gestures = laterPart(() => import('./gestureLibraries'));
