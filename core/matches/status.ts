import { mapValues } from 'es-toolkit/object';

export const DAYS_TO_CONFIRM = 7;

/** An open match waits for someone, a standing one is accepted as told, and a closed one is neither. */
const STATUSES = {
  pending: { name: 'Pending', kind: 'open' },
  confirmed: { name: 'Confirmed', kind: 'standing' },
  disputed: { name: 'Disputed', kind: 'open' },
  expired: { name: 'Expired', kind: 'closed' },
  /** Played with guests only, so there is nobody to confirm it. */
  saved: { name: 'Saved', kind: 'standing' },
  /** Taken back by whoever entered it. */
  withdrawn: { name: 'Withdrawn', kind: 'closed' },
  /** By an operator. */
  void: { name: 'Struck out', kind: 'closed' },
} as const;
export type MatchStatus = keyof typeof STATUSES;

export const MATCH_STATUSES = Object.keys(STATUSES) as MatchStatus[];
export const MATCH_STATUS_NAMES = mapValues(STATUSES, ({ name }) => name);

/** Picked, not typed: a dispute must not carry words past a block. */
export const DISPUTE_REASON_NAMES = {
  score: 'The score is wrong',
  details: 'The date, sport or players are wrong',
  stakes: 'It was agreed as a friendly, or as ranked',
  unplayed: 'We didn’t play this match',
} as const;
export type DisputeReason = keyof typeof DISPUTE_REASON_NAMES;

export function isOpen(status: MatchStatus): boolean {
  return STATUSES[status].kind === 'open';
}

/** Whether the result is accepted as played. */
export function stands(status: MatchStatus): boolean {
  return STATUSES[status].kind === 'standing';
}

/** A match expires by the clock, whether or not that has been written down yet. */
export function statusAt(now: Date, match: { status: MatchStatus; expiresAt: Date }): MatchStatus {
  return isOpen(match.status) && match.expiresAt <= now ? 'expired' : match.status;
}
