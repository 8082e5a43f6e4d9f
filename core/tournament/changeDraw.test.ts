import { range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  FORMATS,
  isUnplayed,
  makeDraw,
  nextFixtureOf,
  recordResult,
  reinstateEntrant,
  settleDraw,
  undoResult,
  USUAL_RULES,
  viewDraw,
  withdrawEntrant,
} from '.';
import { readScore } from '../scoring';

const [A_WINS, B_WINS] = ['6-3 6-4', '3-6 4-6'].map((text) => readScore(text).score);
const drawOf = (count, rules = {}) =>
  makeDraw(range(1, count + 1).map(String), { ...USUAL_RULES, ...rules });
const knockoutOf = (count, rules = {}) => drawOf(count, { format: 'knockout', ...rules });
const viewOf = (draw) => viewDraw({ ...draw, bookings: [], roundDays: [] }, (id) => `P${id}`);
const sidesOf = (draw, no) => ['a', 'b'].map((side) => viewOf(draw).fixtures[no][side].name);

function accepted(change) {
  if (!change.ok) throw new Error(change.reason);
  return change.draw;
}
const play = (draw, ...results) =>
  results.reduce((now, [no, score]) => accepted(recordResult(now, no, score)), draw);

/** The better seed wins every match; a round is entered at once. */
function playOut(start) {
  let draw = start;
  for (
    let { outcomes } = settleDraw(draw);
    outcomes.some(isUnplayed);
    { outcomes } = settleDraw(draw)
  ) {
    const results = outcomes.map(({ state, a, b }, no) =>
      state === 'ready' ? { a, b, score: +a < +b ? A_WINS : B_WINS } : draw.results[no],
    );
    draw = { ...draw, results };
  }
  return draw;
}

test('knockout places are named until their group is over', () => {
  const draw = drawOf(8);
  expect(sidesOf(draw, 12)).toEqual(['Winner of Group A', 'Runner-up of Group B']);
  expect(sidesOf(draw, 14)).toEqual(['Winner of Semi-final 1', 'Winner of Semi-final 2']);
  const groupA = range(12).filter((no) => draw.fixtures[no].group === 0);
  const later = play(draw, ...groupA.map((no) => [no, A_WINS]));
  expect(sidesOf(later, 12)).toEqual(['P1', 'Runner-up of Group B']);
  expect(nextFixtureOf(viewOf(later), '1').name).toBe('Semi-final 1');
  expect(recordResult(later, 12, A_WINS).reason).toMatch(/both of its sides/);
});

test.each(['groups', 'knockout', 'league'])(
  'every size of %s plays through to the best seed',
  (format) => {
    for (const count of range(2, 257)) {
      const draw = playOut(drawOf(count, { format, hasThirdPlace: count % 2 === 0 }));
      const winners = format === 'league' ? draw.groups.map(([best]) => best) : ['1'];
      expect(settleDraw(draw).leaders).toEqual(winners);
    }
  },
);

describe('a correction', () => {
  const semisPlayed = play(knockoutOf(4), [0, A_WINS], [1, B_WINS]);

  test('of a semi-final changes the final', () => {
    expect(sidesOf(play(semisPlayed, [0, B_WINS]), 2)).toEqual(['P4', 'P2']);
  });

  test('is refused by name once the final was played, until that is undone', () => {
    const over = play(semisPlayed, [2, A_WINS]);
    const reason = 'Final (1 v 2) depends on this and was played. Undo its result first.';
    expect(recordResult(over, 0, B_WINS)).toEqual({ ok: false, reason });
    expect(undoResult(over, 0)).toEqual({ ok: false, reason });
    expect(recordResult(over, 0, readScore('6-0 6-0').score).ok).toBe(true);
    expect(recordResult(accepted(undoResult(over, 2)), 0, B_WINS).ok).toBe(true);
  });

  test('is never locked by a bye', () => {
    const groupsOver = play(drawOf(6, { groupSize: 2 }), [0, A_WINS], [1, A_WINS], [2, A_WINS]);
    expect(sidesOf(groupsOver, 7)[0]).toBe('P1');
    expect(sidesOf(play(groupsOver, [0, B_WINS]), 7)[0]).toBe('P6');
  });

  test('is never locked by an automatic walkover', () => {
    const conceded = accepted(withdrawEntrant(semisPlayed, '2'));
    expect(settleDraw(conceded)).toMatchObject({ isOver: true, leaders: ['1'] });
    expect(settleDraw(play(conceded, [0, B_WINS])).leaders).toEqual(['4']);
  });
});

test('a result entered twice counts once', () => {
  const [first] = settleDraw(play(drawOf(4), [0, A_WINS], [0, A_WINS])).tables[0];
  expect(first).toMatchObject({ id: '1', won: 1, played: 1, games: { won: 12, lost: 7 } });
});

test('a double no-show lets the next opponent through, and nobody else', () => {
  const draw = play(knockoutOf(4, { hasThirdPlace: true }), [0, null], [1, A_WINS]);
  expect(settleDraw(draw)).toMatchObject({ isOver: true, leaders: ['3'] });
  expect(viewOf(draw).fixtures.map(({ resultText }) => resultText)).toEqual([
    'Neither turned up',
    '6-3 6-4',
    'Bye',
    'Bye',
  ]);
});

test('a withdrawal keeps what was played, concedes the rest, and can be undone', () => {
  const before = play(drawOf(4), [0, A_WINS]);
  const after = accepted(withdrawEntrant(before, '1'));
  const row = viewOf(after).groups[0].rows.find(({ id }) => id === '1');
  expect(row).toMatchObject({ won: 1, lost: 2, played: 1, note: 'Withdrew' });
  expect(accepted(reinstateEntrant(after, '1'))).toEqual(before);
});

describe('an entrant who withdraws', () => {
  const without = (draw, id) => accepted(withdrawEntrant(draw, id));
  const upTo = (draw, count) => ({
    ...draw,
    results: playOut(draw).results.map((result, no) => (no < count ? result : null)),
  });

  test('after two group wins gives their semi-final to the next', () => {
    const draw = playOut(without(upTo(drawOf(8), 8), '1'));
    expect([...sidesOf(draw, 12), ...sidesOf(draw, 13)]).toEqual(['P4', 'P3', 'P5', 'P2']);
    expect(viewOf(draw).groups[0].rows.at(-1)).toMatchObject({ id: '1', won: 2, qualifies: false });
  });

  test('at the top of a league isn’t its champion', () => {
    const draw = without(upTo(drawOf(4, { format: 'league' }), 5), '1');
    expect(settleDraw(playOut(draw)).champions).toEqual(['2']);
  });

  test('leaves a bye when nobody is left to move up', () => {
    expect(sidesOf(playOut(without(drawOf(3, { advancing: 3 }), '1')), 4)).toEqual(['Bye', 'P3']);
  });

  test('concedes their semi-final once a group-mate has played the other', () => {
    const before = play(upTo(drawOf(8), 12), [13, A_WINS]);
    const after = without(before, '1');
    expect(settleDraw(after).outcomes[12]).toMatchObject({ state: 'conceded', winner: '3' });
    expect(settleDraw(accepted(reinstateEntrant(after, '1')))).toEqual(settleDraw(before));
  });

  test('doesn’t win a final that nobody else reached', () => {
    const waiting = without(play(knockoutOf(4), [0, A_WINS]), '1');
    expect(settleDraw(play(waiting, [1, null]))).toMatchObject({ isOver: true, champions: [] });
  });
});

test('the final makes a champion before the third-place match is played', () => {
  const draw = play(knockoutOf(4, { hasThirdPlace: true }), [0, A_WINS], [1, A_WINS], [3, A_WINS]);
  expect(settleDraw(draw)).toMatchObject({ isOver: false, champions: ['1'] });
});

test('resting in a group of 3 is not a win', () => {
  const draw = drawOf(3, { format: 'league' });
  expect(draw.fixtures).toHaveLength(3);
  expect(settleDraw(playOut(draw)).tables[0].map(({ won }) => won)).toEqual([2, 1, 0]);
});

test('after any run of changes, results stay with those who played and the event can end', () => {
  const step = fc.record({
    kind: fc.nat(9),
    at: fc.nat(),
    score: fc.constantFrom(A_WINS, B_WINS, null),
  });
  const event = fc.record({
    count: fc.integer({ min: 2, max: 10 }),
    format: fc.constantFrom(...FORMATS),
    steps: fc.array(step, { maxLength: 80, size: 'max' }),
  });
  fc.assert(
    fc.property(event, ({ count, format, steps }) => {
      let draw = drawOf(count, { format, groupSize: 3, hasThirdPlace: true, hasConsolation: true });
      for (const { kind, at, score } of steps) {
        const [no, id] = [at % draw.fixtures.length, draw.entrants[at % count]];
        if (kind === 0) draw = accepted(withdrawEntrant(draw, id));
        else if (kind === 1) draw = reinstateEntrant(draw, id).draw ?? draw;
        else if (kind === 2) draw = undoResult(draw, no).draw ?? draw;
        else draw = recordResult(draw, no, score).draw ?? draw;
      }
      const { outcomes } = settleDraw(playOut(draw));
      draw.results.forEach((result, no) => result && expect(outcomes[no]).toMatchObject(result));
    }),
    { seed: 6, numRuns: 300 },
  );
});
