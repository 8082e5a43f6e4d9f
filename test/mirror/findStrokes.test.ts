import { findStrokes } from '@core/mirror';
import { mirrored, poseBetween } from '@core/mirror/pose/skeleton';
import { strokeCounter } from '@core/mirror/strokeCounter';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { IMPACT_MS, play, poseAt, SWING_MS } from '../support/mirror/madeUpPlayer';

const RALLY = ['serve', 'forehand', 'backhand', 'volley'];
const QUICK = { seed: 9, numRuns: 25 };
const typesOf = (strokes) => strokes.map(({ type }) => type);
const withJoints = (frames, change) =>
  frames.map(({ t, joints }) => ({ t, joints: change(joints) }));

function countHearing(frames, impacts) {
  const strokes = [];
  const counter = strokeCounter('right', (stroke) => strokes.push(stroke));
  impacts.forEach(counter.hearImpact);
  frames.forEach(counter.see);
  counter.flush();
  return strokes;
}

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

test('sound alone never counts', () => {
  expect(countHearing(play(['rest', 'rest']), range(0, 6000, 300))).toEqual([]);
  expect(countHearing([], [100])).toEqual([]);
});

test('the nearest impact sets a stroke’s time', () => {
  expect(countHearing(play(['forehand']), [900, IMPACT_MS + 12, 2300])).toEqual([
    { t: IMPACT_MS + 12, type: 'forehand' },
  ]);
});

test('an impact settles a swing too slight to count by sight, and never takes one away', () => {
  const gains = range(0, 100, 2).map((percent) => {
    const frames = withJoints(play(['forehand']), (joints) =>
      poseBetween(poseAt(['rest'], 0), joints, percent / 100),
    );
    return countHearing(frames, [IMPACT_MS]).length - countHearing(frames, []).length;
  });
  expect(new Set(gains)).toEqual(new Set([0, 1]));
});

test.each(range(RALLY.length))(
  'a microphone that is cut after %i impacts loses no stroke',
  (heard) => {
    const impacts = range(heard).map((index) => index * SWING_MS + IMPACT_MS);
    expect(typesOf(countHearing(play(RALLY), impacts))).toEqual(RALLY);
  },
);
