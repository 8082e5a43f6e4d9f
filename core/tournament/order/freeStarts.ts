import { sortBy } from 'es-toolkit/array';
import type { Period } from './types';

/** The starts at which a match fits on one court, back to back in each gap between what is taken. */
export function freeStarts(hours: Period, taken: Period[], matchMinutes: number): number[] {
  const starts: number[] = [];
  let start = hours.from;
  for (const { from, to } of [...sortBy(taken, ['from']), { from: hours.to, to: hours.to }]) {
    for (; start + matchMinutes <= Math.min(from, hours.to); start += matchMinutes) {
      starts.push(start);
    }
    start = Math.max(start, to);
  }
  return starts;
}
