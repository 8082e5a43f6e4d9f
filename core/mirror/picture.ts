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

/** The whole picture, scaled down. */
export async function readWhole(
  { width, height, read }: Picture,
  longerSide: number,
): Promise<{ pixels: Pixels; scale: number }> {
  const scale = longerSide / Math.max(width, height);
  const scaledTo = { width: Math.round(width * scale), height: Math.round(height * scale) };
  return { pixels: await read({ x: 0, y: 0, width, height }, scaledTo), scale };
}
