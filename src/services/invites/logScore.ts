import type { Invite } from '@core/api/invites';
import { dayIn } from '@core/time';
import { openLog } from '../matches/openLog';

/** Opens the match log with the players, sport, day and court of a match that was played. */
export function logScoreOf({ me, others, sport, discipline, court, city, startsAt }: Invite): void {
  const players = others.filter(({ id, answer }) => id && answer === 'accepted');
  openLog({
    opponents: players.filter(({ side }) => side !== me?.side),
    partner: players.find(({ side }) => side === me?.side),
    day: dayIn(city.timeZone, startsAt),
    sport,
    discipline,
    court,
  });
}
