/** Rounds that are added to a running draw, in a format that has them. */
import { difference, union } from 'es-toolkit/array';
import { daysAfter, type Day } from '../time';
import { groupsByRound, type Draw, type DrawPlan } from './draw';
import { DrawReader } from './DrawReader';
import { formatOf } from './formats';

/** From 0. */
export const currentRound = ({ closedRounds = [] }: DrawPlan): number => closedRounds.length;

/** Those who have a place in the current round. */
export function entrantsInRound(plan: DrawPlan): string[] {
  const closed = plan.closedRounds?.at(-1);
  return closed ? plan.groups.slice(closed.groupCount).flat() : plan.entrants;
}

/** The day that one round follows another belongs to both. */
export function wasRoundOpenOn({ closedRounds = [] }: DrawPlan, round: number, day: Day): boolean {
  const [first, last] = [round - 1, round].map((at) => closedRounds[at]?.closedOn ?? day);
  return first <= day && day <= last;
}

/** The next round's seed order for those who will play it, with newcomers in the order given. */
export function proposeNextRound(draw: Draw, playing: string[]): string[] {
  const reader = new DrawReader(draw);
  const tables = groupsByRound(draw)[currentRound(draw)].map((group) => reader.group(group).table);
  return formatOf(draw.rules).reseed?.(tables, playing, draw.rules) ?? playing;
}

/** A round keeps to the calendar if it starts within half a round of the last one's deadline. */
export function proposeDeadline(draw: Draw & { roundDays: Day[] }, today: Day): Day {
  const { daysPerRound } = draw.rules;
  const last = draw.roundDays[currentRound(draw)];
  const half = Math.floor(daysPerRound / 2);
  const isOnTime = daysAfter(last, -half) <= today && today <= daysAfter(last, half);
  return isOnTime ? daysAfter(last, daysPerRound) : daysAfter(today, daysPerRound - 1);
}

/** Closes the current round, and plans one more for these entrants in seed order. */
export function addRound(draw: Draw, seeded: string[], today: Day): Draw {
  const { groups, fixtures } = formatOf(draw.rules).plan(seeded, draw.rules);
  const groupCount = draw.groups.length;
  const closed = { groupCount, closedOn: today, withdrawn: draw.withdrawn };
  const closedRounds = [...(draw.closedRounds ?? []), closed];
  const added = fixtures.map((fixture) => ({
    ...fixture,
    round: closedRounds.length,
    group: fixture.group === null ? null : groupCount + fixture.group,
  }));
  return {
    ...draw,
    closedRounds,
    entrants: union(draw.entrants, seeded),
    groups: [...draw.groups, ...groups],
    fixtures: [...draw.fixtures, ...added],
    results: [...draw.results, ...added.map(() => null)],
    withdrawn: union(draw.withdrawn, difference(draw.entrants, seeded)),
  };
}

/** The draw as it was before its last round was added, but for results that changed since. */
export function removeLastRound(draw: Draw): Draw {
  const closedRounds = [...(draw.closedRounds ?? [])];
  const reopened = closedRounds.pop();
  if (!reopened) return draw;
  const groups = draw.groups.slice(0, reopened.groupCount);
  const placed = new Set(groups.flat());
  const fixtures = draw.fixtures.filter(({ round }) => round <= closedRounds.length);
  return {
    ...draw,
    closedRounds,
    entrants: draw.entrants.filter((id) => placed.has(id)),
    groups,
    fixtures,
    results: draw.results.slice(0, fixtures.length),
    withdrawn: reopened.withdrawn,
  };
}
