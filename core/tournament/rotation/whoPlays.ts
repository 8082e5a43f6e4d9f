import type { PlayedRound } from './types';

/** Those who play the next round, in the order given. Whoever has sat out least sits out. */
export function whoPlays(players: string[], courts: number, played: PlayedRound[]): string[] {
  const places = 4 * Math.min(courts, Math.floor(players.length / 4));
  const sitOuts = (id: string) =>
    played.filter(({ matches }) => !matches.some(({ a, b }) => [...a, ...b].includes(id))).length;
  const playing = [...players].sort((one, other) => sitOuts(other) - sitOuts(one)).slice(0, places);
  return players.filter((id) => playing.includes(id));
}
