import { chunk } from 'es-toolkit/array';
import type { LineUp } from './lineUp';
import { LISTED_ROUNDS } from './listedRounds';
import { STARTERS } from './starters';

/** Rounds that are known to be fair, for players numbered from 0. */
interface Design {
  rounds: number;
  lineUp: (round: number) => LineUp;
}

const gcd = (one: number, other: number): number => (other === 0 ? one : gcd(other, one % other));

/**
 * The players stand in a circle, and each round moves the starter on by as many places as there are
 * players out. When that brings it back to where it began, the next lap begins one place further on,
 * with the next starter if there are several. If nobody sits out, the last player stays put.
 */
function cyclicDesign(players: number, starters: LineUp[]): Design {
  const out = players - starters[0].length;
  const circle = out === 0 ? players - 1 : players;
  // Nine players have three starters, so they move on by three, to make three laps.
  const step = Math.max(out, starters.length);
  const roundsInLap = circle / gcd(circle, step);
  return {
    // A whist design ends with all pairs even, so it can begin again.
    rounds: out <= 1 ? Infinity : circle,
    lineUp: (round) => {
      const lap = Math.floor((round % circle) / roundsInLap);
      return starters[lap % starters.length].map((player) =>
        player === circle ? player : (player + round * step + lap) % circle,
      );
    },
  };
}

export function findDesign(players: number, spots: number): Design | undefined {
  if (players === 2 * spots) {
    // With half the courts, each round of the whist design is played in two.
    const whist = findDesign(players, players)!;
    return {
      rounds: Infinity,
      lineUp: (round) => chunk(whist.lineUp(Math.floor(round / 2)), spots)[round % 2],
    };
  }
  const listed = chunk(LISTED_ROUNDS[players] ?? [], spots);
  if (listed.length > 0) return { rounds: listed.length, lineUp: (round) => listed[round] };
  const starters = STARTERS[`${players}/${spots / 4}`];
  return starters && cyclicDesign(players, chunk(starters, spots));
}
