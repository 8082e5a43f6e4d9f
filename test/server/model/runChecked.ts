/** What the model tests share. `MODEL_SEEDS=50` tries that many seeds. */
import { Refusal } from '@core/api/errors';
import { addMinutes } from 'date-fns/addMinutes';
import { range } from 'es-toolkit';
import type { Random } from 'random';

export const SEEDS = process.env.MODEL_SEEDS ? range(Number(process.env.MODEL_SEEDS)) : [1, 2];

export const namesByWeight = (actions: Record<string, { weight: number }>) =>
  Object.entries(actions).flatMap(([name, { weight }]) => range(weight).map(() => name));

/** Each request resolves to its reply or its refusal; a failure throws. */
export function sendingAtTimesTwice(chance: Random) {
  return async <Reply>(request: () => Promise<Reply>): Promise<Reply | Refusal> => {
    const attempt = () =>
      request().catch((error) => {
        if (error instanceof Refusal && !error.isPassing) return error;
        throw error;
      });
    const reply = await attempt();
    if (chance.float() < 0.25) await attempt();
    return reply;
  };
}

/** Checks every invariant after each action. Resolves to the tables before and after each. */
export async function runChecked(world, invariants: object, actions) {
  const { clock } = world.server;
  let before = await world.readTables();
  const steps = [];
  for (const [name, action] of actions) {
    clock.set(addMinutes(clock.now(), 1));
    await action.run(world, before);
    const step = { name, action, before, after: await world.readTables() };
    steps.push(step);
    for (const [rule, check] of Object.entries(invariants)) {
      try {
        await check(world, step);
      } catch (error) {
        const done = steps.map(({ name }) => name).join(', ');
        error.message = `“${rule}” broke after ${done}: ${error.message}`;
        throw error;
      }
    }
    before = step.after;
  }
  return steps;
}
