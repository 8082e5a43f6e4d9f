/** Who may move a match from which status to which. Nothing else changes a match. */
import { confirmerIds, sideOf, type LineUp } from './lineUp';
import { statusAt, type DisputeReason, type MatchStatus } from './status';

export interface MatchState {
  status: MatchStatus;
  expiresAt: Date;
  lineUp: LineUp;
  reporterId: string;
  organiserId: string | null;
  confirmedById: string | null;
  disputeReason: DisputeReason | null;
}

/**
 * `event` is whoever may enter a fixture's result, `departure` a player's leaving their pool, and
 * `removal` the deletion of a fixture with its draw or event. A `guest` comes with a claim link.
 */
export type Actor =
  | { as: 'player' | 'event' | 'guest'; userId: string }
  | { as: 'operator' | 'expiry' | 'departure' | 'removal'; userId?: undefined };

/** What a player can be to a match. */
const PARTS = {
  /** Logged it, and no event holds it. */
  author: (userId, match) => match.reporterId === userId && !match.organiserId,
  confirmer: (userId, match) => confirmerIds(match).includes(userId),
  /** Had no say in an event's result, since someone on the other side confirmed it first. */
  unheard(userId, { lineUp, organiserId, reporterId, confirmedById, disputeReason }) {
    const heard = [reporterId, confirmedById].map((id) => id && sideOf(lineUp, id));
    const side = sideOf(lineUp, userId);
    return Boolean(organiserId && side && !heard.includes(side) && !disputeReason);
  },
} satisfies Record<string, (userId: string, match: MatchState) => boolean>;

interface Rule {
  by: readonly (Actor['as'] | keyof typeof PARTS)[];
  from: readonly MatchStatus[];
  /** `sent` is pending, or saved where nobody can confirm. Without one, the status stays. */
  to?: MatchStatus | 'sent';
  /** The only fields that it may change. A new score makes a new version. */
  sets: readonly string[];
}

const UNCONFIRMED = ['pending', 'disputed', 'expired', 'saved'] as const;
const LIVE = [...UNCONFIRMED, 'confirmed'] as const;
const LISTED = [...LIVE, 'void'] as const;

/** What makes one version of a match. */
export const RESULT_FIELDS = [
  'reporterId',
  'lineUp',
  'score',
  'format',
  'isFriendly',
  'playedOn',
] as const;
const PLACE = ['courtId', 'cityId', 'inviteId'] as const;
const FIXTURE = ['fixtureId', 'event'] as const;
const HOLD = ['organiserId', 'logged'] as const;

export const TRANSITIONS = {
  confirm: { by: ['confirmer'], from: ['pending'], to: 'confirmed', sets: [] },
  /** The other side tells the very same result. */
  agree: { by: ['confirmer'], from: ['pending', 'disputed'], to: 'confirmed', sets: [] },
  dispute: { by: ['confirmer'], from: ['pending'], to: 'disputed', sets: ['disputeReason'] },
  flag: { by: ['unheard'], from: ['confirmed'], sets: ['disputeReason'] },
  edit: {
    by: ['author'],
    from: UNCONFIRMED,
    to: 'sent',
    sets: [...RESULT_FIELDS, ...PLACE, ...FIXTURE, 'sport', 'isRematch'],
  },
  withdraw: { by: ['author'], from: UNCONFIRMED, to: 'withdrawn', sets: [] },
  /** A second log of a match adds what the first lacked. */
  join: { by: ['player'], from: LISTED, sets: [...PLACE, ...FIXTURE] },
  resend: { by: ['player'], from: ['expired'], to: 'sent', sets: RESULT_FIELDS },

  /** An account takes a guest's place. That can make the match ranked, so it is confirmed anew. */
  claim: {
    by: ['guest'],
    from: ['pending', 'expired', 'saved', 'confirmed'],
    to: 'sent',
    sets: ['lineUp', 'score', 'logged'],
  },
  /** A claim settles no dispute, and brings back nothing that was struck out. */
  claimAsItStands: { by: ['guest'], from: ['disputed', 'void'], sets: ['lineUp', 'logged'] },

  /** An event's result turns out to be a match that its players logged. */
  adopt: { by: ['event'], from: LISTED, sets: [...PLACE, ...FIXTURE, ...HOLD] },
  correct: { by: ['event'], from: LIVE, to: 'sent', sets: [...RESULT_FIELDS, 'logged'] },
  redate: { by: ['event'], from: LIVE, sets: ['playedOn', 'disputeReason'] },
  /** A flagged result is saved again as it is. */
  uphold: { by: ['event'], from: ['confirmed'], sets: ['disputeReason'] },
  /** Back to what the players had confirmed before the event corrected it. */
  restore: { by: ['event', 'removal'], from: LIVE, to: 'confirmed', sets: RESULT_FIELDS },
  /** Back to a player's log that the other side never confirmed. */
  reopen: { by: ['event', 'removal'], from: LIVE, to: 'sent', sets: RESULT_FIELDS },
  /** The event lets go of a match that stays with its players. */
  release: {
    by: ['event', 'removal'],
    from: LISTED,
    sets: [...FIXTURE, ...HOLD, 'reporterId', 'disputeReason'],
  },
  undo: { by: ['event'], from: LIVE, to: 'withdrawn', sets: [] },
  /** An organiser's entry that nobody could correct any more. */
  drop: { by: ['removal'], from: LIVE, to: 'withdrawn', sets: [] },

  strikeOut: { by: ['operator'], from: LIVE, to: 'void', sets: [] },
  /** Writes down what the clock has already decided. */
  expire: { by: ['expiry'], from: ['expired'], to: 'expired', sets: [] },
  leave: { by: ['departure'], from: ['pending', 'disputed'], to: 'withdrawn', sets: [] },
} as const satisfies Record<string, Rule>;
export type Transition = keyof typeof TRANSITIONS;

const isPart = (role: string): role is keyof typeof PARTS => role in PARTS;

export function mayMake(name: Transition, actor: Actor, now: Date, match: MatchState): boolean {
  const { by, from }: Rule = TRANSITIONS[name];
  const { as, userId } = actor;
  return (
    from.includes(statusAt(now, match)) &&
    by.some((role) => (isPart(role) ? userId && PARTS[role](userId, match) : role === as))
  );
}

export function statusWhenSent(match: Pick<MatchState, 'lineUp' | 'reporterId'>): MatchStatus {
  return confirmerIds(match).length > 0 ? 'pending' : 'saved';
}

/** `match` already has the fields that the transition sets. */
export function statusAfter(name: Transition, match: MatchState): MatchStatus {
  const { to = match.status }: Rule = TRANSITIONS[name];
  return to === 'sent' ? statusWhenSent(match) : to;
}

/** The transitions that a match's screen offers. */
export const MATCH_STEPS = ['confirm', 'dispute', 'flag', 'edit', 'withdraw'] as const;
export type MatchStep = (typeof MATCH_STEPS)[number];

export function stepsOpenTo(userId: string, now: Date, match: MatchState): MatchStep[] {
  return MATCH_STEPS.filter((step) => mayMake(step, { as: 'player', userId }, now, match));
}

/** Whose turn it is. A disputed result of an event waits in that event. */
export function awaitedIds(match: MatchState): string[] {
  if (match.status === 'pending') return confirmerIds(match);
  return match.status === 'disputed' && !match.organiserId ? [match.reporterId] : [];
}
