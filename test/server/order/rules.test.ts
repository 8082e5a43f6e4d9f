import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import {
  findBreaches,
  findShortfall,
  fixtureKey,
  freeStarts,
  planOrderOfPlay,
} from '@core/tournament/order';
import { recordResult, settleDraw } from '@core/tournament';
import { brokenRules, madeUpWeekend } from '../../support/weekends';

const match = (id: string, players: string, more = {}) => ({
  id,
  category: 'open',
  players: [...players],
  after: [],
  ...more,
});
const VENUE = { courts: 2, matchMinutes: 60, restMinutes: 30 };
const startsOf = (fixtures, venue = VENUE) =>
  planOrderOfPlay(fixtures, venue).map(({ start }) => start);

test('whoever wins, nobody plays without rest and no court holds two matches', () => {
  for (const seed of range(18)) {
    const { chance, draws, fixtures, venue } = madeUpWeekend(seed, seed % 3 === 0);
    const plan = planOrderOfPlay(seed % 2 ? fixtures : chance.shuffle(fixtures), venue);
    expect(brokenRules(fixtures, venue, plan)).toEqual([]);
    expect(plan.every(({ court }) => court >= 0 && court < venue.courts)).toBe(true);

    const played = draws.flatMap((unplayed, category) => {
      let draw = unplayed;
      return draw.fixtures.flatMap((_, no) => {
        const { state, a, b } = settleDraw(draw).outcomes[no];
        if (state !== 'ready') return [];
        const winner = chance.choice(['a', 'b']);
        const sets = [{ a: 3, b: 3, [winner]: 6 }];
        draw = recordResult(draw, no, { sets, ending: 'completed', winner }).draw;
        return match(fixtureKey(String(category), no), '', { players: `${a}+${b}`.split('+') });
      });
    });
    expect(played).toHaveLength(plan.length);
    expect(brokenRules(played, venue, plan)).toEqual([]);
  }
});

test('the rules hold within hours, around closed courts and whatever is pinned', () => {
  const days = range(12).map((day) => ({ from: day * 1440, to: day * 1440 + 600 }));
  for (const seed of range(100, 115)) {
    const { chance, fixtures, venue: open } = madeUpWeekend(seed);
    const closure = { court: 0, from: chance.int(0, 300), to: 1440 };
    const venue = { ...open, days, closed: [closure] };
    for (const fixture of chance.shuffle(fixtures).slice(0, 4)) {
      fixture.pinned = { court: chance.int(0, 2), start: chance.int(0, 8) * 60 };
    }
    const plan = planOrderOfPlay(fixtures, venue);
    expect(brokenRules(fixtures, venue, plan)).toEqual([]);
    const misplaced = plan.filter(({ court, start }) => {
      const end = start + venue.matchMinutes;
      const isClosed = court === 0 && end > closure.from && start < closure.to;
      return isClosed || !days.some(({ from, to }) => from <= start && end <= to);
    });
    expect(misplaced).toEqual([]);
  }
});

test('planning again moves nothing without a cause, and nothing earlier', () => {
  for (const seed of range(200, 212)) {
    const { fixtures, venue } = madeUpWeekend(seed);
    const plan = planOrderOfPlay(fixtures, venue);
    const told = fixtures.map((fixture, at) => ({ ...fixture, announced: plan[at] }));
    expect(planOrderOfPlay(told, venue)).toEqual(plan);
    const closed = planOrderOfPlay(told, { ...venue, closed: [{ court: 0, from: 100, to: 400 }] });
    expect(brokenRules(fixtures, venue, closed)).toEqual([]);
    expect(closed.filter(({ start }, at) => start < plan[at].start)).toEqual([]);
  }
});

test('semi-finals run together, but not finals of two categories that may share a player', () => {
  const first = match('first', 'ab');
  const later = (id, more = {}) => match(id, 'abcd', { after: ['first'], ...more });
  expect(startsOf([first, later('x'), later('y')])).toEqual([0, 90, 90]);
  expect(new Set(startsOf([first, later('x'), later('y', { category: 'mixed' })]))).toEqual(
    new Set([0, 90, 180]),
  );
});

test('a group’s rounds keep their order when no other order ends sooner', () => {
  const group = ['AD', 'BC', 'AC', 'BD', 'AB', 'CD'].map((players) => match(players, players));
  expect(startsOf(group)).toEqual([0, 0, 90, 90, 180, 180]);
});

test('a pinned match stays put, and its feeder goes first to let it', () => {
  const pinned = { court: 0, start: 90 };
  const chain = ['1', '2', '3'].map((id) => match(id, 'xy'));
  const fixtures = [
    ...chain,
    match('semi', 'ab'),
    match('final', 'abc', { after: ['semi'], pinned }),
  ];
  expect(startsOf(fixtures, { ...VENUE, courts: 1 }).slice(3)).toEqual([0, 90]);
});

test('a plan that doesn’t fit says by how much, and what would fit', async () => {
  const fixtures = ['ab', 'cd', 'ef', 'gh', 'ij'].map((players) => match(players, players));
  const venue = { ...VENUE, days: [{ from: 0, to: 150 }] };
  expect(await findShortfall(fixtures, venue, planOrderOfPlay(fixtures, venue))).toEqual({
    minutesOver: 30,
    matchesOver: 1,
    courts: 3,
    matchMinutes: 50,
    restMinutes: null,
  });
});

test('bookings that break a rule are found', () => {
  const fixtures = [match('1', 'ab'), match('2', 'ac'), match('3', 'de'), match('4', 'fg')];
  const breaches = (...slots) =>
    findBreaches(
      fixtures,
      VENUE,
      slots.map(([court, start]) => ({ court, start })),
    );
  expect(breaches([0, 0], [0, 90], [1, 0], [1, 60])).toEqual([]);
  expect(breaches([0, 0], [0, 60], [1, 0], [1, 60])).toEqual(['1', '2']);
  expect(breaches([0, 0], [0, 90], [1, 0], [1, 59])).toEqual(['3', '4']);
});

test('a free slot is long enough for a match', () => {
  const taken = [
    { from: 200, to: 260 },
    { from: 30, to: 90 },
  ];
  expect(freeStarts({ from: 0, to: 400 }, taken, 60)).toEqual([90, 260, 320]);
});

test('an impossible venue or draw is refused', () => {
  expect(planOrderOfPlay([], VENUE)).toEqual([]);
  expect(() => planOrderOfPlay([], { ...VENUE, courts: 0 })).toThrow('needs a court');
  expect(() => startsOf([match('1', 'ab', { after: ['1'] })])).toThrow('feeds itself');
});
