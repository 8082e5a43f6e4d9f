/** What groups, rounds, fixtures and unknown sides are called. */
import { range } from 'es-toolkit/math';
import { t } from '../language';
import type { DrawPlan, PlannedFixture, Source } from './draw';

const LETTERS = range(26).map((at) => String.fromCharCode(65 + at));

const PLACE_NAMES: ((letter: string) => string)[] = [
  (letter) => t('Winner of Group {letter}', { letter }),
  (letter) => t('Runner-up of Group {letter}', { letter }),
  (letter) => t('Third in Group {letter}', { letter }),
  (letter) => t('Fourth in Group {letter}', { letter }),
];

/** Group Z is followed by Group AA. */
function groupLetter(group: number): string {
  const first = LETTERS[Math.floor(group / LETTERS.length) - 1] ?? '';
  return first + LETTERS[group % LETTERS.length];
}

export function groupName(group: number): string {
  return t('Group {letter}', { letter: groupLetter(group) });
}

const roundsToFinal = ({ fixtures }: DrawPlan, round: number): number =>
  fixtures[fixtures.length - 1].round - round;

/** "Round 2", "Round of 16", "Semi-finals". */
export function roundName(plan: DrawPlan, { stage, round }: PlannedFixture): string {
  if (stage === 'group') return t('Round {number}', { number: round + 1 });
  if (stage === 'third-place') return t('Third place');
  const toGo = roundsToFinal(plan, round);
  const lastRounds = [t('round::Final'), t('Semi-finals'), t('Quarter-finals'), t('Round of 16')];
  return lastRounds[toGo] ?? t('Round of {size}', { size: 2 ** (toGo + 1) });
}

/** "Group A, round 2", "Round of 16, match 3", "Semi-final 1", "Final". */
export function fixtureName(plan: DrawPlan, no: number): string {
  const fixture = plan.fixtures[no];
  const round = roundName(plan, fixture);
  if (fixture.group !== null) {
    return plan.groups.length > 1
      ? t('Group {letter}, round {number}', {
          letter: groupLetter(fixture.group),
          number: fixture.round + 1,
        })
      : round;
  }
  const toGo = roundsToFinal(plan, fixture.round);
  if (toGo === 0) return round;
  const first = plan.fixtures.findIndex(
    (other) => other.stage === fixture.stage && other.round === fixture.round,
  );
  const number = no - first + 1;
  if (toGo === 1) return t('Semi-final {number}', { number });
  if (toGo === 2) return t('Quarter-final {number}', { number });
  return t('{round}, match {number}', { round, number });
}

/** Stands for a side that has no entrant, or none yet: "Winner of Group A". */
export function sourceName(plan: DrawPlan, source: Source): string {
  switch (source.kind) {
    case 'place':
      return PLACE_NAMES[source.place](groupLetter(source.group));
    case 'winner':
      return t('Winner of {match}', { match: fixtureName(plan, source.fixture) });
    case 'loser':
      return t('Loser of {match}', { match: fixtureName(plan, source.fixture) });
    default:
      return t('Bye');
  }
}
