/** Small, lone patches that have just turned brighter: where a ball may be. */
import type { Point } from '../geometry';
import type { Pixels } from '../picture';

const BRIGHTER_BY = 16;
const CELL = 8;
const MOST_PIXELS = 60;
/** A cell is read whole only where a probe finds change. Any patch of 2 by 2 pixels holds a probe. */
const PROBE_EVERY = 3;
/** More than these, and it is the camera that moved. */
const MOST_CELLS = 300;
const MOST_CANDIDATES = 40;

type Bytes = Pixels['bytes'];

/** Most of a frame's work on a phone. An interpreter reads a function's own variables fastest. */
function nextBrighter(now: Bytes, before: Bytes, from: number, end: number): number {
  const by = BRIGHTER_BY;
  const step = PROBE_EVERY * 4;
  let at = from;
  while (at < end && now[at] - before[at] <= by) at += step;
  return at;
}

/** For each cell, how many of its pixels turned brighter, and the sums of their places. */
interface Cells {
  columns: number;
  /** Those with any. */
  lit: number[];
  counts: Uint32Array;
  sumsX: Uint32Array;
  sumsY: Uint32Array;
}

/** Compares the green channel, in which a ball is bright, with that of the two frames before. */
function brighterCells(
  { bytes, order, width, height }: Pixels,
  [{ bytes: first }, { bytes: second }]: [Pixels, Pixels],
): Cells {
  // Two empty cells all round spare the checks at the edges.
  const columns = Math.ceil(width / CELL) + 4;
  const size = columns * (Math.ceil(height / CELL) + 4);
  const [counts, sumsX, sumsY] = [0, 1, 2].map(() => new Uint32Array(size));
  const lit: number[] = [];
  const green = order.indexOf('G');

  function countCell(column: number, row: number): void {
    const cell = (row + 2) * columns + column + 2;
    if (counts[cell] > 0) return;
    lit.push(cell);
    const right = Math.min(width, (column + 1) * CELL);
    for (let y = row * CELL, bottom = Math.min(height, y + CELL); y < bottom; y++) {
      for (let x = column * CELL, at = (y * width + x) * 4 + green; x < right; x++, at += 4) {
        const dimmed = bytes[at] - BRIGHTER_BY;
        if (dimmed <= second[at] || dimmed <= first[at]) continue;
        counts[cell]++;
        sumsX[cell] += x;
        sumsY[cell] += y;
      }
    }
  }

  for (let y = 0; y < height && lit.length <= MOST_CELLS; y++) {
    const start = y * width * 4 + green;
    const end = start + width * 4;
    let at = nextBrighter(bytes, second, start + (y % PROBE_EVERY) * 4, end);
    for (; at < end; at = nextBrighter(bytes, second, at + PROBE_EVERY * 4, end)) {
      if (bytes[at] - first[at] > BRIGHTER_BY)
        countCell(Math.floor((at - start) / 4 / CELL), Math.floor(y / CELL));
    }
  }
  return { columns, lit: lit.length > MOST_CELLS ? [] : lit, counts, sumsX, sumsY };
}

export function findCandidates(pixels: Pixels, earlier: [Pixels, Pixels]): Point[] {
  const { columns, lit, counts, sumsX, sumsY } = brighterCells(pixels, earlier);

  function sumAround(values: Uint32Array, cell: number, reach: number): number {
    let sum = 0;
    for (let down = -reach; down <= reach; down++) {
      for (let across = -reach; across <= reach; across++)
        sum += values[cell + down * columns + across];
    }
    return sum;
  }

  const candidates: Point[] = [];
  for (const cell of lit) {
    const count = sumAround(counts, cell, 1);
    if (count > MOST_PIXELS || sumAround(counts, cell, 2) > count) continue;
    const x = sumAround(sumsX, cell, 1) / count;
    const y = sumAround(sumsY, cell, 1) / count;
    if (!candidates.some((candidate) => candidate.x === x && candidate.y === y))
      candidates.push({ x, y });
  }
  return candidates.length > MOST_CANDIDATES ? [] : candidates;
}
