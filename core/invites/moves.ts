/** What a player may do with an invite. Each check gives the reason against, or null. */
import { Refusal } from '../api/errors';
import { t, translatedTable } from '../language';
import { type Discipline, type Sport } from '../profile';
import { hasStarted } from '../schedule';
import { mostGuests } from './limits';
import { inviteStatus, stillIn, type InviteState, type InviteStatus, type Opening } from './status';

const CLOSED_REASONS: Partial<Record<InviteStatus, string>> = translatedTable(() => ({
  cancelled: t('This match was cancelled.'),
  declined: t('This invite was declined.'),
  expired: t('The time of this match has passed.'),
}));

/** Any answer, new time or cancellation needs an invite that is live and hasn't started. */
export function closedRefusal(invite: InviteState, now: Date): Refusal | null {
  const status = inviteStatus(invite, now);
  // Whoever is Out of a group's game can still change their mind.
  const mayReturn = status === 'declined' && invite.opening;
  const reason =
    (mayReturn ? null : CLOSED_REASONS[status]) ??
    (hasStarted(invite, now) && t('This match has already started.'));
  return reason ? new Refusal('conflict', reason) : null;
}

/** Nobody says yes to a time or court that they haven't seen. */
export function changedRefusal(invite: { version: number }, seenVersion: number): Refusal | null {
  return invite.version === seenVersion
    ? null
    : new Refusal('conflict', t('This match has just changed. Look at it again.'));
}

export function awaitsMyAnswer(invite: InviteState, now: Date): boolean {
  const answer = invite.me?.answer;
  return (answer === 'waiting' || answer === 'asked') && !closedRefusal(invite, now);
}

/** A proposal lapses once its own time or the match's has come. */
export function liveProposal<Invite extends InviteState>(
  invite: Invite,
  now: Date,
): Invite['proposal'] | null {
  const { proposal } = invite;
  return proposal && !hasStarted(proposal, now) && !closedRefusal(invite, now) ? proposal : null;
}

export function proposalRefusal(invite: InviteState, now: Date): Refusal | null {
  return invite.opening && !invite.me?.isHost
    ? new Refusal('forbidden', t('Only the player who posted this match can move it.'))
    : closedRefusal(invite, now);
}

/**
 * Whether this player's new time replaces the old one without waiting for an answer. A guest's never
 * does in doubles, where the host's no would then leave the match without its host.
 */
export function movesAtOnce({
  me,
  others,
  discipline,
  opening,
}: InviteState & { discipline: Discipline }): boolean {
  if (opening?.isGroup) return true;
  const yeses = [me, ...others].filter((participant) => participant?.answer === 'accepted');
  return yeses.length < 2 && (discipline === 'singles' || Boolean(me?.isHost));
}

/** A host who is Out of a group's game still runs it. */
export function isOutOf({ me, status, opening }: InviteState): boolean {
  return !me || status === 'cancelled' || (status === 'declined' && !(opening && me.isHost));
}

/** Whether the match can go on with one guest fewer. */
export function canSparePlayer({ others, opening, fixture }: InviteState): boolean {
  return !fixture && (opening !== null || stillIn(others).length > 1);
}

/** Whether this player's withdrawal ends the match for everyone, rather than freeing a place. */
export function withdrawalCancels(invite: InviteState): boolean {
  return Boolean(invite.me?.isHost) || !canSparePlayer(invite);
}

/** As one of its players sees it. */
export function freePlaces(invite: InviteState & { discipline: Discipline }): number {
  return (
    invite.opening?.placesLeft ?? mostGuests(invite.discipline) - stillIn(invite.others).length
  );
}

export function extraPlayerRefusal(
  invite: InviteState & { discipline: Discipline },
  now: Date,
): Refusal | null {
  if (invite.fixture) return new Refusal('forbidden', t('The draw decides who plays this match.'));
  if (!invite.me?.isHost)
    return new Refusal('forbidden', t('Only the player who set up this match can add someone.'));
  return closedRefusal(invite, now) ?? (freePlaces(invite) > 0 ? null : matchIsFull());
}

export function matchIsFull(): Refusal {
  return new Refusal('conflict', t('This match is full: the last place has been taken.'));
}

/** A group's game that is full takes them for its waiting list. */
export function takesPlayers({ placesLeft, isGroup }: Opening): boolean {
  return placesLeft > 0 || isGroup;
}

/** `level` is the player's own in the match's sport, if they play it. */
export function joinRefusal(
  invite: InviteState & { sport: Sport },
  level: number | undefined,
  now: Date,
): Refusal | null {
  const closed = closedRefusal(invite, now);
  if (closed) return closed;
  if (!invite.opening || !takesPlayers(invite.opening)) return matchIsFull();
  if (level === undefined) {
    const reason = t(
      'Add {sport, select, tennis {tennis} padel {padel} other {beach tennis}} to your profile to join.',
      { sport: invite.sport },
    );
    return new Refusal('forbidden', reason);
  }
  return level < invite.opening.minLevel || level > invite.opening.maxLevel
    ? new Refusal('forbidden', t('Your level is outside this match’s range.'))
    : null;
}
