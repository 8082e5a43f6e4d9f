/** A weekly game's people act at random, over a change to summer time. */
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { serverAt } from '../club/stoppedClock';
import { GAME_ACTIONS } from './gameActions';
import { GAME_INVARIANTS, servedIn } from './gameInvariants';
import { openGameWorld } from './gameWorld';
import { namesByWeight, runChecked, SEEDS } from './runChecked';

const STEPS = 150;
/** So that every run starts with a waiting list that has moved. */
const OPENING = [...range(6).map(() => 'sayIn'), 'dropOut'];

const server = await serverAt('2027-03-20T10:00:00Z');
const byWeight = namesByWeight(GAME_ACTIONS);

test.each(SEEDS)('every invariant holds after every action, with seed %i @weekly', async (seed) => {
  const world = await openGameWorld(server, seed);
  const names = [...OPENING, ...range(STEPS).map(() => world.chance.choice(byWeight)!)];
  const steps = await runChecked(
    world,
    GAME_INVARIANTS,
    names.map((name) => [name, GAME_ACTIONS[name]]),
  );
  expect(steps.flatMap(servedIn)).not.toEqual([]);
});
