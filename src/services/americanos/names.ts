import type { Americano } from '@core/api/americanos';
import { callName } from '@core/text';

export function namesOf({ players }: Americano, playerIds: string[]): string[] {
  const everyone = players.map(({ person }) => person);
  return playerIds.flatMap((playerId) => {
    const person = players.find(({ id }) => id === playerId)?.person;
    return person ? callName(person, everyone) : [];
  });
}
