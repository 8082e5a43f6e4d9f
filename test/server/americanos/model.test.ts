/**
 * Four phones act at random on what each last saw, lose their signal, and send their outboxes at the
 * same time. `MODEL_SEEDS=50` tries that many seeds.
 */
import { Refusal } from '@core/api/errors';
import {
  canRedraw,
  planRedraw,
  playersOf,
  ROTATING_FORMATS,
  tableOf,
  whyNoNextRound,
} from '@core/tournament/americano';
import { range, sumBy, uniq } from 'es-toolkit';
import { Random } from 'random';
import { expect, test } from 'vitest';
import { withChange } from '@/services/americanos/unsent';
import {
  gameOf,
  GUESTS,
  newPlayer,
  nextRoundOf,
  readAs,
  scoreOf,
  send,
  startWith,
} from '../../support/americanos';
import { serverForFile } from '../serverForFile';

const SEEDS = range(Number(process.env.MODEL_SEEDS ?? 1));
const STEPS = 90;
const server = await serverForFile();

/** Each gives the changes that a screen showing `seen` can make. */
const ACTIONS = {
  scoreRound: (seen, chance) =>
    seen.rounds
      .at(-1)
      .matches.flatMap(({ score }, court) =>
        score === null ? scoreOf(seen, court, chance.int(0, 24)) : [],
      ),
  correct(seen, chance) {
    const rounds = seen.rounds.slice(0, chance.int(1, seen.rounds.length));
    return [scoreOf({ ...seen, rounds }, 0, chance.choice([null, 0, 12, 24]))];
  },
  nextRound: (seen) => (whyNoNextRound(seen) ? [] : [nextRoundOf(seen)]),
  redraw: (seen) =>
    canRedraw(seen)
      ? [{ kind: 'redraw', round: seen.rounds.length - 1, matches: planRedraw(seen) }]
      : [],
  arrive: (seen) => (seen.players.length < 12 ? [{ kind: 'join', player: newPlayer('Late') }] : []),
  leaveOrReturn(seen, chance) {
    const { id, hasLeft } = chance.choice(seen.players);
    return [{ kind: 'leave', playerId: id, hasLeft: !hasLeft }];
  },
  courts: (_, chance) => [{ kind: 'courts', courts: chance.int(1, 3) }],
  finish: (seen) => [{ kind: 'finish', isCutShort: !seen.isCutShort }],
};
const CHOICES = [
  ...Object.keys(ACTIONS),
  'scoreRound',
  'scoreRound',
  'nextRound',
  'nextRound',
  'redraw',
];

const keyOf = (round, { a, b }) => [round, ...a, ...b].join();
const scoresIn = ({ rounds }) =>
  new Map<string, number>(
    rounds.flatMap(({ matches }, round) =>
      matches
        .filter(({ score }) => score !== null)
        .map((match) => [keyOf(round, match), match.score]),
    ),
  );

function expectSound(americano) {
  for (const { matches, sittingOut } of americano.rounds) {
    const named = [...playersOf(matches), ...sittingOut];
    expect(uniq(named)).toEqual(named);
    expect(americano.players.map(({ id }) => id)).toEqual(expect.arrayContaining(named));
  }
  expect(sumBy(tableOf(americano), ({ points }) => points)).toBe(scoresIn(americano).size * 48);
  expect(americano.roundCount).toBeGreaterThanOrEqual(americano.rounds.length);
}

const cases = SEEDS.flatMap((seed) => ROTATING_FORMATS.map((format) => [format, seed] as const));

test.each(cases)(
  'no accepted score is lost or moved in a %s, with seed %i',
  async (format, seed) => {
    const chance = new Random(`${format}${seed}`);
    const four = await Promise.all(range(4).map(() => server.addUser()));
    const gameId = (await gameOf(four[0], four.slice(1))).id;
    const started = await startWith(four[0], [...four, ...GUESTS.slice(0, 5)], { gameId, format });
    const phones = four.map((user) => ({ user, stored: started, outbox: [] }));
    const accepted = new Map<string, number>();
    let [taken, refused] = [0, 0];

    async function deliver(user, change) {
      try {
        await send(user, started, change);
        taken++;
        return true;
      } catch (error) {
        if (!(error instanceof Refusal) || !['conflict', 'not_found'].includes(error.code))
          throw error;
        refused++;
        return false;
      }
    }

    async function reconnect(phone) {
      const hadMissedNothing =
        JSON.stringify(await readAs(phone.user, started)) === JSON.stringify(phone.stored);
      const shown = phone.outbox.reduce(withChange, phone.stored);
      for (const change of phone.outbox.splice(0)) {
        if (!(await deliver(phone.user, change)) || change.kind !== 'score') continue;
        const key = keyOf(change.round, change);
        // Nobody replaces a score that they haven't seen.
        expect([null, change.seenScore, change.score]).toContain(accepted.get(key) ?? null);
        if (change.score === null) accepted.delete(key);
        else accepted.set(key, change.score);
      }
      phone.stored = await readAs(phone.user, started);
      if (hadMissedNothing) expect(phone.stored).toEqual(shown);
      expect(scoresIn(phone.stored)).toEqual(accepted);
      expectSound(phone.stored);
    }

    function act(phone) {
      const seen = phone.outbox.reduce(withChange, phone.stored);
      expectSound(seen);
      phone.outbox.push(...ACTIONS[chance.choice(CHOICES)!](seen, chance));
    }

    for (let step = 0; step < STEPS; step++) {
      const phone = chance.choice(phones)!;
      if (chance.float() < 0.6) await reconnect(phone);
      act(phone);
      if (chance.float() < 0.6) await reconnect(phone);
    }
    expect(taken).toBeGreaterThan(STEPS / 3);
    expect(refused).toBeGreaterThan(0);

    for (const phone of [...phones, ...phones]) act(phone);
    const touched = phones.flatMap(({ outbox }) =>
      outbox.filter(({ kind }) => kind === 'score').map((change) => keyOf(change.round, change)),
    );
    await Promise.all(
      phones.map(async ({ user, outbox }) => {
        for (const change of outbox) await deliver(user, change);
      }),
    );
    const last = await readAs(four[0], started);
    expectSound(last);
    expect([...scoresIn(last)]).toEqual(
      expect.arrayContaining([...accepted].filter(([key]) => !touched.includes(key))),
    );
  },
);
