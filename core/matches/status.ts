import { mapValues } from 'es-toolkit/object';
import { otherSide } from '../scoring';
import { playerIdsOf, sideOf, userIdsIn, type LineUp } from './lineUp';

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

export const MATCH_STEPS = ['confirm', 'dispute', 'edit', 'withdraw'] as const;
export type MatchStep = (typeof MATCH_STEPS)[number];

interface MatchState {
  status: MatchStatus;
  expiresAt: Date;
  lineUp: LineUp;
  reporterId: string;
  fixtureId: string | null;
}

export function isOpen(status: MatchStatus): boolean {
  return STATUSES[status].kind === 'open';
}

/** Whether the result is accepted as played. */
export function stands(status: MatchStatus): boolean {
  return STATUSES[status].kind === 'standing';
}

/** A match expires by the clock, whether or not that has been written down yet. */
export function statusAt(now: Date, match: Pick<MatchState, 'status' | 'expiresAt'>): MatchStatus {
  return isOpen(match.status) && match.expiresAt <= now ? 'expired' : match.status;
}

/** The reporter's opponents. Where there are none with an account, any other player. */
export function confirmerIds(match: Pick<MatchState, 'lineUp' | 'reporterId'>): string[] {
  const { lineUp, reporterId } = match;
  const side = sideOf(lineUp, reporterId);
  const opponents = side ? userIdsIn(lineUp[otherSide(side)]) : [];
  return opponents.length > 0 ? opponents : playerIdsOf(lineUp).filter((id) => id !== reporterId);
}

/** Whose turn it is. */
export function awaitedIds(match: MatchState): string[] {
  if (match.status === 'pending') return confirmerIds(match);
  return match.status === 'disputed' ? [match.reporterId] : [];
}

export function stepsOpenTo(userId: string, now: Date, match: MatchState): MatchStep[] {
  const status = statusAt(now, match);
  const answers = confirmerIds(match).includes(userId);
  // A fixture's result is corrected in its tournament, so that the draw follows.
  const owns = match.reporterId === userId && !match.fixtureId;
  const isChangeable = isOpen(status) || status === 'saved' || status === 'expired';
  const isAllowed: Record<MatchStep, boolean> = {
    confirm: answers && status === 'pending',
    dispute: answers && status === 'pending',
    edit: owns && isChangeable,
    withdraw: owns && isChangeable,
  };
  return MATCH_STEPS.filter((step) => isAllowed[step]);
}
