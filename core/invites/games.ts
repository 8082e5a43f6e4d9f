/** What the host and regulars of an open match may do. Each check gives the reason against, or null. */
import type { Pool } from '../age';
import { Refusal } from '../api/errors';
import { t } from '../language';
import type { Discipline } from '../profile';
import { mostGuests } from './limits';
import { closedRefusal, extraPlayerRefusal, matchIsFull } from './moves';
import type { Admission, InvitePlayer, InviteState } from './status';

interface GameSize {
  discipline: Discipline;
  /** Besides the host. */
  playersWanted: number;
  isWeekly?: boolean;
}

export function isGroupGame({ discipline, playersWanted, isWeekly = false }: GameSize): boolean {
  return isWeekly || playersWanted > mostGuests(discipline);
}

/** False when more are In than one match holds, so that the game has no one score. */
export function isOneMatch({
  discipline,
  opening,
}: {
  discipline: Discipline;
  opening: { places: number; placesLeft: number } | null;
}): boolean {
  return !opening || opening.places - opening.placesLeft <= mostGuests(discipline) + 1;
}

/** A stranger who joins a group learns where its players are every week, so its host decides. */
export function usualAdmission(game: GameSize): Admission {
  return isGroupGame(game) ? 'approved' : 'anyone';
}

/** For editing a game, answering requests, removing a player and handing it over. */
export function hostingRefusal(invite: InviteState, now: Date): Refusal | null {
  return invite.opening && invite.me?.isHost
    ? closedRefusal(invite, now)
    : new Refusal('forbidden', t('Only the host of an open match can do this.'));
}

/** As its sender sees the match. A link to a group's game that is full leads to its waiting list. */
export function linkRefusal(
  invite: InviteState & { discipline: Discipline },
  now: Date,
): Refusal | null {
  return invite.opening?.isGroup ? hostingRefusal(invite, now) : extraPlayerRefusal(invite, now);
}

/** A guardian couldn't know who a guest is, so a youth's game has none. */
export function addGuestRefusal(invite: InviteState, pool: Pool, now: Date): Refusal | null {
  if (pool === 'youth') return new Refusal('forbidden', t('This is for adults only.'));
  return hostingRefusal(invite, now) ?? (invite.opening?.placesLeft ? null : matchIsFull());
}

export function canBeHost(player: Pick<InvitePlayer, 'answer'> & { isRegular: boolean }): boolean {
  return player.isRegular || player.answer === 'accepted';
}

export function hostMustStay(): Refusal {
  return new Refusal('conflict', t('Hand the game over to another player before you leave it.'));
}
