import { chunk } from 'es-toolkit/array';
import type { Pairing } from './types';

/**
 * Who is on court in a round, as indexes into the list of players, four to a match. The partner of
 * the player at `spot` is at `spot ^ 1`, and their opponents are at `spot ^ 2` and `spot ^ 3`.
 */
export type LineUp = number[];

/** At a spot that is still to be filled, or whose player has left. */
export const NOBODY = -1;

export function spotsOnCourt(players: number, courts: number): number {
  return 4 * Math.min(courts, Math.floor(players / 4));
}

export function toLineUp(players: string[], matches: Pairing[]): LineUp {
  return matches.flatMap(({ a, b }) => [...a, ...b]).map((id) => players.indexOf(id));
}

export function toMatches(players: string[], lineUp: LineUp): Pairing[] {
  const ids = lineUp.map((player) => players[player]);
  return chunk(ids, 4).map((four) => ({ a: four.slice(0, 2), b: four.slice(2) }));
}
