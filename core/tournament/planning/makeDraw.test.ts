import { chunk, countBy, range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import {
  describeDraw,
  giveSeed,
  groupName,
  inSeedOrder,
  makeDraw,
  outlineDraw,
  placeInBracket,
  splitIntoGroups,
  USUAL_RULES,
} from '..';
import { placeQualifiers } from './placeQualifiers';
import { roundRobin } from './roundRobin';

const seeds = (count) => range(1, count + 1).map(String);
const EVERY_SIZE = range(2, 257);
const KNOCKOUT = { ...USUAL_RULES, format: 'knockout' } as const;

describe('groups', () => {
  test('14 by 4 is two groups of 4 and two of 3, with the seeds snaked', () => {
    expect(splitIntoGroups(seeds(14), 4)).toEqual([
      ['1', '8', '9', '14'],
      ['2', '7', '10', '13'],
      ['3', '6', '11'],
      ['4', '5', '12'],
    ]);
  });

  test('every size gives the fewest groups, at most one apart, that hold everyone once', () => {
    for (const count of EVERY_SIZE) {
      for (const groupSize of [3, 4, 5, 8, 32]) {
        const groups = splitIntoGroups(seeds(count), groupSize);
        const sizes = groups.map(({ length }) => length);
        expect((groups.length - 1) * groupSize).toBeLessThan(count);
        expect(Math.max(...sizes)).toBeLessThanOrEqual(Math.min(groupSize, Math.min(...sizes) + 1));
        expect(groups.flat().sort().join()).toBe(seeds(count).sort().join());
      }
    }
  });

  test.each(range(2, 33))('in a group of %i all meet once, and nobody twice a round', (count) => {
    const rounds = roundRobin(seeds(count));
    const pairs = rounds.flat().map((pair) => [...pair].sort().join());
    expect(pairs).toHaveLength((count * (count - 1)) / 2);
    expect(new Set(pairs).size).toBe(pairs.length);
    for (const round of rounds) expect(new Set(round.flat()).size).toBe(round.length * 2);
    expect(rounds.at(-1)).toContainEqual(['1', '2']);
  });

  test('a league of 6, twice round, takes 10 rounds and swaps sides for the return', () => {
    const rules = { ...USUAL_RULES, format: 'league', groupSize: 32, isTwiceRound: true } as const;
    const { fixtures } = makeDraw(seeds(6), rules);
    expect(describeDraw(6, rules)).toEqual(['1 group of 6: 30 matches in 10 rounds.']);
    expect(fixtures[15]).toMatchObject({ round: 5, a: fixtures[0].b, b: fixtures[0].a });
  });

  test('groups past Z get two letters', () => {
    expect([0, 25, 26, 85].map(groupName)).toEqual(['Group A', 'Group Z', 'Group AA', 'Group CH']);
  });
});

describe('a bracket', () => {
  test('of 5 has 3 byes and 4 matches', () => {
    expect(outlineDraw(5, KNOCKOUT)).toMatchObject({ byes: 3, knockoutMatches: 4 });
  });

  test('of 6 rests seeds 1 and 2', () => {
    expect(placeInBracket(seeds(6))).toEqual(['1', null, '5', '4', '3', '6', null, '2']);
  });

  test('of 3 has no third-place match to play', () => {
    const rules = { ...KNOCKOUT, hasThirdPlace: true };
    expect([3, 4].map((count) => outlineDraw(count, rules).knockoutMatches)).toEqual([2, 4]);
  });

  test('of every size keeps seeds apart, and gives byes to the best', () => {
    for (const count of EVERY_SIZE) {
      const lines = placeInBracket(seeds(count));
      expect([lines[0], lines.at(-1)]).toEqual(['1', '2']);
      expect(lines.filter(Boolean).sort().join()).toBe(seeds(count).sort().join());
      for (let parts = 2; parts < lines.length; parts *= 2) {
        const topSeedsPerPart = chunk(lines, lines.length / parts).map(
          (part) => part.filter((id) => id && Number(id) <= parts).length,
        );
        expect(new Set(topSeedsPerPart)).toEqual(new Set([1]));
      }
      const resting = lines.filter((_, line) => lines[line ^ 1] === null);
      expect(resting.sort().join()).toBe(
        seeds(lines.length - count)
          .sort()
          .join(),
      );
      expect(outlineDraw(count, KNOCKOUT).knockoutMatches).toBe(count - 1);
    }
  });
});

describe('groups, then a knockout', () => {
  test('23 by 4 is said in full before it is drawn', () => {
    expect(describeDraw(23, USUAL_RULES)).toEqual([
      '5 groups of 4 and 1 group of 3: 33 matches in 3 rounds.',
      '12 qualify for a knockout, with 4 byes: 11 matches.',
    ]);
  });

  test('with two advancing, group-mates are in opposite halves and the best seeds rest', () => {
    for (const count of EVERY_SIZE) {
      const groups = splitIntoGroups(seeds(count), 3);
      const lines = placeQualifiers(groups, 2);
      for (const half of chunk(lines, lines.length / 2)) {
        const present = half.flatMap((line) => (line ? [line.group] : []));
        expect(present.sort((one, other) => one - other)).toEqual(range(groups.length));
      }
      const resting = lines
        .filter((_, line) => lines[line ^ 1] === null)
        .map(({ place, group }) => place * groups.length + group);
      expect(resting.sort((one, other) => one - other)).toEqual(range(resting.length));
    }
  });

  test.each([1, 3, 4])('with %i advancing, each qualifier has one line', (advancing) => {
    for (const count of range(6, 257)) {
      const groups = splitIntoGroups(seeds(count), 5);
      const lines = placeQualifiers(groups, advancing).filter(Boolean);
      expect(Object.values(countBy(lines, ({ group }) => group))).toEqual(
        groups.map(({ length }) => Math.min(length, advancing)),
      );
      expect(new Set(lines).size).toBe(lines.length);
    }
  });

  test.each([3, 4])(
    'with %i advancing, group-mates never share a quarter, nor the first two a half',
    (advancing) => {
      for (const count of EVERY_SIZE) {
        for (const groupSize of [advancing, 5]) {
          const groups = splitIntoGroups(seeds(count), groupSize);
          const lines = placeQualifiers(groups, advancing);
          const partsOf = (parts, places) =>
            lines.flatMap((own, line) =>
              own?.place < places
                ? `${own.group} ${Math.floor((parts * line) / lines.length)}`
                : [],
            );
          for (const taken of [partsOf(4, 4), partsOf(2, 2)]) {
            expect(new Set(taken).size).toBe(taken.length);
          }
          // A better place is still a better seed, and so has the first claim to a bye.
          const places = lines.map((own) => own?.place ?? null);
          expect(places).toEqual(placeInBracket(places.filter((place) => place !== null).sort()));
        }
      }
    },
  );
});

describe('seeding by hand', () => {
  const listed = (...given) => given.map((seed, at) => ({ id: 'abcdefgh'[at], seed }));
  const order = (entries) =>
    inSeedOrder(entries)
      .map(({ id }) => id)
      .join('');

  test('seeds 5 and 8 stay fifth and eighth, and the unseeded fill the rest', () => {
    expect(order(listed(5, 8, null, null, null, null, null, null))).toBe('cdefaghb');
  });

  test('seeds past the last entrant come last, in their order', () => {
    expect(order(listed(9, 3, null, 7))).toBe('cbda');
  });

  test('giving a seed moves others only while they would share one', () => {
    expect(giveSeed(listed(5, 8, null), 'c', 1)).toEqual([
      'c',
      null,
      null,
      null,
      'a',
      null,
      null,
      'b',
    ]);
    expect(giveSeed(listed(1, 2, 5, null), 'd', 1)).toEqual(['d', 'a', 'b', null, 'c']);
    expect(giveSeed(listed(1, 2, 3), 'a', 3)).toEqual(['c', 'b', 'a']);
    expect(giveSeed(listed(1, 2), 'a', null)).toEqual([null, 'b']);
  });
});
