import { expect, test } from 'vitest';
import { openPipeline } from './pipeline';

const emptyCourt = (t) => ({
  t,
  width: 160,
  height: 90,
  read: async (_, size) => ({
    ...size,
    order: 'RGBA',
    bytes: new Uint8Array(size.width * size.height * 4),
  }),
});
const seesNobody = async () => [new Float32Array(195), Float32Array.of(0)];

test('a frame that is still being read at a pause raises no warning after it', async () => {
  const pipeline = openPipeline(seesNobody, 'right', () => {});
  const reading = pipeline.see(emptyCourt(0));
  pipeline.flush();
  await reading;

  expect(pipeline.troubleAt(60_000)).toBeNull();
  await pipeline.see(emptyCourt(60_500));
  expect(pipeline.troubleAt(61_000)).toBeNull();
  expect(pipeline.troubleAt(64_000)).toBe('slow');
});
