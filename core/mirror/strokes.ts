export const STROKE_TYPES = ['forehand', 'backhand', 'serve', 'volley'] as const;
export type StrokeType = (typeof STROKE_TYPES)[number];

export type Hand = 'left' | 'right';

export interface Stroke {
  /** Milliseconds from the start of the session. */
  t: number;
  type: StrokeType;
}

export type StrokeCounts = Record<StrokeType, number>;

export function countByType(strokes: readonly Stroke[]): StrokeCounts {
  const counts = { forehand: 0, backhand: 0, serve: 0, volley: 0 };
  for (const { type } of strokes) counts[type]++;
  return counts;
}

/** A ball that is still in play comes back sooner than this. */
const RALLY_BREAK_MS = 5000;

/** The most strokes that the player hit in one rally. A serve starts a new one. */
export function longestRally(strokes: readonly Stroke[]): number {
  let longest = 0;
  let current = 0;
  for (const [index, { t, type }] of strokes.entries()) {
    const goesOn = index > 0 && type !== 'serve' && t - strokes[index - 1].t <= RALLY_BREAK_MS;
    current = goesOn ? current + 1 : 1;
    longest = Math.max(longest, current);
  }
  return longest;
}
