import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeSlices, newestOf, sliceOf } from '.';

const bounds = fc.tuple(fc.nat(40), fc.nat(40)).map((ends) => ends.sort((a, b) => a - b));
/** A thread in which some numbers have no message. */
const thread = fc.subarray(range(1, 41));
const cut = (numbers, [after, upTo]) => ({
  after,
  upTo,
  items: numbers.filter((number) => number > after && number <= upTo).map((number) => ({ number })),
});

test('in whatever order parts arrive, what is cached is whole, in order and ends at the newest', () => {
  fc.assert(
    fc.property(thread, fc.array(bounds, { minLength: 1 }), (numbers, parts) => {
      const cached = parts.reduce(
        (sofar, part) => mergeSlices(sofar, cut(numbers, part)),
        undefined,
      );
      expect(cached).toEqual(cut(numbers, [cached.after, Math.max(...parts.flat())]));
    }),
    { seed: 5, numRuns: 1000 },
  );
});

test('the newest part is whole too', () => {
  fc.assert(
    fc.property(thread, bounds, fc.integer({ min: 1, max: 40 }), (numbers, part, count) => {
      const whole = cut(numbers, part);
      const newest = newestOf(whole, count);
      expect(newest).toEqual(cut(numbers, [newest.after, whole.upTo]));
      expect(newest.items).toHaveLength(Math.min(count, whole.items.length));
    }),
    { seed: 5, numRuns: 1000 },
  );
});

test('the next message and an older page both lengthen what is cached', () => {
  const cached = mergeSlices(cut([3, 4], [2, 4]), sliceOf({ number: 5 }));
  expect(mergeSlices(cached, cut([1, 2], [0, 2]))).toEqual(cut([1, 2, 3, 4, 5], [0, 5]));
});

test('a message that a fresh reading lacks has been removed', () => {
  expect(mergeSlices(cut([1, 2, 3], [0, 3]), cut([3], [1, 3]))).toEqual(cut([1, 3], [0, 3]));
});
