import { chunk } from 'es-toolkit/array';
import { checkRotation } from './checkRotation';
import type { Pairing, PlayedRound } from './types';
import { whoPlays } from './whoPlays';

/** The next round for players in the table's order: 1 and 4 against 2 and 3, court by court. */
export function planMexicanoRound(
  players: string[],
  courts: number,
  played: PlayedRound[] = [],
): Pairing[] {
  checkRotation(players, courts, 1);
  return chunk(whoPlays(players, courts, played), 4).map(([first, second, third, fourth]) => ({
    a: [first, fourth],
    b: [second, third],
  }));
}
