/** By how much a plan misses its hours, and what would make it fit. */
import { range } from 'es-toolkit/math';
import { MINUTES_STEP, MOST_ORDER_COURTS, SHORTEST_MATCH_MINUTES } from './limits';
import { planOrderOfPlay } from './planOrderOfPlay';
import type { FixtureToPlace, PlacedFixture, Venue } from './types';

/** Each of the others is enough alone, and null if no value of it is. */
export interface Shortfall {
  minutesOver: number;
  matchesOver: number;
  courts: number | null;
  matchMinutes: number | null;
  restMinutes: number | null;
}

/** How far past the last day's hours each such match ends. One pinned there was meant to be. */
function overruns(fixtures: FixtureToPlace[], venue: Venue, plan: PlacedFixture[]): number[] {
  const end = venue.days?.at(-1)?.to ?? Infinity;
  return plan
    .filter(({ start }, at) => start !== fixtures[at].pinned?.start)
    .map(({ start }) => start + venue.matchMinutes - end)
    .filter((minutes) => minutes > 0);
}

/** By halving, so it plans only a few times. What it returns was planned, and fitted. */
async function firstThatFits(
  values: number[],
  fits: (value: number) => Promise<boolean>,
): Promise<number | null> {
  let [low, high] = [0, values.length - 1];
  if (high < 0 || !(await fits(values[high]))) return null;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (await fits(values[middle])) high = middle;
    else low = middle + 1;
  }
  return values[high];
}

/** `pause` is awaited before each trial plan, so that a server can answer others meanwhile. */
export async function findShortfall(
  fixtures: FixtureToPlace[],
  venue: Venue,
  plan: PlacedFixture[],
  pause?: () => Promise<unknown>,
): Promise<Shortfall | null> {
  const over = overruns(fixtures, venue, plan);
  if (over.length === 0) return null;
  const least = (
    setting: keyof Venue & keyof Shortfall,
    values: number[],
  ): Promise<number | null> =>
    firstThatFits(values, async (value) => {
      await pause?.();
      const changed = { ...venue, [setting]: value };
      return overruns(fixtures, changed, planOrderOfPlay(fixtures, changed)).length === 0;
    });
  const downTo = (lowest: number, from: number): number[] =>
    range(lowest, from, MINUTES_STEP).reverse();
  return {
    minutesOver: Math.max(...over),
    matchesOver: over.length,
    courts: await least('courts', range(venue.courts + 1, MOST_ORDER_COURTS + 1)),
    matchMinutes: await least('matchMinutes', downTo(SHORTEST_MATCH_MINUTES, venue.matchMinutes)),
    restMinutes: await least('restMinutes', downTo(0, venue.restMinutes)),
  };
}
