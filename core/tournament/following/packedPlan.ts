/** A plan as it travels. Nearly all of a large one is group fixtures, which shrink to two numbers each. */
import { entrantSource, type DrawPlan, type PlannedFixture } from '../draw';

/** Entrants are counted from 0, in the order of `entrants`. */
export interface PackedPlan extends Pick<DrawPlan, 'entrants' | 'closedRounds'> {
  groups: number[][];
  /** `sides` holds side a and then side b of each fixture. */
  groupRounds: { group: number; round: number; sides: number[] }[];
  /** These follow the groups' fixtures. */
  bracket: PlannedFixture[];
}

export function entrantNumbers({ entrants }: DrawPlan): (id: string) => number {
  const numbers = new Map(entrants.map((id, at) => [id, at]));
  return (id) => numbers.get(id)!;
}

export function packPlan(plan: DrawPlan): PackedPlan {
  const numberOf = entrantNumbers(plan);
  const groupRounds: PackedPlan['groupRounds'] = [];
  const bracket: PlannedFixture[] = [];
  for (const fixture of plan.fixtures) {
    const { group, round, a, b } = fixture;
    if (group === null || a.kind !== 'entrant' || b.kind !== 'entrant') {
      bracket.push(fixture);
      continue;
    }
    const [last, sides] = [groupRounds.at(-1), [numberOf(a.id), numberOf(b.id)]];
    if (last?.group === group && last.round === round) last.sides.push(...sides);
    else groupRounds.push({ group, round, sides });
  }
  const groups = plan.groups.map((ids) => ids.map(numberOf));
  return { entrants: plan.entrants, closedRounds: plan.closedRounds, groups, groupRounds, bracket };
}

export function unpackPlan({ groupRounds, bracket, ...packed }: PackedPlan): DrawPlan {
  const sources = packed.entrants.map(entrantSource);
  const fixtures: PlannedFixture[] = [];
  for (const { group, round, sides } of groupRounds) {
    for (let at = 0; at < sides.length; at += 2) {
      fixtures.push({
        stage: 'group',
        group,
        round,
        a: sources[sides[at]],
        b: sources[sides[at + 1]],
      });
    }
  }
  const groups = packed.groups.map((numbers) => numbers.map((at) => packed.entrants[at]));
  return { ...packed, groups, fixtures: fixtures.concat(bracket) };
}
