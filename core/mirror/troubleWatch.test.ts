import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { lastingTroubles } from './trouble';
import { troubleWatch } from './troubleWatch';

function camera() {
  const times = {};
  const watch = troubleWatch((trouble, ms) => (times[trouble] = (times[trouble] ?? 0) + ms));
  let now = 0;
  /** Gives the trouble at the end of each second. */
  const film = (seconds, rate, isSeen = true) =>
    range(seconds).map(() => {
      for (const frame of range(rate)) watch.note(now + ((frame + 1) * 1000) / rate, isSeen);
      return watch.troubleAt((now += 1000));
    });
  return { watch, film, times };
}

test.each([
  [30, true, null],
  [14, false, null],
  [7, false, 'slow'],
])(
  'at %i frames a second, there is time for the ball: %s; the trouble: %s',
  (rate, ...expected) => {
    const { watch, film } = camera();
    const trouble = film(5, rate).at(-1);
    expect([watch.hasTimeToSpare(), trouble]).toEqual(expected);
  },
);

test('the ball’s trail stays off at the rate that dropping it won, and returns at a full one', () => {
  const { watch, film } = camera();
  const hasTimeAt = (rate) => film(5, rate) && watch.hasTimeToSpare();
  expect([15, 18, 30].map(hasTimeAt)).toEqual([false, false, true]);
});

test('a camera that gives no more frames is slow, and then has no picture', () => {
  const { film } = camera();
  film(5, 30);
  expect(film(3, 0).at(-1)).toBe('slow');
  expect(film(3, 0).at(-1)).toBe('noPicture');
});

test('a camera that gives no first frame has no picture, until it gives one', () => {
  const { watch, film, times } = camera();
  watch.start(0);
  expect(film(10, 0).indexOf('noPicture')).toBe(5);
  expect(new Set(film(5, 30))).toEqual(new Set([null]));
  expect(times).toEqual({ noPicture: 5000 });
});

test('a moment out of sight is no trouble; a long one is, and is timed while it lasts', () => {
  const { film, times } = camera();
  expect(new Set([...film(2, 30), ...film(2, 30, false), ...film(2, 30)])).toEqual(new Set([null]));
  expect(film(25, 30, false).at(-1)).toBe('unseen');
  expect(times.unseen).toBe(20_000);
  expect(film(1, 30)).toEqual([null]);
  expect(times).toEqual({ unseen: 23_000 });
});

test('a pause ends a trouble, and is none itself', () => {
  const { watch, film, times } = camera();
  film(8, 5);
  watch.stop();
  expect(new Set([...film(60, 0), ...film(5, 30)])).toEqual(new Set([null]));
  expect(times).toEqual({ slow: 4000 });
});

test.each([
  ['00:20', { slow: 4000 }, []],
  ['10:00', { unseen: 20_000 }, []],
  ['01:00', { slow: 30_000, unseen: 6000 }, ['slow', 'unseen']],
  ['59:00', { slow: 120_000 }, ['slow']],
  ['59:00', undefined, []],
])('the summary of a session of %s with %o tells of %o', (length, troubleMs, told) => {
  const session = { startedAt: '2026-05-04T10:00:00Z', endedAt: `2026-05-04T10:${length}Z` };
  expect(lastingTroubles({ ...session, troubleMs }).map(([trouble]) => trouble)).toEqual(told);
});
