import { without } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { expect, test } from 'vitest';
import {
  canRedraw,
  changeAmericano,
  courtsFor,
  isOver,
  planNextRound,
  planRedraw,
  playersOf,
  presentIds,
  readNames,
  startAmericano,
  tableOf,
  usualRoundCount,
  viewTable,
  whyNoNextRound,
  winnersOf,
} from '.';

const player = (id) => ({ id: String(id), hasLeft: false });
const start = (count, settings = {}) =>
  startAmericano(
    { format: 'americano', pointTotal: 24, courts: courtsFor(count), roundCount: 7, ...settings },
    range(count).map(player),
  );
const next = (play) =>
  changeAmericano(play, { kind: 'round', round: play.rounds.length, matches: planNextRound(play) });

const keyOf = (pair) => [...pair].sort().join();
const pairsIn = ({ rounds }) =>
  rounds.flatMap(({ matches }) => matches.flatMap(({ a, b }) => [a, b])).map(keyOf);

/** Scores the last round, court by court. */
function score(play, ...scores) {
  const round = play.rounds.length - 1;
  return scores.reduce((scored, points, court) => {
    const match = play.rounds[round].matches[court];
    return changeAmericano(scored, {
      ...match,
      kind: 'score',
      round,
      score: points,
      seenScore: match.score,
    });
  }, play);
}

test.each([8, 9, 10, 12, 13])(
  'planned a round at a time, %i players repeat no partner in 7 rounds',
  (count) => {
    const pairs = pairsIn(range(6).reduce(next, start(count)));
    expect(new Set(pairs).size).toBe(pairs.length);
  },
);

test('when one of nine leaves, a partner is repeated only if no seven rounds could avoid it', () => {
  /** Tries every way to pair the eight, round after round. */
  function canPair(eight, used, rounds, waiting = eight) {
    if (waiting.length === 0) return rounds === 1 || canPair(eight, used, rounds - 1);
    const [first, ...others] = waiting;
    return others.some((other) => {
      const pair = keyOf([first, other]);
      return (
        !used.includes(pair) && canPair(eight, [...used, pair], rounds, without(others, other))
      );
    });
  }

  const repeats = range(1, 7).flatMap((played) =>
    range(9).filter((leaver) => {
      const before = range(played - 1).reduce(next, start(9));
      const left = changeAmericano(before, { kind: 'leave', playerId: `${leaver}`, hasLeft: true });
      const pairs = pairsIn(range(played, 7).reduce(next, left));
      const hasRepeat = new Set(pairs).size < pairs.length;
      expect(hasRepeat).toBe(!canPair(presentIds(left), pairsIn(before), 7 - played));
      return hasRepeat;
    }),
  );
  expect(repeats).toHaveLength(18);
});

test('an arrival who fills a court opens it, unless courts were held back', () => {
  const courtsAfter = (play) =>
    changeAmericano(play, { kind: 'join', player: player('late') }).courts;
  const oneLeft = changeAmericano(start(7), { kind: 'leave', playerId: '0', hasLeft: true });
  const plays = [start(7), start(6), oneLeft, start(11, { courts: 1 })];
  expect(plays.map(courtsAfter)).toEqual([2, 1, 1, 1]);
});

test('one number gives both sides their points, and can’t pass the total', () => {
  expect(tableOf(score(start(4), 15)).map(({ points }) => points)).toEqual([15, 15, 9, 9]);
  expect(() => score(start(4, { pointTotal: 16 }), 17)).toThrow('16 points in all');
});

test('the last score crowns a winner, and one more round takes the crown back', () => {
  const first = score(start(4, { roundCount: 2 }), 20);
  expect(winnersOf(first)).toEqual([]);
  const last = score(next(first), 14);
  expect(winnersOf(last)).toMatchObject([{ points: 34 }]);
  expect(next(last).roundCount).toBe(3);
  expect(isOver(next(last))).toBe(false);
});

test('finishing early crowns whoever leads, and nobody before a score', () => {
  const finish = (play) => changeAmericano(play, { kind: 'finish', isCutShort: true });
  expect(winnersOf(finish(start(4)))).toEqual([]);
  expect(winnersOf(finish(next(score(start(4), 20))))).toHaveLength(2);
});

test('a Mexicano waits for every score, then pairs 1 and 4 against 2 and 3', () => {
  const half = score(start(8, { format: 'mexicano' }), 20);
  expect(whyNoNextRound(half)).toMatch('every score');
  const whole = score(half, 20, 14);
  const [first, second, third, fourth] = tableOf(whole).map(({ id }) => id);
  expect(planNextRound(whole)[0]).toEqual({ a: [first, fourth], b: [second, third] });
});

test('a round is drawn again only when asked, and only before its first score', () => {
  const five = start(5);
  const [leaver] = five.rounds[0].matches[0].a;
  const left = changeAmericano(five, { kind: 'leave', playerId: leaver, hasLeft: true });
  expect(left.rounds).toEqual(five.rounds);
  expect([five, left, score(left, 3)].map(canRedraw)).toEqual([false, true, false]);

  const redraw = { kind: 'redraw', round: 0, matches: planRedraw(left) } as const;
  expect(playersOf(changeAmericano(left, redraw).rounds[0].matches)).not.toContain(leaver);
  expect(canRedraw(changeAmericano(left, redraw))).toBe(false);
  expect(() => changeAmericano(score(left, 3), redraw)).toThrow('has been played');
});

test.each([
  ['a stranger', 1, ['0', '1', '2', 'x'], 'can’t find that player'],
  ['one player twice', 1, ['0', '1', '2', '0'], 'twice'],
  ['a gap before it', 2, ['0', '1', '2', '3'], 'can’t find that round'],
])('a round with %s is refused', (_, round, ids, reason) => {
  const matches = [{ a: ids.slice(0, 2), b: ids.slice(2) }];
  expect(() => changeAmericano(start(4), { kind: 'round', round, matches })).toThrow(reason);
});

test('the table shows points a match only while some have played more than others', () => {
  const once = score(start(5), 15);
  expect(viewTable(once).columns).toEqual(['Played', 'Points']);
  expect(viewTable(score(next(once), 12)).columns).toEqual(['Played', 'Points', 'Average']);
});

test('the usual number of rounds lets all sit out equally, where an evening can', () => {
  const counts = range(4, 13).map((count) => usualRoundCount(count, courtsFor(count)));
  expect(counts).toEqual([3, 5, 6, 7, 7, 9, 5, 7, 7]);
});

test.each([
  'Ana, Rui Neves, Bia, Caio',
  'Ana; Rui Neves; Bia; Caio\n',
  'Ana, Rui Neves,\nBia, Caio',
  '1. Ana\r\n2. Rui Neves\r\n3. Bia\r\n4. Caio\r\n5.\r\n',
  'Ana / Rui Neves\n\nBia & Caio',
  '- Ana ✅\n- Rui Neves +351 912 345 678\n- Bia\n- Caio 🎾',
])('names are read from %j', (text) => {
  expect(readNames(text).names).toEqual(
    ['Ana', 'Rui Neves', 'Bia', 'Caio'].map((name) => ({ name })),
  );
});

test('a chat’s title and reserves are in doubt', () => {
  const { names } = readNames(
    'Padel Thursday 19:00\n1. Ana\n2. Rui\n3. Bia\n4. Caio\nWaiting list\n1. Dora',
  );
  expect(names.filter(({ doubt }) => !doubt).map(({ name }) => name)).toEqual([
    'Ana',
    'Rui',
    'Bia',
    'Caio',
  ]);
});
