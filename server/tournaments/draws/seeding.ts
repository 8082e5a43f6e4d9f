import { sortBy, sumBy } from 'es-toolkit';
import type { Context } from '../../context';
import { loadEntries } from '../../ranking/placings';
import { accountIdsOf, stateOf, type StoredEntry, type StoredEvent } from '../stored';

/** Those who are in, best first. Whoever is level stays in the order of arrival, as all do before a lot. */
export async function seedOrder(ctx: Context, event: StoredEvent): Promise<StoredEntry[]> {
  const confirmed = event.entries.filter((entry) => stateOf(entry) === 'in');
  if (event.seeding === 'lot') return confirmed;
  if (event.seeding === 'hand') return sortBy(confirmed, [({ seed }) => seed ?? Infinity]);
  const ranked = await loadEntries(ctx, event, accountIdsOf(confirmed));
  const pointsOf = (entry: StoredEntry): number =>
    sumBy(accountIdsOf([entry]), (userId) => ranked.get(userId)?.points ?? 0);
  return sortBy(confirmed, [(entry) => -pointsOf(entry)]);
}
