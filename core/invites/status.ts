/** Where an invite stands for one of its players. Nothing here is stored, so no job has to expire it. */
import type { LevelRange } from '../profile';
import { hasStarted, type Timed } from '../schedule';
import type { Side } from '../scoring';

export const ANSWERS = ['waiting', 'accepted', 'declined'] as const;
export type Answer = (typeof ANSWERS)[number];

export const INVITE_STATUSES = ['sent', 'accepted', 'declined', 'expired', 'cancelled'] as const;
export type InviteStatus = (typeof INVITE_STATUSES)[number];

export interface InvitePlayer {
  /** The host plays on side a. */
  side: Side;
  answer: Answer;
  isHost: boolean;
  /** Made the match's proposal, or has said yes to it. */
  wantsMove: boolean;
}

/** The places that an open match offers to its city. */
export interface Opening extends LevelRange {
  placesLeft: number;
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

export function stillIn<Player extends Pick<InvitePlayer, 'answer'>>(
  players: readonly Player[],
): Player[] {
  return players.filter(({ answer }) => answer !== 'declined');
}

/** Those who declined are named only when nobody else is left. */
export function otherPlayersOf<Player extends Pick<InvitePlayer, 'answer'>>({
  others,
}: {
  others: Player[];
}): Player[] {
  const playing = stillIn(others);
  return playing.length > 0 ? playing : others;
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
