/** Where an invite stands for one of its players. Nothing here is stored, so no job has to expire it. */
import type { LevelRange } from '../profile';
import { hasStarted, type Timed } from '../schedule';
import type { Side } from '../scoring';

export const ANSWERS = ['waiting', 'accepted', 'declined'] as const;
export type Answer = (typeof ANSWERS)[number];

export const INVITE_STATUSES = ['sent', 'accepted', 'declined', 'expired', 'cancelled'] as const;
export type InviteStatus = (typeof INVITE_STATUSES)[number];

export interface Seat {
  /** The host plays on side a. */
  side: Side;
  answer: Answer;
  isHost: boolean;
}

/** The places that an open match offers to its city. */
export interface Opening extends LevelRange {
  placesLeft: number;
}

export interface InviteState extends Timed {
  isCancelled: boolean;
  /** Null for someone who only looks at an open match. */
  me: Seat | null;
  others: Seat[];
  opening: Opening | null;
}

export function stillIn<Player extends Pick<Seat, 'answer'>>(players: readonly Player[]): Player[] {
  return players.filter(({ answer }) => answer !== 'declined');
}

/** A match is agreed, for those who said yes, as soon as two have. */
export function inviteStatus(invite: InviteState, now: Date): InviteStatus {
  const { me, others, opening } = invite;
  if (invite.isCancelled) return 'cancelled';
  if (me?.answer === 'declined' || (!opening && stillIn(others).length === 0)) return 'declined';
  if (me?.answer === 'accepted' && others.some(({ answer }) => answer === 'accepted'))
    return 'accepted';
  return hasStarted(invite, now) ? 'expired' : 'sent';
}

/** A newcomer joins the side with fewer players, and the host's opponents when they are level. */
export function sideWithRoom(players: readonly Pick<Seat, 'side' | 'answer'>[]): Side {
  const count = (side: Side): number => stillIn(players).filter((own) => own.side === side).length;
  return count('a') < count('b') ? 'a' : 'b';
}
