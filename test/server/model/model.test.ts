/** Players, an organiser and an operator act at random. */
import { TRANSITIONS } from '@core/matches';
import * as news from '@server/matches/news';
import { difference, isEqual, range } from 'es-toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';
import { serverAt } from '../club/stoppedClock';
import { ACTIONS } from './actions';
import { DRAW_ACTIONS } from './draws';
import { INVARIANTS } from './invariants';
import { namesByWeight, runChecked, SEEDS } from './runChecked';
import { SCRIPT } from './script';
import { openWorld } from './world';

const STEPS = 80;

const server = await serverAt('2027-03-01T10:00:00Z');
const byWeight = namesByWeight(ACTIONS);

test.each(SEEDS)('every invariant holds after every action, with seed %i', async (seed) => {
  const world = await openWorld(server, seed);
  const names = ['playFixture', ...range(STEPS).map(() => world.chance.choice(byWeight)!)];
  const steps = await runChecked(
    world,
    INVARIANTS,
    names.map((name) => [name, ACTIONS[name]]),
  );
  const changes = steps.filter(({ before, after }) => !isEqual(before.matches, after.matches));
  expect(changes.length).toBeGreaterThan(STEPS / 8);
});

test('they hold through rounds of boxes and a consolation draw', async () => {
  const world = await openWorld(server, 3);
  const ofDraws = byWeight.filter((name) => name in DRAW_ACTIONS);
  const names = range(STEPS / 2).map(() => world.chance.choice(ofDraws)!);
  await runChecked(
    world,
    INVARIANTS,
    names.map((name) => [name, ACTIONS[name]]),
  );
  expect((await world.boxes.view()).pastRounds.length).toBeGreaterThan(1);
  const { fixtures } = await world.cup.view();
  expect(
    fixtures.filter(({ stage, state }) => stage === 'consolation' && state !== 'waiting'),
  ).not.toEqual([]);
});

test('they hold through every transition that keeps the players and the event', async () => {
  // Every transition ends in its news.
  const told = vi.spyOn(news, 'tellOfChange');
  onTestFinished(() => told.mockRestore());
  await runChecked(await openWorld(server, 1), INVARIANTS, SCRIPT);
  const made = told.mock.calls.map(([, name]) => name);
  expect(difference(Object.keys(TRANSITIONS), made)).toEqual([
    'claim',
    'claimAsItStands',
    'drop',
    'leave',
  ]);
});
