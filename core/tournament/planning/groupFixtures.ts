import { entrantSource, type PlannedFixture } from '../draw';
import { roundRobin, type Pairing } from './roundRobin';

const returnMatches = (pairings: Pairing[]): Pairing[] => pairings.map(([a, b]) => [b, a]);

/** Every group's matches, round by round. */
export function groupFixtures(groups: string[][], isTwiceRound: boolean): PlannedFixture[] {
  const schedules = groups.map((ids) => {
    const rounds = roundRobin(ids);
    return isTwiceRound ? [...rounds, ...rounds.map(returnMatches)] : rounds;
  });
  const fixtures: PlannedFixture[] = [];
  for (let round = 0; schedules.some((rounds) => round < rounds.length); round++) {
    schedules.forEach((rounds, group) => {
      for (const [a, b] of rounds[round] ?? []) {
        fixtures.push({ stage: 'group', group, round, a: entrantSource(a), b: entrantSource(b) });
      }
    });
  }
  return fixtures;
}
