import { americanosApi } from '@core/api/americanos';
import type { Person } from '@core/api/fields';
import { useServerData } from '../useServerData';

/** Who is In a game, guests included; nobody without one. */
export function useGamePlayers(gameId: string | null): Person[] {
  const input = { params: { id: gameId ?? '' } };
  const { data } = useServerData(americanosApi.ofGame, input, { enabled: gameId !== null });
  return data?.players.map(({ person }) => person) ?? [];
}
