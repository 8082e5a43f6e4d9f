/** This brings the trained weights with it: screens that only show results import `./strokes`. */
export type { PoseFrame } from './pose/skeleton';
export { findStrokes } from './strokeCounter';
export * from './strokes';
