import type { Invite } from '@core/api/invites';
import { fixtureLink } from '@core/invites';
import { dayIn } from '@core/time';
import { openPath } from '@/navigation/openPath';
import { openLog } from '../matches/openLog';

/** What a plan tells the log. */
export function knownOf(invite: Invite): Parameters<typeof openLog>[0] {
  const { id, me, others, sport, discipline, court, city, startsAt } = invite;
  const players = others.filter((player) => player.id && player.answer === 'accepted');
  return {
    inviteId: invite.fixture?.isBooked ? undefined : id,
    opponents: players.filter(({ side }) => side !== me?.side),
    partner: players.find(({ side }) => side === me?.side),
    day: dayIn(city.timeZone, startsAt),
    sport,
    discipline,
    court: court?.isListed ? court : null,
  };
}

/** Opens the match log filled in from a plan, or its fixture's keypad where players enter those. */
export function logScoreOf(invite: Invite): void {
  if (invite.fixture?.takesResult) openPath(`${fixtureLink(invite.fixture)}?enter=1`);
  else openLog(knownOf(invite));
}

export function logNoShow(invite: Invite): void {
  openLog({ ...knownOf(invite), ending: 'walkover' });
}
