import { checkRotation } from './checkRotation';
import { followDesign } from './followDesign';
import { spotsOnCourt, toLineUp, toMatches } from './lineUp';
import { searchRounds } from './searchRounds';
import { SitOuts } from './SitOuts';
import type { Pairing, PlayedRound } from './types';

/**
 * An Americano's next `rounds` rounds for the players who are here now: each round's matches.
 * It follows a design as far as one fits, and searches for the rest. The plan depends on the order
 * of the players and never on their ids. `played` rounds keep the order that they were planned in.
 */
export function planRotation(
  players: string[],
  courts: number,
  rounds: number,
  played: PlayedRound[] = [],
): Pairing[][] {
  checkRotation(players, courts, rounds, played);
  const spots = spotsOnCourt(players.length, courts);
  const lineUps = played.map(({ matches }) => toLineUp(players, matches));
  const sitOuts = new SitOuts(players, spots, played);

  for (const lineUp of followDesign(players.length, spots, rounds, lineUps)) {
    if (!sitOuts.allows(lineUp)) break;
    lineUps.push(lineUp);
    sitOuts.addRound(lineUp);
  }
  const roundsLeft = played.length + rounds - lineUps.length;
  lineUps.push(...searchRounds(players.length, spots, roundsLeft, lineUps, sitOuts));
  return lineUps.slice(played.length).map((lineUp) => toMatches(players, lineUp));
}
