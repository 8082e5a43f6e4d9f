import { t, translatedTable } from '../language';

export const DAYS_TO_CONFIRM = 7;

/** An open match waits for someone, a standing one is accepted as reported, and a closed one is neither. */
const STATUSES = {
  pending: 'open',
  confirmed: 'standing',
  disputed: 'open',
  expired: 'closed',
  /** Played with guests only, so there is nobody to confirm it. */
  saved: 'standing',
  /** Taken back by whoever entered it. */
  withdrawn: 'closed',
  /** By an operator. */
  void: 'closed',
} as const;
export type MatchStatus = keyof typeof STATUSES;

export const MATCH_STATUSES = Object.keys(STATUSES) as MatchStatus[];
export const MATCH_STATUS_NAMES = translatedTable((): Record<MatchStatus, string> => ({
  pending: t('match::Pending'),
  confirmed: t('match::Confirmed'),
  disputed: t('match::Disputed'),
  expired: t('match::Expired'),
  saved: t('match::Saved'),
  withdrawn: t('match::Withdrawn'),
  void: t('match::Struck out'),
}));

/** Picked, not typed: a dispute must not carry words past a block. */
export const DISPUTE_REASON_NAMES = translatedTable(() => ({
  score: t('The score is wrong'),
  details: t('The date, sport or players are wrong'),
  stakes: t('It was agreed as a friendly, or as ranked'),
  unplayed: t('We didn’t play this match'),
}));
export type DisputeReason = keyof typeof DISPUTE_REASON_NAMES;

export function isOpen(status: MatchStatus): boolean {
  return STATUSES[status] === 'open';
}

/** Whether the result is accepted as played. */
export function stands(status: MatchStatus): boolean {
  return STATUSES[status] === 'standing';
}

/** A match expires by the clock, whether or not that has been written down yet. */
export function statusAt(now: Date, match: { status: MatchStatus; expiresAt: Date }): MatchStatus {
  return isOpen(match.status) && match.expiresAt <= now ? 'expired' : match.status;
}
