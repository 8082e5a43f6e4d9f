import fc from 'fast-check';
import { expect, test } from 'vitest';
import { inOrder } from './inOrder';

const card = (sequence, phase = 'live') => ({ sequence, phase });

test('however cards arrive and however slow the system is, the count only rises and the summary is last', async () => {
  await fc.assert(
    fc.asyncProperty(fc.scheduler(), fc.integer({ min: 1, max: 20 }), async (scheduler, last) => {
      const drawn = [];
      const show = inOrder(async (next) => {
        await scheduler.schedule(Promise.resolve());
        drawn.push(next);
      }, expect.unreachable);
      const cards = Array.from({ length: last + 1 }, (_, n) =>
        card(n, n === last ? 'ended' : 'live'),
      );
      await scheduler.waitFor(
        Promise.all(cards.map((next) => scheduler.schedule(Promise.resolve(next)).then(show))),
      );

      const counts = drawn.map(({ sequence }) => sequence);
      expect(counts).toEqual(counts.toSorted((a, b) => a - b));
      expect(drawn.at(-1)).toEqual(card(last, 'ended'));
    }),
    { seed: 1 },
  );
});

test('a card that the system refuses does not hold up the next', async () => {
  const [drawn, failures] = [[], []];
  const show = inOrder(
    async ({ sequence }) =>
      sequence === 1 ? Promise.reject('refused') : void drawn.push(sequence),
    (error) => failures.push(error),
  );
  await show(card(1));
  await show(card(2));
  expect({ drawn, failures }).toEqual({ drawn: [2], failures: ['refused'] });
});
