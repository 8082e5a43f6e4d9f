/** Players, an organiser and an operator act at random. `MODEL_SEEDS=50` tries that many seeds. */
import { TRANSITIONS } from '@core/matches';
import * as news from '@server/matches/news';
import { addMinutes } from 'date-fns/addMinutes';
import { difference, isEqual, range } from 'es-toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';
import { serverAt } from '../club/stoppedClock';
import { ACTIONS, type Action } from './actions';
import { DRAW_ACTIONS } from './draws';
import { INVARIANTS } from './invariants';
import { SCRIPT } from './script';
import { openWorld, type World } from './world';

const SEEDS = process.env.MODEL_SEEDS ? range(Number(process.env.MODEL_SEEDS)) : [1, 2];
const STEPS = 80;

const server = await serverAt('2027-03-01T10:00:00Z');
const byWeight = Object.entries(ACTIONS).flatMap(([name, { weight }]) =>
  range(weight).map(() => name),
);

/** Checks every invariant after each action. Resolves to how many of them changed a match. */
async function runChecked(world: World, actions: [string, Action][]) {
  let before = await world.readTables();
  let changes = 0;
  const done: string[] = [];
  for (const [name, action] of actions) {
    server.clock.set(addMinutes(server.clock.now(), 1));
    await action.run(world, before);
    done.push(name);
    const after = await world.readTables();
    for (const [rule, check] of Object.entries(INVARIANTS)) {
      try {
        await check(world, { action, before, after });
      } catch (error) {
        error.message = `“${rule}” broke after ${done.join(', ')}: ${error.message}`;
        throw error;
      }
    }
    changes += Number(!isEqual(before.matches, after.matches));
    before = after;
  }
  return changes;
}

test.each(SEEDS)('every invariant holds after every action, with seed %i', async (seed) => {
  const world = await openWorld(server, seed);
  const names = ['playFixture', ...range(STEPS).map(() => world.chance.choice(byWeight)!)];
  const changes = await runChecked(
    world,
    names.map((name) => [name, ACTIONS[name]]),
  );
  expect(changes).toBeGreaterThan(STEPS / 8);
});

test('they hold through rounds of boxes and a consolation draw', async () => {
  const world = await openWorld(server, 3);
  const ofDraws = byWeight.filter((name) => name in DRAW_ACTIONS);
  const names = range(STEPS / 2).map(() => world.chance.choice(ofDraws)!);
  await runChecked(
    world,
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
  await runChecked(await openWorld(server, 1), SCRIPT);
  const made = told.mock.calls.map(([, name]) => name);
  expect(difference(Object.keys(TRANSITIONS), made)).toEqual([
    'claim',
    'claimAsItStands',
    'drop',
    'leave',
  ]);
});
