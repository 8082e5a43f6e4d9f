import { milliseconds } from 'date-fns/milliseconds';

export const LONGEST_SESSION_HOURS = 4;
export const LONGEST_SESSION_MS = milliseconds({ hours: LONGEST_SESSION_HOURS });
export const MOST_STROKES = 6000;
export const LONGEST_BREAK_MS = milliseconds({ minutes: 30 });

export interface Span {
  startedAt: string;
  /** While a session runs, the last moment at which it was known to. */
  endedAt: string;
}

export function durationMs({ startedAt, endedAt }: Span): number {
  return Date.parse(endedAt) - Date.parse(startedAt);
}

/** A session outlives a pause or a crash, but not a long break. */
export function canGoOn({ startedAt, endedAt }: Span, now: Date): boolean {
  return (
    +now - Date.parse(endedAt) <= LONGEST_BREAK_MS &&
    +now - Date.parse(startedAt) <= LONGEST_SESSION_MS
  );
}
