import type { Person } from '@core/api/fields';
import type { WinRecord } from '@core/matches';
import { firstName } from '@core/text';

/** A stand-in such as "Former user" has no first name. */
export const callName = ({ id, name }: Person): string => (id ? firstName(name) : name);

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
