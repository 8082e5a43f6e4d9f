import type { Person } from '@core/api/fields';
import { listAny, t } from '@core/language';
import type { WinRecord } from '@core/matches';
import type { Side } from '@core/scoring';
import { callNames } from '@core/text';
import { compact } from 'es-toolkit/array';
import { playersOf, type MatchDraft } from './matchDraft';

/** "Marta Reis", or "Marta & Rui". */
export function formatSide(people: Person[], otherSide: Person[] = []): string {
  return people.length === 1 ? people[0].name : callNames(people, otherSide).join(' & ');
}

/** "Marta", or "Marta or Rui". */
export function formatEither(people: Person[]): string {
  return listAny(callNames(people));
}

/** "W2", "L1", or a dash before any match. */
export function formatStreak(streak: WinRecord['streak']): string {
  if (streak === 0) return '–';
  return streak > 0
    ? t('streak::W{count}', { count: streak })
    : t('streak::L{count}', { count: -streak });
}

export function sideNames(draft: MatchDraft): Record<Side, string> {
  const { partners, opponents } = playersOf(draft);
  return { a: t('You'), b: formatSide(compact(opponents), compact(partners)) || t('Opponent') };
}
