import { findStrokes } from '@core/mirror';
import { mirrored, twinOf } from '@core/mirror/pose/skeleton';
import { strokeCounter } from '@core/mirror/strokeCounter';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { IMPACT_MS, play, SWING_MS } from '../support/mirror/madeUpPlayer';

const RALLY = ['serve', 'forehand', 'backhand', 'volley'];
const QUICK = { seed: 9, numRuns: 25 };
const typesOf = (strokes) => strokes.map(({ type }) => type);
const withJoints = (frames, change) =>
  frames.map(({ t, joints }) => ({ t, joints: change(joints) }));

test.each([10, 15, 30, 60])('each stroke is found once, on time, at %i frames a second', (rate) => {
  const strokes = findStrokes(play(RALLY, rate), 'right');
  expect(typesOf(strokes)).toEqual(RALLY);
  for (const { t } of strokes) expect(Math.abs((t % SWING_MS) - IMPACT_MS)).toBeLessThan(150);
});

test('a left-hander’s strokes are the mirror image', () => {
  expect(findStrokes(withJoints(play(RALLY), mirrored), 'left')).toEqual(
    findStrokes(play(RALLY), 'right'),
  );
});

test('the player’s size and place in the picture change nothing', () => {
  const anyPlace = fc.integer({ min: -2000, max: 2000 });
  fc.assert(
    fc.property(
      fc.double({ min: 0.001, max: 50, noNaN: true }),
      anyPlace,
      anyPlace,
      (scale, left, top) => {
        const moved = withJoints(play(RALLY), (joints) =>
          joints.map(({ x, y }) => ({ x: left + x * scale, y: top + y * scale })),
        );
        expect(typesOf(findStrokes(moved, 'right'))).toEqual(RALLY);
      },
    ),
    QUICK,
  );
});

test('frames that are empty, broken, repeated or late are passed over', () => {
  const frames = play(RALLY);
  const spoilers = [
    ({ t }) => ({ t, joints: [] }),
    ({ t, joints }) => ({ t, joints: joints.with(5, { x: NaN, y: 0 }) }),
    ({ t, joints }) => ({ t, joints: joints.map(() => ({ x: 0, y: 0 })) }),
    ({ t, joints }) => ({ t: Math.max(0, t - 400), joints }),
    ({ joints }) => ({ t: NaN, joints }),
  ];
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.nat(frames.length - 1), fc.constantFrom(...spoilers)), {
        minLength: 40,
        maxLength: 60,
      }),
      (faults) => {
        const spoilt = faults.reduce((all, [at, spoil]) => all.with(at, spoil(frames[at])), frames);
        expect(typesOf(findStrokes(spoilt, 'right'))).toEqual(RALLY);
      },
    ),
    QUICK,
  );
});

test('a stroke is given out while the stream runs, also when the player then leaves the picture', () => {
  const strokes = [];
  const counter = strokeCounter('right', (stroke) => strokes.push(stroke));
  for (const { t, joints } of play(['forehand', 'rest']))
    counter.see({ t, joints: t < IMPACT_MS + 300 ? joints : [] });
  expect(typesOf(strokes)).toEqual(['forehand']);
});

test('a low push with no backswing counts, on either side', () => {
  expect(findStrokes(play(['lowForehand', 'rest', 'lowBackhand']), 'right')).toHaveLength(2);
});

test.each(['wave', 'stretch', 'pickUp'])('%s is no stroke, with either hand', (movement) => {
  for (const hand of ['left', 'right'])
    expect(findStrokes(play([movement, movement]), hand)).toEqual([]);
});

test('a player taken for a while to face the camera plays the same strokes', () => {
  const frames = play(RALLY).map(({ t, joints }) => ({
    t,
    joints:
      Math.abs((t % SWING_MS) - IMPACT_MS - 200) < 250
        ? joints.map((_, joint) => joints[twinOf(joint)])
        : joints,
  }));
  expect(typesOf(findStrokes(frames, 'right'))).toEqual(RALLY);
});
