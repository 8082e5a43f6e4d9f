/** What groups, rounds, fixtures and unknown sides are called. */
import { range } from 'es-toolkit/math';
import { t } from '../language';
import type { DrawPlan, PlannedFixture, Source } from './draw';

const LETTERS = range(26).map((at) => String.fromCharCode(65 + at));
const LAST_ROUNDS = ['Final', 'Semi-final', 'Quarter-final'];
const PLACES = ['Winner of', 'Runner-up of', 'Third in', 'Fourth in'];

/** Group Z is followed by Group AA. */
export function groupName(group: number): string {
  const first = LETTERS[Math.floor(group / LETTERS.length) - 1] ?? '';
  return `Group ${first}${LETTERS[group % LETTERS.length]}`;
}

const roundsToFinal = ({ fixtures }: DrawPlan, round: number): number =>
  fixtures[fixtures.length - 1].round - round;

/** "Round 2", "Round of 16", "Semi-finals". */
export function roundName(plan: DrawPlan, { stage, round }: PlannedFixture): string {
  if (stage === 'group') return `Round ${round + 1}`;
  if (stage === 'third-place') return t('Third place');
  const toGo = roundsToFinal(plan, round);
  if (toGo >= LAST_ROUNDS.length) return `Round of ${2 ** (toGo + 1)}`;
  return toGo === 0 ? LAST_ROUNDS[0] : `${LAST_ROUNDS[toGo]}s`;
}

/** "Group A, round 2", "Round of 16, match 3", "Semi-final 1", "Final". */
export function fixtureName(plan: DrawPlan, no: number): string {
  const fixture = plan.fixtures[no];
  const round = roundName(plan, fixture);
  if (fixture.group !== null) {
    return plan.groups.length > 1 ? `${groupName(fixture.group)}, ${round.toLowerCase()}` : round;
  }
  const toGo = roundsToFinal(plan, fixture.round);
  if (toGo === 0) return round;
  const first = plan.fixtures.findIndex(
    (other) => other.stage === fixture.stage && other.round === fixture.round,
  );
  return `${LAST_ROUNDS[toGo] ?? `${round}, match`} ${no - first + 1}`;
}

/** Stands for a side that has no entrant, or none yet: "Winner of Group A". */
export function sourceName(plan: DrawPlan, source: Source): string {
  switch (source.kind) {
    case 'place':
      return `${PLACES[source.place]} ${groupName(source.group)}`;
    case 'winner':
      return `Winner of ${fixtureName(plan, source.fixture)}`;
    case 'loser':
      return `Loser of ${fixtureName(plan, source.fixture)}`;
    default:
      return t('Bye');
  }
}
