/** An event's categories in words. */
import type { Tournament, TournamentSummary } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { sumBy } from 'es-toolkit/math';

export const hasCategories = ({ categories }: TournamentSummary): boolean => categories.length > 1;

/** A name that the reader may not have arrives empty. */
export function categoryOptions({
  categories,
}: TournamentSummary): { value: string; label: string }[] {
  return categories.map(({ id, categoryName }, at) => ({
    value: id,
    label: categoryName || t('Category {number}', { number: at + 1 }),
  }));
}

/** With the levels of all its categories, and the places of those at the same stage. */
export function wholeEvent(event: TournamentSummary): TournamentSummary {
  const { categories } = event;
  const alike = categories.filter(({ status }) => status === event.status);
  return {
    ...event,
    minLevel: Math.min(...categories.map(({ minLevel }) => minLevel)),
    maxLevel: Math.max(...categories.map(({ maxLevel }) => maxLevel)),
    places: sumBy(alike, ({ places }) => places),
    entrantCount: sumBy(alike, ({ entrantCount }) => entrantCount),
  };
}

/** "Also in Men A, Mixed 40+", or nothing. */
export function formatAlsoIn(event: Tournament, categoryIds: string[] = []): string {
  const names = categoryOptions(event)
    .filter(({ value }) => categoryIds.includes(value))
    .map(({ label }) => label);
  return names.length > 0 ? t('Also in {categories}', { categories: names.join(', ') }) : '';
}
