import { difference, range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addRound,
  describeDraw,
  entrantsInRound,
  makeDraw,
  proposeDeadline,
  proposeNextRound,
  removeLastRound,
  settleDraw,
  USUAL_RULES,
  usualRulesOf,
  viewDraw,
  withdrawEntrant,
} from '..';
import { readScore } from '../../scoring';

const RULES = { ...USUAL_RULES, ...usualRulesOf('boxes') };
const [A_WINS, B_WINS] = ['6-3 6-4', '3-6 4-6'].map((text) => readScore(text).score);
const drawOf = (count, rules = {}) =>
  makeDraw(range(1, count + 1).map(String), { ...RULES, ...rules });
const viewOf = (draw) => viewDraw({ ...draw, bookings: [], roundDays: [] }, String);
const idsIn = (groups) => groups.map(({ rows }) => rows.map(({ id }) => id));
const boxesOf = (draw) => idsIn(viewOf(draw).groups);
const boxOf = (boxes, id) => boxes.findIndex((ids) => ids.includes(id));
const nextRound = (draw, playing = entrantsInRound(draw)) =>
  addRound(draw, proposeNextRound(draw, playing), '2027-01-30');

/** `aWins` gives undefined for a match that isn't played. */
function play(draw, aWins) {
  const results = settleDraw(draw).outcomes.map(({ state, a, b }, no) => {
    const hasWon = state === 'ready' ? aWins(no, a, b) : undefined;
    return hasWon === undefined ? draw.results[no] : { a, b, score: hasWon ? A_WINS : B_WINS };
  });
  return { ...draw, results };
}
const bySeed = (draw) => play(draw, (_, a, b) => +a < +b);

const leagues = {
  count: fc.integer({ min: 2, max: 30 }),
  groupSize: fc.integer({ min: 3, max: 8 }),
  promoted: fc.integer({ min: 1, max: 4 }),
};
const coins = (...faces) => fc.array(fc.constantFrom(...faces), { minLength: 37, maxLength: 37 });

test('seeds 1 to 5 are Box 1, and two go each way', () => {
  const draw = drawOf(14);
  expect(draw.groups.map(String)).toEqual(['1,2,3,4,5', '6,7,8,9,10', '11,12,13,14']);
  expect(describeDraw(14, RULES)).toEqual([
    '2 boxes of 5 and 1 box of 4, by strength: 26 matches a round.',
  ]);
  const second = nextRound(bySeed(draw));
  expect(boxesOf(second).map(String)).toEqual(['1,2,3,6,7', '4,5,8,11,12', '9,10,13,14']);
  expect(viewOf(second).fixtures.at(-1).name).toBe('Box 3, round 2');
  expect(settleDraw(second)).toMatchObject({ leaders: ['1'], champions: [], isOver: false });
});

test('a leaver spares the better of those going down, and a newcomer starts last', () => {
  const draw = bySeed(drawOf(10));
  const second = nextRound(draw, ['new', ...difference(draw.entrants, ['2'])]);
  expect(boxesOf(second).map(String)).toEqual(['1,3,6,7,4', '5,8,9,10,new']);
});

test('a round of walkovers alone takes the title from nobody', () => {
  const first = bySeed(drawOf(10));
  const second = nextRound(first, first.entrants.slice(1));
  expect(settleDraw(withdrawEntrant(second, '3').draw).leaders).toEqual(['1']);
  expect(settleDraw(bySeed(second)).leaders).toEqual(['2']);
});

test('nobody goes up without a win', () => {
  expect(boxesOf(nextRound(drawOf(12)))).toEqual(drawOf(12).groups);
});

test('when all stay, the top of each box changes places with the foot of the one above', () => {
  fc.assert(
    fc.property(fc.record(leagues), coins(true, false), ({ count, ...rules }, wins) => {
      const draw = play(drawOf(count, rules), (no) => wins[no % wins.length]);
      const [tables, next] = [boxesOf(draw), boxesOf(nextRound(draw))];
      const exchanged = (upper) =>
        Math.min(
          rules.promoted,
          ...[upper, upper + 1].map((box) => (tables[box]?.length ?? 0) >> 1),
        );
      const due = tables.map((ids, box) =>
        ids.map(
          (_, place) =>
            box - +(place < exchanged(box - 1)) + +(place >= ids.length - exchanged(box)),
        ),
      );
      expect(tables.map((ids) => ids.map((id) => boxOf(next, id)))).toEqual(due);
    }),
    { seed: 19, numRuns: 60 },
  );
});

test('with leavers and newcomers, boxes stay even, nobody is passed from their own, and the past stays', () => {
  const round = fc.record({
    wins: coins(true, false, true, false, undefined),
    stays: coins(true, true, true, true, false),
    newcomers: fc.nat(4),
  });
  fc.assert(
    fc.property(fc.record(leagues), fc.tuple(round, round), ({ count, ...rules }, rounds) => {
      let draw = drawOf(count, rules);
      rounds.forEach(({ wins, stays, newcomers }, at) => {
        const closing = play(draw, (no) => wins[no % wins.length]);
        const staying = entrantsInRound(closing).filter(
          (_, place) => place < 2 || stays[place % 37],
        );
        const fresh = range(newcomers).map((n) => `new ${at} ${n}`);
        draw = nextRound(closing, [...fresh, ...staying]);

        const [tables, boxes] = [boxesOf(closing), boxesOf(draw)];
        const sizes = boxes.map(({ length }) => length);
        expect(boxes.flat().sort()).toEqual([...fresh, ...staying].sort());
        expect(boxes.flat().slice(staying.length)).toEqual(fresh);
        expect(Math.max(...sizes)).toBeLessThanOrEqual(
          Math.min(rules.groupSize, Math.min(...sizes) + 1),
        );
        expect(tables.map((ids) => boxes.flat().filter((id) => ids.includes(id)))).toEqual(
          tables.map((ids) => ids.filter((id) => staying.includes(id))),
        );
        const later = withdrawEntrant(draw, staying[0]).draw;
        expect(idsIn(viewOf(later).pastRounds[at].groups)).toEqual(tables);
        expect(removeLastRound(draw)).toMatchObject(closing);
      });
    }),
    { seed: 19, numRuns: 40 },
  );
});

test.each([
  ['2027-01-29', '2027-03-01'],
  ['2027-02-04', '2027-03-01'],
  ['2027-01-05', '2027-02-03'],
  ['2027-04-01', '2027-04-30'],
])('after a deadline of 30 January, a round started on %s ends on %s', (today, lastDay) => {
  expect(proposeDeadline({ ...drawOf(5), roundDays: ['2027-01-30'] }, today)).toBe(lastDay);
});
