/** Where something moves in the picture. The phone stands still, so a lost player is likely there. */
import { maxBy, partition } from 'es-toolkit/array';
import { clamp, meanBy, range, sum } from 'es-toolkit/math';
import type { Point } from '../geometry';
import { readWhole, type Picture, type Pixels } from '../picture';
import type { Crop } from './readPose';

const LONGER_SIDE = 80;
const CHANGED_BY = 12;
const LEAST_PIXELS = 8;
/** More than this, and it is the camera that moved. */
const MOST_CHANGED_SHARE = 0.25;
const MOST_MOVERS = 3;
const LONGEST_GAP_MS = 500;
/** As shares of a crop's side. */
const BODY = { width: 0.35, movingHeight: 0.6 };

function changedPixels({ bytes, order, width }: Pixels, before: Pixels): Point[] {
  const changed: Point[] = [];
  for (let at = order.indexOf('G'); at < bytes.length; at += 4) {
    const change = bytes[at] - before.bytes[at];
    if (change > CHANGED_BY || change < -CHANGED_BY)
      changed.push({ x: (at >> 2) % width, y: Math.floor((at >> 2) / width) });
  }
  return changed.length > (MOST_CHANGED_SHARE * bytes.length) / 4 ? [] : changed;
}

/** People are upright, so each is a band of columns. The pixels come from the top down. */
function cropsRound(changed: Point[], width: number, usualSide: number): Crop[] {
  const reach = Math.ceil((BODY.width * usualSide) / 2);
  const crops: Crop[] = [];
  for (let left = changed; crops.length < MOST_MOVERS;) {
    const perColumn = Array<number>(width).fill(0);
    for (const { x } of left) perColumn[x]++;
    const busiest = maxBy(range(width), (x) =>
      sum(perColumn.slice(Math.max(0, x - reach), x + reach + 1)),
    )!;
    const [body, others] = partition(left, ({ x }) => Math.abs(x - busiest) <= 1.5 * reach);
    if (body.length < LEAST_PIXELS) break;
    const [top, bottom] = [0.05, 0.95].map((share) => body[Math.floor(share * body.length)].y);
    crops.push({
      centre: { x: meanBy(body, ({ x }) => x) + 0.5, y: (top + bottom + 1) / 2 },
      side: clamp((bottom - top) / BODY.movingHeight, usualSide, 2 * usualSide),
    });
    left = others;
  }
  return crops;
}

/** Each call compares its picture with that of the call before. */
export function moverFinder(): (picture: Picture, usualSide: number) => Promise<Crop[]> {
  let latest: { t: number; pixels: Pixels } | undefined;

  return async (picture, usualSide) => {
    const before = latest;
    const { pixels, scale } = await readWhole(picture, LONGER_SIDE);
    latest = { t: picture.t, pixels };
    if (before?.pixels.width !== pixels.width || picture.t - before.t > LONGEST_GAP_MS) return [];
    return cropsRound(changedPixels(pixels, before.pixels), pixels.width, usualSide * scale).map(
      ({ centre: { x, y }, side }) => ({
        centre: { x: x / scale, y: y / scale },
        side: side / scale,
      }),
    );
  };
}
