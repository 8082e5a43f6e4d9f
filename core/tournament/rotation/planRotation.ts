import { checkRotation } from './checkRotation';
import { sittingOut } from './sittingOut';
import type { Pairing, PlayedRound } from './types';
import { whoPlays } from './whoPlays';

/** An Americano's next `rounds` rounds, after any that were `played`: each round's matches. */
export function planRotation(
  players: string[],
  courts: number,
  rounds: number,
  played: PlayedRound[] = [],
): Pairing[][] {
  checkRotation(players, courts, rounds);
  const all = [...played];
  while (all.length < played.length + rounds) {
    const [fixed, ...others] = whoPlays(players, courts, all);
    const circle = [fixed, ...others.map((_, at) => others[(at + all.length) % others.length])];
    const side = (at: number) => [circle[at], circle[circle.length - 1 - at]];
    const matches = Array.from({ length: circle.length / 4 }, (_, court) => ({
      a: side(2 * court),
      b: side(2 * court + 1),
    }));
    all.push({ matches, sittingOut: sittingOut(players, matches) });
  }
  return all.slice(played.length).map(({ matches }) => matches);
}
