/** Tries several orders of placing the matches and keeps the best plan. An event always gets the same one. */
import { sortBy, uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { seededNoise } from '../seededNoise';
import { courtFiller, type Problem } from './fillCourts';
import { feedersFirst } from './linkFixtures';
import type { Slot } from './types';

const MOST_TRIES = 80;
/** Steps of work, so that a larger event gets fewer tries and takes no longer. */
const WORK_ALLOWED = 400_000;

/** How many matches must be played one after another from each on, its own included. */
function roundsLeft({ fixtures, links }: Problem): number[] {
  const rounds = fixtures.map(() => 0);
  for (const at of feedersFirst(links).reverse()) {
    let most = 0;
    for (const other of links[at].followers) most = Math.max(most, rounds[other]);
    for (const other of links[at].clashes) {
      if (fixtures[other].category === fixtures[at].category) most = Math.max(most, rounds[other]);
    }
    rounds[at] = most + 1;
  }
  return rounds;
}

/** Gives noise of a chosen size that is the same for all with one name. */
function groupNoise(names: string[], noise: () => number): (size: number) => number[] {
  const groups = uniq(names);
  const groupOf = names.map((name) => groups.indexOf(name));
  return (size) => {
    const shifts = groups.map(() => noise() * size);
    return groupOf.map((group) => shifts[group]);
  };
}

const lowestFirst = (keys: number[]): number[] =>
  keys.map((_, at) => at).sort((a, b) => keys[a] - keys[b]);

const lastFirst = (slots: Slot[]): number[] => lowestFirst(slots.map(({ start }) => -start));

export function missesItsPin(
  { fixtures, links, venue }: Problem,
  slots: Slot[],
  at: number,
): boolean {
  const { pinned, hasStarted } = fixtures[at];
  if (!pinned || hasStarted) return false;
  const latest = pinned.start - venue.matchMinutes - venue.restMinutes;
  return links[at].feeders.some((feeder) => slots[feeder].start > latest);
}

interface Attempt {
  slots: Slot[];
  /** Pinned matches that a feeder ends too late for. */
  missedPins: number;
  lastStart: number;
  moved: number;
}

function judge(problem: Problem, slots: Slot[]): Attempt {
  const attempt = { slots, missedPins: 0, lastStart: 0, moved: 0 };
  problem.fixtures.forEach(({ pinned, announced }, at) => {
    const { court, start } = slots[at];
    if (!pinned) attempt.lastStart = Math.max(attempt.lastStart, start);
    else if (missesItsPin(problem, slots, at)) attempt.missedPins++;
    if (announced && (announced.start !== start || announced.court !== court)) attempt.moved++;
  });
  return attempt;
}

/** This order, but with the matches that lead to a pinned one first, so that it can stay put. */
function pinsFirst({ fixtures, links, venue }: Problem, order: number[]): number[] {
  const latest = fixtures.map(({ pinned }) => pinned?.start ?? Infinity);
  for (const at of feedersFirst(links).reverse()) {
    const deadline = latest[at] - venue.matchMinutes - venue.restMinutes;
    for (const feeder of links[at].feeders) latest[feeder] = Math.min(latest[feeder], deadline);
  }
  return order.slice().sort((a, b) => latest[a] - latest[b] || 0);
}

/** People have made their plans by now, so as few matches move as the hours allow. */
function leastChanged(problem: Problem): Slot[] {
  const { fixtures, venue } = problem;
  const fill = courtFiller(problem);
  const asTold = lowestFirst(fixtures.map(({ announced }) => announced?.start ?? Number.MAX_VALUE));
  const orders = [
    asTold,
    pinsFirst(problem, asTold),
    lowestFirst(roundsLeft(problem).map((left) => -left)),
  ];
  const attempts = [fill(asTold, true), ...orders.map((order) => fill(order))].map((slots) =>
    judge(problem, slots),
  );
  const latest = (venue.days?.at(-1)?.to ?? Infinity) - venue.matchMinutes;
  const overrun = ({ lastStart }: Attempt): number => Math.max(0, lastStart - latest);
  return sortBy(attempts, ['missedPins', overrun, 'moved', 'lastStart'])[0].slots;
}

/** The event played from its finals back to its first round, on courts that are always open. */
function reversed({ fixtures, links, venue }: Problem): Problem {
  return {
    fixtures: fixtures.map((fixture) => ({ ...fixture, pinned: undefined, announced: undefined })),
    links: links.map(({ feeders, followers, clashes }) => ({
      feeders: followers,
      followers: feeders,
      clashes,
    })),
    venue: { ...venue, days: [], closed: [] },
  };
}

/** Forward-backward improvement: packing a plan against its end, and then its start again, closes its gaps. */
function shortest(problem: Problem): Slot[] {
  const { fixtures, links, venue } = problem;
  const [fill, fillBackwards] = [courtFiller(problem), courtFiller(reversed(problem))];
  const byRound = roundsLeft(problem).map((left) => -left);
  const inDrawOrder = judge(problem, fill(pinsFirst(problem, [...fixtures.keys()])));
  let best = inDrawOrder;
  const isAsGood = (other: Attempt): boolean =>
    (other.missedPins - best.missedPins || other.lastStart - best.lastStart) <= 0;

  function attempt(keys: number[]): void {
    const other = judge(problem, fill(lastFirst(fillBackwards(lowestFirst(keys).reverse()))));
    if (isAsGood(other)) best = other;
  }

  attempt(fill(lowestFirst(byRound)).map(({ start }) => start));
  const workOfOne = sumBy(links, ({ clashes }) => clashes.length + venue.courts);
  const tries = Math.min(MOST_TRIES, 2 * fixtures.length, WORK_ALLOWED / workOfOne);
  const ifCourtsNeverIdle = (Math.ceil(fixtures.length / venue.courts) - 1) * venue.matchMinutes;
  const turnaround = venue.matchMinutes + venue.restMinutes;
  const noise = seededNoise();
  // Finals that may share a player can't run together, so whole categories and rounds shift as one.
  const shiftCategories = groupNoise(
    fixtures.map(({ category }) => category),
    noise,
  );
  const shiftRounds = groupNoise(
    fixtures.map(({ category }, at) => `${byRound[at]}/${category}`),
    noise,
  );
  for (let tried = 1; tried <= tries && best.lastStart > ifCourtsNeverIdle; tried++) {
    const isFresh = tried < tries / 4;
    const rounds = isFresh ? byRound : best.slots.map(({ start }) => start / turnaround);
    const [ofCategory, ofRound] = [shiftCategories(isFresh ? 8 : 3), shiftRounds(4)];
    const keys = rounds.map((round, at) => round + ofCategory[at] + ofRound[at] + noise() / 2);
    attempt(tried % 2 ? fill(lowestFirst(keys)).map(({ start }) => start) : keys);
  }
  // People expect round 1 first, so another order must gain something.
  return (isAsGood(inDrawOrder) ? inDrawOrder : best).slots;
}

export function searchOrders(problem: Problem, isAnnounced: boolean): Slot[] {
  return isAnnounced ? leastChanged(problem) : shortest(problem);
}
