/** Players, an organiser and an operator act at random. `MODEL_SEEDS=50` tries that many seeds. */
import { addMinutes } from 'date-fns/addMinutes';
import { isEqual, range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { serverAt } from '../club/stoppedClock';
import { ACTIONS } from './actions';
import { INVARIANTS } from './invariants';
import { openWorld } from './world';

const SEEDS = process.env.MODEL_SEEDS ? range(Number(process.env.MODEL_SEEDS)) : [11, 22];
const STEPS = 80;

const server = await serverAt('2027-03-01T10:00:00Z');
const byWeight = Object.entries(ACTIONS).flatMap(([name, { weight }]) =>
  range(weight).map(() => name),
);

test.each(SEEDS)(
  'every invariant holds after every action, with seed %i',
  { timeout: 120_000 },
  async (seed) => {
    const world = await openWorld(server, seed);
    const names = ['playFixture', ...range(STEPS).map(() => world.chance.choice(byWeight)!)];
    let before = await world.readTables();
    let changes = 0;
    for (const [step, name] of names.entries()) {
      server.clock.set(addMinutes(server.clock.now(), 1));
      const action = ACTIONS[name];
      await action.run(world, before);
      const after = await world.readTables();
      for (const [rule, check] of Object.entries(INVARIANTS)) {
        try {
          await check(world, { action, before, after });
        } catch (error) {
          error.message = `“${rule}” broke after ${names.slice(0, step + 1).join(', ')}: ${error.message}`;
          throw error;
        }
      }
      changes += Number(!isEqual(before.matches, after.matches));
      before = after;
    }
    expect(changes).toBeGreaterThan(STEPS / 8);
  },
);
