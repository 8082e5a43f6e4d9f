/** What groups, rounds, fixtures and unknown sides are called. */
import { t } from '../language';
import type { Draw, DrawPlan, PlannedFixture, Source } from './draw';
import { DrawReader } from './DrawReader';
import { addsRounds, formatOf } from './formats';
import { groupLetter } from './formats/letteredGroups';

const PLACE_NAMES: ((letter: string) => string)[] = [
  (letter) => t('Winner of Group {letter}', { letter }),
  (letter) => t('Runner-up of Group {letter}', { letter }),
  (letter) => t('Third in Group {letter}', { letter }),
  (letter) => t('Fourth in Group {letter}', { letter }),
];

const roundsToFinal = ({ fixtures }: DrawPlan, { stage, round }: PlannedFixture): number =>
  (fixtures.findLast((other) => other.stage === stage)?.round ?? round) - round;

/** "Group B", "Box 2". Each round counts its groups from the first. */
export function nameOfGroup({ rules, closedRounds }: Draw, group: number): string {
  const earlier = closedRounds?.findLast(({ groupCount }) => groupCount <= group);
  return formatOf(rules).groupName(group - (earlier?.groupCount ?? 0));
}

function consolationRoundName(round: number, toGo: number): string {
  const lastRounds = [t('Consolation final'), t('Consolation semi-finals')];
  return lastRounds[toGo] ?? t('Consolation round {number}', { number: round + 1 });
}

/** "Round 2", "Round of 16", "Semi-finals". */
export function roundName(plan: DrawPlan, fixture: PlannedFixture): string {
  const { stage, round } = fixture;
  if (stage === 'group') return t('Round {number}', { number: round + 1 });
  if (stage === 'third-place') return t('Third place');
  const toGo = roundsToFinal(plan, fixture);
  if (stage === 'consolation') return consolationRoundName(round, toGo);
  const lastRounds = [t('round::Final'), t('Semi-finals'), t('Quarter-finals'), t('Round of 16')];
  return lastRounds[toGo] ?? t('Round of {size}', { size: 2 ** (toGo + 1) });
}

/** "Group A, round 2", "Round of 16, match 3", "Semi-final 1", "Final". */
export function fixtureName(plan: Draw, no: number): string {
  const fixture = plan.fixtures[no];
  const round = roundName(plan, fixture);
  if (fixture.group !== null) {
    return plan.groups.length > 1 || addsRounds(plan.rules)
      ? t('{group}, round {number}', {
          group: nameOfGroup(plan, fixture.group),
          number: fixture.round + 1,
        })
      : round;
  }
  const toGo = roundsToFinal(plan, fixture);
  if (toGo === 0) return round;
  const first = plan.fixtures.findIndex(
    (other) => other.stage === fixture.stage && other.round === fixture.round,
  );
  const number = no - first + 1;
  const isMain = fixture.stage === 'knockout';
  if (toGo === 1)
    return isMain
      ? t('Semi-final {number}', { number })
      : t('Consolation semi-final {number}', { number });
  if (toGo === 2 && isMain) return t('Quarter-final {number}', { number });
  if (toGo === 3 && isMain) return t('Round of 16, match {number}', { number });
  return t('{round}, match {number}', { round, number });
}

/** Stands for a side that has no entrant, or none yet: "Winner of Group A". */
export function sourceName(plan: Draw, source: Source): string {
  switch (source.kind) {
    case 'place':
      return PLACE_NAMES[source.place](groupLetter(source.group));
    case 'winner':
      return t('Winner of {match}', { match: fixtureName(plan, source.fixture) });
    case 'loser':
      return t('Loser of {match}', { match: fixtureName(plan, source.fixture) });
    case 'first-loser': {
      const { no } = new DrawReader(plan).firstMatchFrom(source.fixture);
      return t('Loser of {match}', { match: fixtureName(plan, no) });
    }
    default:
      return t('Bye');
  }
}
