import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { distance } from '../geometry';
import { playerTracker } from './playerTracker';
import { MODEL_SIDE } from './readPose';

const RADIUS = 60;

/** Players are red discs, in a picture whose pixels come blue first. */
function pictureOf(t, players) {
  async function read(part, { width, height }) {
    expect(
      Math.min(part.x, part.y, 1280 - part.x - part.width, 720 - part.y - part.height),
    ).toBeGreaterThanOrEqual(0);
    const bytes = new Uint8Array(width * height * 4);
    for (let pixel = 0; pixel < width * height; pixel++) {
      const x = part.x + ((pixel % width) * part.width) / width;
      const y = part.y + (Math.floor(pixel / width) * part.height) / height;
      if (players.some((player) => distance(player, { x, y }) < RADIUS)) bytes[pixel * 4 + 2] = 255;
    }
    return { width, height, bytes, order: 'BGRA' };
  }
  return { t, width: 1280, height: 720, read };
}

/** Answers as the pose model does, with every joint at the middle of what is red. */
async function discModel(input) {
  const red = range(MODEL_SIDE ** 2).filter((pixel) => input[pixel * 3] === 1);
  const x = red.reduce((sum, pixel) => sum + (pixel % MODEL_SIDE), 0) / red.length;
  const y = red.reduce((sum, pixel) => sum + Math.floor(pixel / MODEL_SIDE), 0) / red.length;
  const landmarks = range(39).flatMap((index) => [
    x,
    index === 34 ? y - Math.sqrt(red.length / Math.PI) : y,
    0,
    0,
    0,
  ]);
  return [landmarks, [red.length > 500 ? 1 : 0]];
}

async function lastSight(tracker, from, to, playersAt) {
  let joints;
  for (const t of range(from, to + 1, 50))
    joints = await tracker.follow(pictureOf(t, playersAt(t)));
  return joints?.[0];
}

test('the crop follows a player into a corner, past someone else', async () => {
  const playersAt = (t) => [
    { x: 640 + 0.285 * t, y: 470 + 0.09 * t },
    { x: 900, y: 200 },
  ];
  const seen = await lastSight(playerTracker(discModel), 0, 2000, playersAt);
  expect(distance(seen, playersAt(2000)[0])).toBeLessThan(4);
});

test('a tap moves to another player, who is found again after leaving', async () => {
  const tracker = playerTracker(discModel);
  const [partner, me] = [
    { x: 640, y: 470 },
    { x: 150, y: 200 },
  ];
  expect(distance(await lastSight(tracker, 0, 300, () => [partner, me]), partner)).toBeLessThan(4);
  tracker.aimAt({ x: 0.1, y: 0.3 });
  expect(distance(await lastSight(tracker, 350, 700, () => [partner, me]), me)).toBeLessThan(4);
  expect(await lastSight(tracker, 750, 2000, () => [])).toBeUndefined();
  expect(distance(await lastSight(tracker, 2050, 2600, () => [me]), me)).toBeLessThan(4);
});

test('an onlooker who was found first is let go for the player', async () => {
  const tracker = playerTracker(discModel);
  const [onlooker, me] = [
    { x: 400, y: 470 },
    { x: 660, y: 470 },
  ];
  expect(distance(await lastSight(tracker, 0, 1000, () => [onlooker]), onlooker)).toBeLessThan(4);
  expect(distance(await lastSight(tracker, 15_000, 17_000, () => [onlooker, me]), me)).toBeLessThan(
    4,
  );
});
