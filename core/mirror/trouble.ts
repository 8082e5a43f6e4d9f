/** What makes the mirror miss strokes: too few frames, no player in them, or none at all. */
import { durationMs, type Span } from './session';

export const TROUBLES = ['slow', 'unseen', 'noPicture'] as const;
export type Trouble = (typeof TROUBLES)[number];

export type TroubleTimes = Partial<Record<Trouble, number>>;

const LEAST_MS = 5000;
const LEAST_SHARE = 0.1;
const ALWAYS_MS = 120_000;

/** Those worth a note in the summary. The walk from the phone to the baseline is not. */
export function lastingTroubles(session: Span & { troubleMs?: TroubleTimes }): [Trouble, number][] {
  const enough = Math.max(LEAST_MS, Math.min(LEAST_SHARE * durationMs(session), ALWAYS_MS));
  return TROUBLES.map((trouble): [Trouble, number] => [
    trouble,
    session.troubleMs?.[trouble] ?? 0,
  ]).filter(([, ms]) => ms >= enough);
}
