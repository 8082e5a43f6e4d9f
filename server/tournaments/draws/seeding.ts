import { Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { FEWEST_ENTRANTS, inSeedOrder } from '@core/tournament';
import { sortBy, sumBy } from 'es-toolkit';
import type { Context } from '../../context';
import { loadPoints } from '../../ranking/placings';
import { accountIdsOf, stateOf, type StoredEntry, type StoredEvent } from '../stored';

/** Those who are in, best first. Whoever is level stays in the order of arrival, as all do before a lot. */
export async function seedOrder(ctx: Context, event: StoredEvent): Promise<StoredEntry[]> {
  const confirmed = event.entries.filter((entry) => stateOf(entry) === 'in');
  if (event.seeding === 'lot') return confirmed;
  if (event.seeding === 'hand') return inSeedOrder(confirmed);
  const pointsOf = await loadPoints(ctx, event, accountIdsOf(confirmed));
  return sortBy(confirmed, [(entry) => -sumBy(accountIdsOf([entry]), pointsOf)]);
}

/** Refuses an order that was made before the entrants changed, or of too few. */
export function requireOrderOf(playing: StoredEntry[], entryIds: string[]): void {
  if (playing.length < FEWEST_ENTRANTS) {
    throw new Refusal(
      'conflict',
      t('A draw needs at least {fewest} confirmed entrants.', { fewest: FEWEST_ENTRANTS }),
    );
  }
  if (entryIds.length !== playing.length || !playing.every(({ id }) => entryIds.includes(id)))
    throw new Refusal('conflict', t('The entrants have changed. Check the preview again.'));
}
