import type { Box, Size } from './geometry';

/** Four bytes a pixel, row after row. */
export interface Pixels extends Size {
  bytes: Uint8Array | Uint8ClampedArray;
  /** The channels as they lie in a pixel, such as "BGRA". */
  order: string;
}

/** One frame of the camera, upright. Each platform crops and scales it with its own fast code. */
export interface Picture extends Size {
  /** In milliseconds, on the same clock as the sound. */
  t: number;
  /** The part is in whole pixels, and inside the picture. */
  read: (part: Box, scaledTo: Size) => Promise<Pixels>;
}
