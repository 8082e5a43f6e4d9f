import { countBy, range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  describeDraw,
  feedersOf,
  isUnplayed,
  makeDraw,
  recordResult,
  settleDraw,
  USUAL_RULES,
  viewDraw,
  withdrawEntrant,
} from '..';
import { readScore } from '../../scoring';

const RULES = { ...USUAL_RULES, format: 'knockout', hasConsolation: true } as const;
const [A_WINS, B_WINS] = ['6-3 6-4', '3-6 4-6'].map((text) => readScore(text).score);
const WALKOVER = { sets: [], ending: 'walkover', winner: 'a' };
const RETIRED = { sets: [{ a: 2, b: 1 }], ending: 'retired', winner: 'b' };

const drawOf = (count, rules = {}) =>
  makeDraw(range(1, count + 1).map(String), { ...RULES, ...rules });
const play = (draw, ...results) =>
  results.reduce((now, [no, score]) => recordResult(now, no, score).draw, draw);
const consolationOf = (draw) =>
  viewDraw({ ...draw, bookings: [], roundDays: [] }, (id) => `P${id}`)
    .fixtures.filter(({ stage }) => stage === 'consolation')
    .map(({ name, a, b }) => `${name}: ${a.name} v ${b.name}`);

/** Settles ready fixtures in any order until none is left. */
function playOut(start, steps, check = () => {}) {
  let draw = start;
  for (let at = 0; ; at++) {
    const { outcomes } = settleDraw(draw);
    check(draw, outcomes);
    const ready = outcomes.flatMap(({ state }, no) => (state === 'ready' ? no : []));
    if (ready.length === 0) return draw;
    const [pick, ending] = steps[at % steps.length];
    const no = ready[pick % ready.length];
    draw = (
      ending === 'withdrawal'
        ? withdrawEntrant(draw, outcomes[no].a)
        : recordResult(draw, no, ending)
    ).draw;
  }
}

const events = (...endings) =>
  fc.record({
    count: fc.integer({ min: 4, max: 20 }),
    hasThirdPlace: fc.boolean(),
    steps: fc.array(fc.tuple(fc.nat(), fc.constantFrom(...endings)), {
      minLength: 20,
      maxLength: 40,
    }),
  });
const wasPlayed = ({ score }) => score && score.ending !== 'walkover';
const sidesOf = (outcomes) => outcomes.flatMap(({ a, b }) => [a, b]).filter(Boolean);

test('when all turn up, everyone plays twice, whoever had a bye', () => {
  fc.assert(
    fc.property(events(A_WINS, B_WINS, RETIRED), ({ count, hasThirdPlace, steps }) => {
      const draw = playOut(drawOf(count, { hasThirdPlace }), steps);
      const { outcomes, isOver } = settleDraw(draw);
      const played = countBy(sidesOf(outcomes.filter(wasPlayed)), String);
      expect(isOver).toBe(true);
      expect(draw.entrants.filter((id) => !(played[id] >= 2))).toEqual([]);
    }),
    { seed: 19, numRuns: 200 },
  );
});

test('with walkovers, the consolation holds exactly those who lost the first match they played', () => {
  fc.assert(
    fc.property(
      events(A_WINS, B_WINS, A_WINS, WALKOVER, null, 'withdrawal'),
      ({ count, steps }) => {
        const draw = playOut(drawOf(count), steps);
        const { outcomes, isOver } = settleDraw(draw);
        const inStage = (stage, round?) =>
          outcomes.filter(
            (_, no) =>
              draw.fixtures[no].stage === stage &&
              draw.fixtures[no].round === (round ?? draw.fixtures[no].round),
          );
        const [main, consolation] = [inStage('knockout'), inStage('consolation')];
        const lostFirst = draw.entrants.filter(
          (id) => main.filter(wasPlayed).find(({ a, b }) => a === id || b === id)?.loser === id,
        );
        expect(isOver).toBe(true);
        expect(sidesOf(inStage('consolation', 0)).sort()).toEqual(lostFirst.sort());

        const absent = outcomes
          .filter((one) => one.state !== 'bye' && !wasPlayed(one))
          .flatMap((one) => sidesOf([one]).filter((id) => id !== one.winner));
        const unopposed = [main, consolation].map((stage) => stage.at(-1).winner);
        const played = countBy(sidesOf(outcomes.filter(wasPlayed)), String);
        expect([...absent, ...unopposed]).toEqual(
          expect.arrayContaining(draw.entrants.filter((id) => !(played[id] >= 2))),
        );
      },
    ),
    { seed: 19, numRuns: 200 },
  );
});

test('a fixture waits only while one of its feeders, which all come before it, is unplayed', () => {
  fc.assert(
    fc.property(events(A_WINS, B_WINS, WALKOVER), ({ count, hasThirdPlace, steps }) => {
      playOut(drawOf(count, { hasThirdPlace }), steps, (draw, outcomes) => {
        const unexplained = outcomes.filter(
          ({ state }, no) =>
            state === 'waiting' &&
            !feedersOf(draw, no).some((at) => at < no && isUnplayed(outcomes[at])),
        );
        expect(unexplained).toEqual([]);
      });
    }),
    { seed: 19, numRuns: 30 },
  );
});

test('a line is named by the first match that its entrant plays', () => {
  expect(consolationOf(drawOf(5))).toEqual([
    'Consolation semi-final 1: P1, if beaten v P5 or P4',
    'Consolation semi-final 2: P3 or P2 v Bye',
    'Consolation final: Winner of Consolation semi-final 1 v Winner of Consolation semi-final 2',
  ]);
  expect(describeDraw(5, RULES)[1]).toBe('A consolation draw of up to 2 matches.');
  expect(consolationOf(drawOf(4, { hasThirdPlace: true }))).toEqual([]);
});

test('the main final makes the champion, and a played consolation match guards its feeders', () => {
  const final = play(drawOf(4), [0, A_WINS], [1, B_WINS], [2, A_WINS]);
  expect(settleDraw(final)).toMatchObject({ champions: ['1'], isOver: false });
  const over = play(final, [3, A_WINS]);
  expect(settleDraw(over)).toMatchObject({ champions: ['1'], isOver: true });
  expect(recordResult(over, 0, WALKOVER).reason).toMatch(/^Consolation final \(4 v 3\) depends/);
});

test('a first-round correction changes its own line until that is played', () => {
  const begun = play(drawOf(8), ...[0, 1, 2, 3, 7].map((no) => [no, A_WINS]));
  expect(recordResult(begun, 0, B_WINS).reason).toMatch(/^Consolation semi-final 1 /);
  const { winner } = settleDraw(begun).outcomes[2];
  expect(settleDraw(play(begun, [2, B_WINS])).outcomes[8].a).toBe(winner);
});
