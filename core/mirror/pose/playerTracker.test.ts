import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { distance } from '../geometry';
import { playerTracker } from './playerTracker';
import { MODEL_SIDE } from './readPose';

const RADIUS = 60;

/** Players are discs, red or with `blue` too, in a picture whose pixels come blue first. */
function pictureOf(t, players) {
  async function read(part, { width, height }) {
    expect(
      Math.min(part.x, part.y, 1280 - part.x - part.width, 720 - part.y - part.height),
    ).toBeGreaterThanOrEqual(0);
    const bytes = new Uint8Array(width * height * 4);
    for (let pixel = 0; pixel < width * height; pixel++) {
      const x = part.x + ((pixel % width) * part.width) / width;
      const y = part.y + (Math.floor(pixel / width) * part.height) / height;
      const player = players.find((disc) => distance(disc, { x, y }) < RADIUS);
      const { red = 255, blue = 0 } = player ?? { red: 0 };
      bytes.set([blue, red / 4, red], pixel * 4);
    }
    return { width, height, bytes, order: 'BGRA' };
  }
  return { t, width: 1280, height: 720, read };
}

/** Answers as the pose model does, with every joint at the middle of what is red. */
async function discModel({ pixels, channels }) {
  const red = range(MODEL_SIDE ** 2).filter((pixel) => pixels[pixel * 4 + channels[0]] > 0);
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

test('a player who comes back far away, in the shade, is found by their movement', async () => {
  const tracker = playerTracker(discModel);
  await lastSight(tracker, 0, 300, () => [{ x: 640, y: 470 }]);
  await lastSight(tracker, 350, 1000, () => []);
  const meAt = (t) => ({ x: 0.6 * t - 530, y: 120, red: 130 });
  expect(distance(await lastSight(tracker, 1050, 1300, (t) => [meAt(t)]), meAt(1300))).toBeLessThan(
    RADIUS,
  );
});

test('a partner who takes the player’s place is followed only once the player is long gone', async () => {
  const tracker = playerTracker(discModel);
  const partner = { x: 640, y: 470, blue: 255 };
  await lastSight(tracker, 0, 300, () => [{ x: 640, y: 470 }]);
  await lastSight(tracker, 350, 350, () => []);
  expect(await lastSight(tracker, 400, 1500, () => [partner])).toBeUndefined();

  const meAt = (t) => ({ x: 0.6 * t - 830, y: 150 });
  const seen = await lastSight(tracker, 1550, 2000, (t) => [partner, meAt(t)]);
  expect(distance(seen, meAt(2000))).toBeLessThan(RADIUS);
  expect(distance(await lastSight(tracker, 12_050, 12_300, () => [partner]), partner)).toBeLessThan(
    4,
  );
});
