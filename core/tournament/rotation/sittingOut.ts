import type { Pairing } from './types';

export function sittingOut(players: string[], matches: Pairing[]): string[] {
  const playing = new Set(matches.flatMap(({ a, b }) => [...a, ...b]));
  return players.filter((id) => !playing.has(id));
}
