/** Small, lone patches that have just turned brighter: where a ball may be. */
import type { Point } from '../geometry';
import type { Pixels } from '../picture';

const BRIGHTER_BY = 16;
const CELL = 8;
const MOST_PIXELS = 60;
/** More than this, and it is the camera that moved. */
const MOST_CANDIDATES = 40;

/** Compares the green channel, in which a ball is bright, with that of the two frames before. */
export function findCandidates(
  { bytes, order, width, height }: Pixels,
  earlier: [Pixels, Pixels],
): Point[] {
  const [{ bytes: first }, { bytes: second }] = earlier;
  // Two empty cells all round spare the checks at the edges.
  const columns = Math.ceil(width / CELL) + 4;
  const cells = columns * (Math.ceil(height / CELL) + 4);
  const [counts, sumsX, sumsY] = [0, 1, 2].map(() => new Uint32Array(cells));

  for (let at = order.indexOf('G'), end = bytes.length; at < end; at += 4) {
    const dimmed = bytes[at] - BRIGHTER_BY;
    if (dimmed <= second[at] || dimmed <= first[at]) continue;
    const x = (at >> 2) % width;
    const y = Math.floor((at >> 2) / width);
    const cell = (Math.floor(y / CELL) + 2) * columns + Math.floor(x / CELL) + 2;
    counts[cell]++;
    sumsX[cell] += x;
    sumsY[cell] += y;
  }

  function sumAround(values: Uint32Array, cell: number, reach: number): number {
    let sum = 0;
    for (let down = -reach; down <= reach; down++) {
      for (let across = -reach; across <= reach; across++)
        sum += values[cell + down * columns + across];
    }
    return sum;
  }

  const candidates: Point[] = [];
  for (let cell = 0; cell < cells && candidates.length <= MOST_CANDIDATES; cell++) {
    if (counts[cell] === 0) continue;
    const pixels = sumAround(counts, cell, 1);
    if (pixels > MOST_PIXELS || sumAround(counts, cell, 2) > pixels) continue;
    const x = sumAround(sumsX, cell, 1) / pixels;
    const y = sumAround(sumsY, cell, 1) / pixels;
    if (!candidates.some((candidate) => candidate.x === x && candidate.y === y))
      candidates.push({ x, y });
  }
  return candidates.length > MOST_CANDIDATES ? [] : candidates;
}
