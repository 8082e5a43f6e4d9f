import { chunk } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { checkRotation } from './checkRotation';
import { spotsOnCourt } from './lineUp';
import { SitOuts } from './SitOuts';
import type { Pairing, PlayedRound } from './types';

/**
 * The next round for players in the table's order: 1 and 4 against 2 and 3, court by court. Of
 * those whose turn it is to sit out, the lowest in the table do.
 */
export function planMexicanoRound(
  players: string[],
  courts: number,
  played: PlayedRound[] = [],
): Pairing[] {
  checkRotation(players, courts, 1, played);
  const spots = spotsOnCourt(players.length, courts);
  const claims = new SitOuts(players, spots, played).claims();
  const onCourt = range(players.length)
    .sort((one, other) => claims[other] - claims[one] || one - other)
    .slice(0, spots);
  const inTableOrder = players.filter((_, player) => onCourt.includes(player));
  return chunk(inTableOrder, 4).map(([first, second, third, fourth]) => ({
    a: [first, fourth],
    b: [second, third],
  }));
}
