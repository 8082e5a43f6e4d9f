import { range } from 'es-toolkit';
import { Random } from 'random';
import { expect, test } from 'vitest';
import { distance } from '../geometry';
import { ballTracker } from './ballTracker';

/** A dark picture of 960 by 540 with bright squares, which the tracker reads at half size. */
function pictureOf(t, squares) {
  async function read(_, { width, height }) {
    const bytes = new Uint8Array(width * height * 4).fill(60);
    for (const { x, y, side = 4 } of squares) {
      for (const row of range(side / 2)) {
        const start = ((Math.round(y / 2) + row) * width + Math.round(x / 2)) * 4;
        bytes.fill(220, start, start + side * 2);
      }
    }
    return { width, height, bytes, order: 'BGRA' };
  }
  return { t, width: 960, height: 540, read };
}

async function trailsOf(squaresAt, frameMs = 33) {
  const follow = ballTracker();
  const trails = [];
  for (const t of range(0, 991, frameMs)) trails.push(await follow(pictureOf(t, squaresAt(t))));
  return trails;
}

const ballAt = (t) => ({ x: 100 + 0.5 * t, y: 300 - 0.6 * t + 0.0005 * t * t });
const playerAt = (t) => ({ x: 600 + 0.2 * t, y: 380, side: 120 });
const chance = new Random(4);
const flicker = () => range(4).map(() => ({ x: chance.int(0, 940), y: chance.int(0, 520) }));

test.each([33, 66])(
  'the trail follows the ball past a player and flicker, at %i ms a frame',
  async (frameMs) => {
    const trail = (await trailsOf((t) => [ballAt(t), playerAt(t), ...flicker()], frameMs)).at(-1);
    expect(trail.length).toBeGreaterThan(6);
    expect(distance(trail.at(-1), ballAt(990))).toBeLessThan(6);
  },
);

test('a player and flicker leave no trail', async () => {
  expect((await trailsOf((t) => [playerAt(t), ...flicker()])).flat()).toEqual([]);
});

test('the trail goes once the ball has', async () => {
  const trails = await trailsOf((t) => (t < 500 ? [ballAt(t)] : []));
  expect([trails[14].length > 0, trails.at(-1).length > 0]).toEqual([true, false]);
});
