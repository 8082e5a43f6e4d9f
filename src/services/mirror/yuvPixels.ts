/** Crops and scales a camera frame straight from its planes, so that only the pixels in use become RGB. */
import type { Box, Size } from '@core/mirror/geometry';
import type { Pixels } from '@core/mirror/picture';

export interface YuvFrame {
  planes: Uint8Array;
  /** Brightness, then colour at half size: in two planes for I420, interleaved in one for NV12. */
  layout: PlaneLayout[];
}

/** Where the middle of each new pixel falls among the old ones. */
function sourcePlaces(start: number, length: number, count: number): Float32Array {
  return Float32Array.from(
    { length: count },
    (_, index) => start + Math.max(0, Math.min(((index + 0.5) * length) / count - 0.5, length - 1)),
  );
}

export function yuvPixels(
  { planes, layout: [luma, blue, red] }: YuvFrame,
  part: Box,
  { width, height }: Size,
): Pixels {
  const bytes = new Uint8ClampedArray(width * height * 4);
  const columns = sourcePlaces(part.x, part.width, width);
  const colourStep = red ? 1 : 2;
  let to = 0;
  for (const y of sourcePlaces(part.y, part.height, height)) {
    const above = luma.offset + Math.floor(y) * luma.stride;
    const below = luma.offset + Math.ceil(y) * luma.stride;
    const down = y - Math.floor(y);
    const blues = blue.offset + (y >> 1) * blue.stride;
    const reds = red ? red.offset + (y >> 1) * red.stride : blues + 1;
    for (let column = 0; column < width; column++, to += 4) {
      const left = columns[column] | 0;
      const across = columns[column] - left;
      const right = across > 0 ? left + 1 : left;
      const upper = planes[above + left] * (1 - across) + planes[above + right] * across;
      const lower = planes[below + left] * (1 - across) + planes[below + right] * across;
      // BT.601, which is near enough to any camera's colours for a pose and a ball.
      const light = 1.164 * (upper + (lower - upper) * down - 16);
      const blueness = planes[blues + (left >> 1) * colourStep] - 128;
      const redness = planes[reds + (left >> 1) * colourStep] - 128;
      bytes[to] = (light + 1.596 * redness) | 0;
      bytes[to + 1] = (light - 0.392 * blueness - 0.813 * redness) | 0;
      bytes[to + 2] = (light + 2.017 * blueness) | 0;
    }
  }
  return { width, height, bytes, order: 'RGBX' };
}
