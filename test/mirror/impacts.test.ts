import { impactListener } from '@core/mirror/sound/impacts';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { courtSound } from '../support/mirror/courtSound';

function hear(samples, sampleRate, chunkSize, delayOf = () => 0) {
  const impacts = [];
  const listen = impactListener(({ t }) => impacts.push(t));
  for (const [chunk, start] of range(0, samples.length, chunkSize).entries()) {
    const part = samples.subarray(start, start + chunkSize);
    listen({
      t: (1000 * (start + part.length)) / sampleRate + delayOf(chunk),
      samples: part,
      sampleRate,
    });
  }
  return impacts;
}

test('hits are timed to 10 ms, however the sound is cut up and held up', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(16_000, 44_100, 48_000),
      fc.integer({ min: 100, max: 4800 }),
      fc.nat(100),
      (rate, chunkSize, delay) => {
        const hits = [800, 2100];
        const impacts = hear(
          courtSound(rate, hits),
          rate,
          chunkSize,
          (chunk) => (chunk % 3) * delay,
        );
        expect(impacts.map((t, index) => Math.abs(t - hits[index]) < 10)).toEqual([true, true]);
      },
    ),
    { seed: 9, numRuns: 15 },
  );
});

test('wind is no hit, and an echo is not a second one', () => {
  expect(hear(courtSound(16_000, []), 16_000, 1600)).toEqual([]);
  expect(hear(courtSound(16_000, [800, 890]), 16_000, 1600)).toHaveLength(1);
});
