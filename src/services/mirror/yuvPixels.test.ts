import { chunk } from 'es-toolkit';
import { expect, test } from 'vitest';
import { yuvPixels } from './yuvPixels';

// Four by two, red on the left and green on the right, with a byte of padding after each row.
const LUMA = [81, 81, 145, 145, 0, 81, 81, 145, 145, 0];
const plane = (offset, stride) => ({ offset, stride });
const FRAMES = {
  I420: {
    planes: Uint8Array.of(...LUMA, 90, 54, 240, 34),
    layout: [plane(0, 5), plane(10, 2), plane(12, 2)],
  },
  NV12: { planes: Uint8Array.of(...LUMA, 90, 240, 54, 34), layout: [plane(0, 5), plane(10, 4)] },
};
const [RED, GREEN] = [
  [254, 0, 0],
  [0, 255, 0],
];
const coloursOf = ({ bytes }) => chunk([...bytes], 4).map((pixel) => pixel.slice(0, 3));

test.each(Object.entries(FRAMES))(
  'an %s frame is scaled down, and cropped and scaled up',
  (_, frame) => {
    const whole = yuvPixels(frame, { x: 0, y: 0, width: 4, height: 2 }, { width: 2, height: 1 });
    expect(coloursOf(whole)).toEqual([RED, GREEN]);
    const corner = yuvPixels(frame, { x: 2, y: 0, width: 2, height: 2 }, { width: 3, height: 3 });
    expect(coloursOf(corner)).toEqual(Array(9).fill(GREEN));
  },
);
