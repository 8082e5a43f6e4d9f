import type { Americano } from '@core/api/americanos';
import { firstName } from '@core/text';
import { callName } from '../format';

/** First names, as on court, unless two players share one. */
export function namesOf({ players }: Americano, playerIds: string[]): string[] {
  return playerIds.flatMap((playerId) => {
    const person = players.find(({ id }) => id === playerId)?.person;
    if (!person) return [];
    const namesakes = players.filter(
      (other) => firstName(other.person.name) === firstName(person.name),
    );
    return namesakes.length > 1 ? person.name : callName(person);
  });
}
