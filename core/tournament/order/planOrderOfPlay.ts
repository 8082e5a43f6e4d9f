import type { Problem } from './fillCourts';
import { linkFixtures } from './linkFixtures';
import { missesItsPin, searchOrders } from './searchOrders';
import type { FixtureToPlace, PlacedFixture, Slot, Venue } from './types';

/** It is then played as soon after its pin as it can be. */
const unpin = ({ pinned, ...fixture }: FixtureToPlace): FixtureToPlace => ({
  ...fixture,
  announced: pinned,
});

/** Drops each pin that is on a closed court, or clashes with a started match or an earlier pin. */
function withPossiblePins({ fixtures, links, venue }: Problem): FixtureToPlace[] {
  const { matchMinutes, restMinutes, closed = [] } = venue;
  const kept = new Map<number, Slot>();
  const wanted: [number, Slot][] = [];
  fixtures.forEach(({ pinned, hasStarted }, at) => {
    if (pinned && hasStarted) kept.set(at, pinned);
    else if (pinned) wanted.push([at, pinned]);
  });
  for (const [at, pin] of wanted.sort(([, a], [, b]) => a.start - b.start)) {
    const { court, start } = pin;
    const isWithin = (minutes: number, other?: Slot): boolean =>
      other !== undefined && Math.abs(other.start - start) < minutes;
    const isCourtTaken =
      court >= 0 &&
      [...kept.values()].some((other) => other.court === court && isWithin(matchMinutes, other));
    const isClosed = closed.some(
      (period) => period.court === court && period.from < start + matchMinutes && start < period.to,
    );
    const isPlayerBusy = links[at].clashes.some((other) =>
      isWithin(matchMinutes + restMinutes, kept.get(other)),
    );
    if (!isCourtTaken && !isClosed && !isPlayerBusy) kept.set(at, pin);
  }
  return fixtures.map((fixture, at) =>
    fixture.pinned && !kept.has(at) ? unpin(fixture) : fixture,
  );
}

/**
 * A court and a start for every fixture, in the order given. No court holds two matches, a match
 * follows those that feed it, and everyone has their rest between matches, whoever wins.
 */
export function planOrderOfPlay(fixtures: FixtureToPlace[], venue: Venue): PlacedFixture[] {
  const { courts, matchMinutes, restMinutes } = venue;
  const hasLengths = matchMinutes > 0 && restMinutes >= 0 && matchMinutes + restMinutes < Infinity;
  if (!Number.isInteger(courts) || courts < 1 || !hasLengths) {
    throw new RangeError('A venue needs a court, a match length above 0 and a rest of 0 or more.');
  }
  const problem = { fixtures, links: linkFixtures(fixtures), venue };
  problem.fixtures = withPossiblePins(problem);
  for (;;) {
    const slots = searchOrders(
      problem,
      fixtures.some(({ announced }) => announced),
    );
    const missed = fixtures.map((_, at) => missesItsPin(problem, slots, at));
    if (!missed.includes(true)) return fixtures.map(({ id }, at) => ({ id, ...slots[at] }));
    problem.fixtures = problem.fixtures.map((fixture, at) =>
      missed[at] ? unpin(fixture) : fixture,
    );
  }
}
