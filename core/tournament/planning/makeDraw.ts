import type { Draw, PlannedFixture, Source } from '../draw';
import { placeInBracket } from './placeInBracket';
import { placeQualifiers } from './placeQualifiers';
import { roundRobin, type Pairing } from './roundRobin';
import type { DrawRules } from '../rules';
import { splitIntoGroups } from './splitIntoGroups';

const entrant = (id: string): Source => ({ kind: 'entrant', id });

const returnMatches = (pairings: Pairing[]): Pairing[] => pairings.map(([a, b]) => [b, a]);

function groupFixtures(groups: string[][], isTwiceRound: boolean): PlannedFixture[] {
  const schedules = groups.map((ids) => {
    const rounds = roundRobin(ids);
    return isTwiceRound ? [...rounds, ...rounds.map(returnMatches)] : rounds;
  });
  const fixtures: PlannedFixture[] = [];
  for (let round = 0; schedules.some((rounds) => round < rounds.length); round++) {
    schedules.forEach((rounds, group) => {
      for (const [a, b] of rounds[round] ?? []) {
        fixtures.push({ stage: 'group', group, round, a: entrant(a), b: entrant(b) });
      }
    });
  }
  return fixtures;
}

/** The bracket's fixtures, numbered on from `firstNo`. The final is the last of them. */
function knockoutFixtures(
  lines: (Source | null)[],
  firstNo: number,
  hasThirdPlace: boolean,
): PlannedFixture[] {
  const hasTwoSemiFinals = lines.filter(Boolean).length >= 4;
  const fixtures: PlannedFixture[] = [];
  let sources = lines.map((line): Source => line ?? { kind: 'bye' });
  for (let round = 0; sources.length > 1; round++) {
    if (sources.length === 2 && hasThirdPlace && hasTwoSemiFinals) {
      const loser = (back: number): Source => ({
        kind: 'loser',
        fixture: firstNo + fixtures.length - back,
      });
      fixtures.push({ stage: 'third-place', group: null, round, a: loser(2), b: loser(1) });
    }
    const winners: Source[] = [];
    for (let line = 0; line < sources.length; line += 2) {
      winners.push({ kind: 'winner', fixture: firstNo + fixtures.length });
      fixtures.push({
        stage: 'knockout',
        group: null,
        round,
        a: sources[line],
        b: sources[line + 1],
      });
    }
    sources = winners;
  }
  return fixtures;
}

/** Every fixture of an event, for entrants in seed order. */
export function makeDraw(entrants: string[], rules: DrawRules): Draw {
  const { format } = rules;
  const groups = format === 'knockout' ? [] : splitIntoGroups(entrants, rules.groupSize);
  const inGroups = groupFixtures(groups, format === 'league' && rules.isTwiceRound);
  const lines =
    format === 'knockout'
      ? placeInBracket(entrants.map(entrant))
      : placeQualifiers(groups, format === 'league' ? 0 : rules.advancing);
  const fixtures = [...inGroups, ...knockoutFixtures(lines, inGroups.length, rules.hasThirdPlace)];
  return { entrants, groups, fixtures, results: fixtures.map(() => null), withdrawn: [] };
}
