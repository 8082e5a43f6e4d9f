/** Where an entry stands in a format that adds rounds. */
import type { Entry, Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { entrantsInRound } from '@core/tournament';

export const playsNextRound = ({ state, isLeaving }: Entry): boolean =>
  state === 'in' && !isLeaving;

export function waitsForNextRound({ draw, status }: Tournament, entry: Entry): boolean {
  if (!draw || status !== 'running') return false;
  return playsNextRound(entry) && !entrantsInRound(draw).includes(entry.id);
}

export function nextRoundNote(event: Tournament, entry: Entry): string {
  if (entry.state === 'in' && entry.isLeaving) return t('Leaves after this round');
  return waitsForNextRound(event, entry) ? t('Joins the next round') : '';
}
