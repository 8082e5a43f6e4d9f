/** What an event's categories must agree on, and what must tell them apart. */
import { poolOfBand } from '@core/age';
import { Refusal } from '@core/api/errors';
import { t } from '@core/language';
import type { StoredEvent } from '../stored';

type Category = Pick<StoredEvent, 'categoryName' | 'ageBand'>;

export function requireFitsBeside(others: Category[], { categoryName, ageBand }: Category): void {
  if (others.length === 0) return;
  if (!categoryName) throw new Refusal('invalid', t('Give the category a name.'), 'categoryName');
  if (others.some((other) => other.categoryName.toLowerCase() === categoryName.toLowerCase())) {
    throw new Refusal('invalid', t('Another category has this name.'), 'categoryName');
  }
  // One link and one order of play can't serve both sides of the youth line.
  if (poolOfBand(others[0].ageBand) !== poolOfBand(ageBand)) {
    throw new Refusal('conflict', t('Adults and youth need separate events.'));
  }
}
