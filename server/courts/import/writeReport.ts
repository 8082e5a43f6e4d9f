import { groupBy, sumBy } from 'es-toolkit';
import type { ImportResult } from './importCourts';
import type { Skipped } from './readVenues';

const REASONS: Record<Skipped['reason'], string> = {
  otherSport: 'another sport, or none named',
  private: 'private',
  noCourt: 'has no court',
  noPosition: 'no position',
  noTown: 'no town nearby (are latitude and longitude swapped?)',
  listed: 'listed already',
};

/** A line for each court and each thing left out, and the totals last, where they stay in sight. */
export function writeReport({ added, skipped, credit }: ImportResult): string {
  const byReason = Object.entries(groupBy(skipped, ({ reason }) => REASONS[reason]));
  return [
    ...byReason.flatMap(([why, all]) => all.map(({ label }) => `Skipped ${label} (${why})`)),
    ...added.map(({ name, town }) => `Added ${name} (${town})`),
    '',
    `Courts added: ${added.length}, from ${sumBy(added, ({ pitches }) => pitches)} of the file’s entries`,
    ...byReason.map(([why, all]) => `Skipped, ${why}: ${all.length}`),
    `Source shown on each court: ${credit}`,
  ].join('\n');
}
