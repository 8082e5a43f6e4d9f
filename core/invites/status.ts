/** Where an invite stands for one of its players. Nothing here is stored, so no job has to expire it. */
import type { LevelRange } from '../profile';
import { hasStarted, type Timed } from '../schedule';
import type { Side } from '../scoring';

export const ANSWERS = [
  /** Invited to a place that is kept for them. */
  'waiting',
  /** In. */
  'accepted',
  /** Out. */
  'declined',
  /** A regular who has yet to say In or Out. No place is kept for them. */
  'asked',
  /** On the waiting list. */
  'queued',
  /** Wants to join, once the host approves. */
  'requested',
] as const;
export type Answer = (typeof ANSWERS)[number];

export const ANSWERS_WITH_PLACE: Answer[] = ['waiting', 'accepted'];

/** Who may join an open match: anyone at once, those whom the host approves, or only the invited. */
export const ADMISSIONS = ['anyone', 'approved', 'invited'] as const;
export type Admission = (typeof ADMISSIONS)[number];

export const GENDER_RULES = ['any', 'women', 'mixed'] as const;
export type GenderRule = (typeof GENDER_RULES)[number];

export const INVITE_STATUSES = ['sent', 'accepted', 'declined', 'expired', 'cancelled'] as const;
export type InviteStatus = (typeof INVITE_STATUSES)[number];

export interface InvitePlayer {
  /** Whoever set the match up plays on side a. */
  side: Side;
  answer: Answer;
  isHost: boolean;
  /** Made the match's proposal, or has said yes to it. */
  wantsMove: boolean;
}

/** The places that an open match offers to its city. */
export interface Opening extends LevelRange {
  placesLeft: number;
  /** A group's game: it is, or was, weekly or for more than one match's players. */
  isGroup: boolean;
  admission: Admission;
  genderRule: GenderRule;
}

export interface InviteState extends Timed {
  status: InviteStatus;
  /** Null for someone who only looks at an open match. */
  me: InvitePlayer | null;
  others: InvitePlayer[];
  opening: Opening | null;
  /** Another time or court. The agreed one stands until all who agreed to it want the move. */
  proposal: Timed | null;
  /** Set for a match of an event, whose players are those of the draw. */
  fixture: object | null;
}

export function hasPlace({ answer }: Pick<InvitePlayer, 'answer'>): boolean {
  return ANSWERS_WITH_PLACE.includes(answer);
}

export function stillIn<Player extends Pick<InvitePlayer, 'answer'>>(
  players: readonly Player[],
): Player[] {
  return players.filter(hasPlace);
}

/** Those who declined an invite are named only when nobody else is left. */
export function otherPlayersOf<Player extends Pick<InvitePlayer, 'answer' | 'isHost'>>({
  others,
  opening,
}: {
  others: Player[];
  opening: object | null;
}): Player[] {
  const playing = stillIn(others);
  return playing.length > 0 ? playing : others.filter(({ isHost }) => isHost || !opening);
}

/** The status that the server gave, as the clock has changed it since. */
export function inviteStatus(
  invite: Pick<InviteState, 'status' | 'startsAt'>,
  now: Date,
): InviteStatus {
  return invite.status === 'sent' && hasStarted(invite, now) ? 'expired' : invite.status;
}

/** A newcomer joins the side with fewer players, and the host's opponents when they are level. */
export function sideWithRoom(players: readonly Pick<InvitePlayer, 'side' | 'answer'>[]): Side {
  const count = (side: Side): number => stillIn(players).filter((own) => own.side === side).length;
  return count('a') < count('b') ? 'a' : 'b';
}
