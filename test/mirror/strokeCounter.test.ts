import { poseBetween } from '@core/mirror/pose/skeleton';
import { strokeCounter } from '@core/mirror/strokeCounter';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { courtSound } from '../support/mirror/courtSound';
import { IMPACT_MS, play, poseAt, SWING_MS } from '../support/mirror/madeUpPlayer';

const SAMPLE_RATE = 9000;
const SAMPLES_A_FRAME = SAMPLE_RATE / 30;
const DRILL = ['serve', 'forehand', 'backhand', 'forehand', 'backhand', 'forehand', 'backhand'];

const typesOf = (strokes) => strokes.map(({ type }) => type);
const impactOf = (swing) => swing * SWING_MS + IMPACT_MS;

/** `microphone` may change the sound that comes with each frame, or hold it back. */
function count(frames, hits, microphone = (samples, _t) => samples) {
  const strokes = [];
  const counter = strokeCounter('right', (stroke) => strokes.push(stroke));
  const sound = courtSound(SAMPLE_RATE, hits, frames.at(-1).t + 100);
  for (const [index, frame] of frames.entries()) {
    counter.see(frame);
    const samples = microphone(
      sound.slice(index * SAMPLES_A_FRAME, (index + 1) * SAMPLES_A_FRAME),
      frame.t,
    );
    if (samples) counter.hear({ t: frame.t + 1000 / 30, samples, sampleRate: SAMPLE_RATE });
  }
  counter.flush();
  return strokes;
}

/** The last swing is made only to this share of its size. */
function endingSlightly(swings, share) {
  return play(swings).map(({ t, joints }) => ({
    t,
    joints:
      t < (swings.length - 1) * SWING_MS ? joints : poseBetween(poseAt(['rest'], 0), joints, share),
  }));
}

test('sound alone never counts', () => {
  const frames = play(['rest', 'rest']);
  const nextCourt = range(0, 6000, 300);
  expect(count(frames, nextCourt)).toEqual([]);
  expect(
    count(
      frames.map(({ t }) => ({ t, joints: [] })),
      nextCourt,
    ),
  ).toEqual([]);
});

test('the nearest impact sets a stroke’s time', () => {
  for (const hit of [IMPACT_MS - 40, IMPACT_MS + 40]) {
    const [{ t }] = count(play(['forehand']), [900, hit, 2300]);
    expect(Math.abs(t - hit)).toBeLessThan(10);
  }
});

test('a swing just too slight to count alone counts if it is heard, or if the ball is due back', () => {
  let [tooSlight, enough] = [0, 1];
  while (enough - tooSlight > 0.005) {
    const share = (tooSlight + enough) / 2;
    if (count(endingSlightly(['rest', 'forehand'], share), []).length > 0) enough = share;
    else tooSlight = share;
  }
  const after = (...swings) => endingSlightly([...swings, 'forehand'], tooSlight - 0.005);
  expect(count(after('rest'), [impactOf(1)])).toHaveLength(1);
  expect(count(after('backhand'), [])).toHaveLength(2);
  expect(count(after('backhand', 'rest'), [])).toHaveLength(1);
});

describe('a silent swing', () => {
  const withSilent = (swings, silent) =>
    typesOf(
      count(
        play(swings),
        range(swings.length)
          .filter((swing) => !silent.includes(swing))
          .map(impactOf),
      ),
    );

  test.each([[[3]], [[3, 4]], [[6]]])('is practice once hits are being heard: %j', (silent) => {
    expect(withSilent(DRILL, silent)).toEqual(DRILL.filter((_, swing) => !silent.includes(swing)));
  });

  test('counts before three hits have been heard, and when only some are', () => {
    expect(withSilent(DRILL, [2])).toEqual(DRILL);
    expect(withSilent(DRILL, [1, 3, 5])).toEqual(DRILL);
  });

  test('counts after all when it is the first of three', () => {
    expect(withSilent(DRILL, [3, 4, 5, 6])).toEqual(DRILL);
  });

  test('counts if it is a volley, which may be too soft to hear', () => {
    const swings = DRILL.with(4, 'volley');
    expect(withSilent(swings, [4])).toEqual(swings);
  });
});

describe.each([
  ['off', () => undefined],
  ['dead', (samples) => samples.fill(0)],
  ['covered', (samples) => samples.map((sample) => sample / 1000)],
  ['drowned by noise', (samples) => samples.map((sample, index) => sample + (index % 2) / 2)],
])('a microphone that is %s', (_, spoil) => {
  test.each([0, 3, 6])('from swing %i on loses no stroke', (first) => {
    const microphone = (samples, t) => (t < first * SWING_MS ? samples : spoil(samples));
    const hits = range(DRILL.length).map(impactOf);
    expect(typesOf(count(play(DRILL), hits, microphone))).toEqual(DRILL);
  });
});
