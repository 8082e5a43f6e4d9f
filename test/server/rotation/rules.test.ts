import { planMexicanoRound, planRotation, sittingOut } from '@core/tournament';
import { STARTERS } from '@core/tournament/rotation/starters';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  everySize,
  outTwiceInARow,
  playersNamed,
  playRounds,
  timesMet,
  widestSitOutGap,
} from '../../support/rotations';

const exactly = (times) => ({ fewest: times, most: times });
const oneByOne = (players, courts, rounds) =>
  range(rounds).reduce((played) => playRounds(players, courts, 1, played), []);

function expectNoRepeats(players, rounds) {
  const { partners, opponents } = timesMet(players, rounds);
  const size = `${players.length} on ${rounds.at(-1).matches.length}`;
  expect(partners.most, size).toBe(1);
  expect(opponents.most, size).toBeLessThanOrEqual(2);
}

describe.each([
  ['planned together', playRounds],
  ['planned one by one', oneByOne],
])('rounds %s', (_, play) => {
  test('repeat no partner and have no third meeting, for 8 to 24 players over 7 rounds', () => {
    for (const [size, courts] of everySize().filter(([size]) => size >= 8)) {
      expectNoRepeats(playersNamed(size), play(playersNamed(size), courts, 7));
    }
  });

  test('keep that up for a full turn of every starter', () => {
    for (const name of Object.keys(STARTERS)) {
      const [size, courts] = name.split('/').map(Number);
      const rounds = play(playersNamed(size), courts, size === 4 * courts ? size - 1 : size);
      expectNoRepeats(playersNamed(size), rounds);
    }
  });

  test.each(range(4, 33).filter((size) => size % 4 < 2))('are a whist design for %i', (size) => {
    const players = playersNamed(size);
    const rounds = play(players, 8, size % 4 === 0 ? size - 1 : size);
    expect(timesMet(players, rounds)).toEqual({ partners: exactly(1), opponents: exactly(2) });
  });

  test.each([
    [8, 1, 14, 1],
    [16, 2, 30, 1],
    [8, 2, 14, 2],
    [9, 2, 27, 3],
    [6, 1, 15, 2],
  ])('end all even for %i players on %i courts after %i rounds', (size, courts, rounds, times) => {
    const players = playersNamed(size);
    expect(timesMet(players, play(players, courts, rounds))).toEqual({
      partners: exactly(times),
      opponents: exactly(2 * times),
    });
  });

  test.each([
    [6, 15],
    [7, 21],
  ])('keep partners even for %i players wherever play stops', (size, cycle) => {
    const players = playersNamed(size);
    const rounds = play(players, 1, cycle);
    expectNoRepeats(players, rounds.slice(0, size));
    for (const stop of range(1, cycle + 1)) {
      const { fewest, most } = timesMet(players, rounds.slice(0, stop)).partners;
      expect(most - fewest).toBeLessThanOrEqual(1);
    }
  });
});

describe.each([
  ['an Americano', playRounds],
  [
    'a Mexicano',
    (players, courts, rounds, before = []) =>
      range(rounds).reduce((played, round) => {
        const table = round % 3 === 0 ? players : [...players].reverse();
        const matches = planMexicanoRound(table, courts, played);
        return [...played, { matches, sittingOut: sittingOut(players, matches) }];
      }, before),
  ],
])('in %s', (_, play) => {
  const between = (min, max) => fc.integer({ min, max });

  test('courts are full, and turns at sitting out are even and apart', () => {
    fc.assert(
      fc.property(between(4, 24), between(1, 6), between(1, 30), (size, courts, count) => {
        const players = playersNamed(size);
        const rounds = play(players, courts, count);
        const inUse = Math.min(courts, Math.floor(size / 4));
        expect(rounds.map((round) => [round.matches.length, round.sittingOut.length])).toEqual(
          range(count).map(() => [inUse, size - 4 * inUse]),
        );
        expect(widestSitOutGap(players, rounds)).toBeLessThanOrEqual(1);
        if (size < 8 * inUse) expect(outTwiceInARow(rounds)).toEqual([]);
      }),
      { seed: 1, numRuns: 100 },
    );
  });

  test('a late arrival plays next, and turns stay even among those who were there throughout', () => {
    const change = fc.record({
      leaving: between(0, 1),
      arriving: between(0, 3),
      courts: between(1, 6),
      count: between(1, 4),
    });
    fc.assert(
      fc.property(
        between(8, 14),
        fc.array(change, { minLength: 2, maxLength: 4 }),
        (size, changes) => {
          let players = playersNamed(size);
          let rounds = play(players, changes[0].courts, changes[1].count);
          for (const { leaving, arriving, courts, count } of changes) {
            const late = range(arriving).map((at) => `late ${rounds.length}.${at}`);
            players = [...players.slice(leaving), ...late];
            rounds = play(players, courts, count, rounds);
            expect(sittingOut(late, rounds.at(-count).matches)).toEqual([]);
          }
          const throughout = players.filter((id) => !id.startsWith('late'));
          expect(widestSitOutGap(throughout, rounds)).toBeLessThanOrEqual(1);
        },
      ),
      { seed: 1, numRuns: 100 },
    );
  });

  test.each([
    [8, 2],
    [9, 11],
  ])(
    'a late arrival among %i after %i rounds owes no sit-outs, then takes turns',
    (size, before) => {
      const played = play(playersNamed(size), 2, before);
      const rounds = play([...playersNamed(size), 'late'], 2, 17, played).slice(before);
      const firstOut = rounds.findIndex((round) => round.sittingOut.includes('late'));
      expect(firstOut).toBeGreaterThanOrEqual(size === 8 ? 8 : 3);
    },
  );
});

test('a newcomer takes over the rounds of a player who left', () => {
  const players = [...playersNamed(8).slice(1), 'late'];
  expectNoRepeats(players, playRounds(players, 2, 4, playRounds(playersNamed(8), 2, 3)));
});

test('a player who misses only the first round completes the design', () => {
  const players = playersNamed(12);
  expectNoRepeats(players, playRounds(players, 3, 10, playRounds(playersNamed(11), 3, 1)));
});

test.each([
  [12, 11],
  [12, 13],
  [16, 14],
  [19, 20],
])('going from %i players to %i avoids the meetings already played', (before, after) => {
  const players = playersNamed(after);
  expectNoRepeats(players, playRounds(players, 6, 4, playRounds(playersNamed(before), 6, 3)));
});

test('a plan depends on the order of the players alone', () => {
  const places = (players) =>
    planRotation(players, 1, 12).map(([{ a, b }]) => [...a, ...b].map((id) => players.indexOf(id)));
  expect(places([...'zyxwvutsrq'])).toEqual(places(playersNamed(10)));
});

const four = [...'ABCD'];
test.each([
  [[[...'ABC'], 1, 1], 'needs 4 to 32 players'],
  [[playersNamed(33), 1, 1], 'needs 4 to 32 players'],
  [[[...'ABCA'], 1, 1], 'listed twice'],
  [[four, 0, 1], 'whole number of courts'],
  [[four, 1.5, 1], 'whole number of courts'],
  [[four, 1, -1], 'whole number of rounds'],
  [[four, 1, NaN], 'whole number of rounds'],
  [[four, 1, 101], 'up to 100 in all'],
  [[four, 1, 1, [{ matches: [{ a: ['A'], b: ['B'] }], sittingOut: [] }]], "isn't two players"],
  [
    [four, 1, 1, [{ matches: [{ a: [...'AB'], b: [...'CD'] }], sittingOut: ['A'] }]],
    'a player twice',
  ],
])('bad input is refused (%#)', (input, reason) => {
  expect(() => planRotation(...input)).toThrow(reason);
});
