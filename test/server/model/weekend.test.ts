/** An order of play through a weekend of random changes. `MODEL_SEEDS=50` tries that many seeds. */
import { Refusal } from '@core/api/errors';
import { isUnplayed, playersIn } from '@core/tournament';
import { differenceBy, intersection, range, uniq } from 'es-toolkit';
import { expect, test } from 'vitest';
import { serverAt } from '../club/stoppedClock';
import {
  DAYS,
  openWeekend,
  ORDER_ACTIONS,
  OTHER_ACTIONS,
  type Weekend,
  type WeekendState,
} from './weekend';
import { openWorld } from './world';

const SEEDS = process.env.MODEL_SEEDS ? range(Number(process.env.MODEL_SEEDS)) : [1];
const STEPS = 60;
const ACTIONS = { ...ORDER_ACTIONS, ...OTHER_ACTIONS };

const server = await serverAt(`${DAYS[0]}T08:30:00Z`);
const startOf = ({ startsAt }) => Date.parse(startsAt);
const peopleOf = ({ a, b }) => [a, b].flatMap(({ id, name }) => (id ? playersIn(name) : []));

const movedBetween = (before: WeekendState, after: WeekendState) =>
  after.fixtures.filter(
    ({ bookingVersion }, at) => bookingVersion !== before.fixtures[at].bookingVersion,
  );

function expectRulesHold({ fixtures, closed, clashing, unplaced }: WeekendState) {
  expect([...clashing, ...unplaced]).toEqual([]);
  const coming = fixtures.filter(
    (fixture) =>
      isUnplayed(fixture) &&
      !fixture.a.isBye &&
      !fixture.b.isBye &&
      startOf(fixture) > +server.clock.now(),
  );
  for (const [at, one] of coming.entries()) {
    expect(closed).not.toContainEqual({
      court: one.court,
      day: new Date(startOf(one)).toISOString().slice(0, 10),
    });
    for (const other of coming.slice(at + 1)) {
      const sharesPerson = intersection(peopleOf(one), peopleOf(other)).length > 0;
      const least = sharesPerson ? 90 : one.court === other.court ? 60 : 0;
      if (least)
        expect(Math.abs(startOf(one) - startOf(other))).toBeGreaterThanOrEqual(least * 60_000);
    }
  }
}

function expectOnlyMovedTold({ players }: Weekend, before: WeekendState, after: WeekendState) {
  const names = uniq(movedBetween(before, after).flatMap(peopleOf));
  const told = differenceBy(after.notices, before.notices, ({ id }) => id);
  expect(told.map(({ userId }) => userId).sort()).toEqual(
    players
      .filter(({ name }) => names.includes(name))
      .map(({ id }) => id)
      .sort(),
  );
}

function expectStartedStay(before: WeekendState, after: WeekendState) {
  const started = before.fixtures.filter(
    (fixture) => fixture.state !== 'waiting' && startOf(fixture) <= +server.clock.now(),
  );
  expect(after.fixtures).toEqual(expect.arrayContaining(started));
}

test.each(SEEDS)('the order of play keeps its rules, with seed %i', async (seed) => {
  const weekend = await openWeekend(await openWorld(server, seed));
  let before = await weekend.read();
  let changes = 0;
  for (const name of range(STEPS).map(() => weekend.chance.choice(Object.keys(ACTIONS))!)) {
    await ACTIONS[name](weekend, before).catch((error) => {
      if (!(error instanceof Refusal) || error.isPassing) throw error;
    });
    const after = await weekend.read();
    if (after.version === before.version) {
      expect(movedBetween(before, after), name).toEqual([]);
    } else {
      expectRulesHold(after);
      expectOnlyMovedTold(weekend, before, after);
      expectStartedStay(before, after);
      changes += Number(movedBetween(before, after).length > 0);
    }
    before = after;
  }
  expect(changes).toBeGreaterThan(STEPS / 12);
});
