import type { Person } from '@core/api/fields';
import { t } from '@core/language';
import type { WinRecord } from '@core/matches';
import type { Side } from '@core/scoring';
import { compact } from 'es-toolkit/array';
import { callName } from '../format';
import { seatsOf, type MatchDraft } from './matchDraft';

/** "Marta Reis", or "Marta & Rui". */
export function formatSide(people: Person[]): string {
  return people.length === 1 ? people[0].name : people.map(callName).join(' & ');
}

/** "Marta", or "Marta or Rui". */
export function formatEither(people: Person[]): string {
  return people.map(callName).join(' or ');
}

/** "W2", "L1", or a dash before any match. */
export function formatStreak(streak: WinRecord['streak']): string {
  if (streak === 0) return '–';
  return streak > 0 ? `W${streak}` : `L${-streak}`;
}

export function sideNames(draft: MatchDraft): Record<Side, string> {
  const opponents = compact(seatsOf(draft).opponents);
  return { a: t('You'), b: opponents.length > 0 ? formatSide(opponents) : t('Opponent') };
}
