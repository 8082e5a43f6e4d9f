/** What must hold after every action. */
import { careerApi } from '@core/api/club/career';
import { healthApi } from '@core/api/club/health';
import { historyApi } from '@core/api/matchHistory';
import { HEALTH_HISTORY_DAYS } from '@core/health';
import { counts, isSameResult, outcomeOf, playerIdsOf, TRANSITIONS } from '@core/matches';
import { daysAfter } from '@core/time';
import { lineUpBetween } from '@server/tournaments/draws/sendToPlayers';
import { loadEvent } from '@server/tournaments/load';
import { countBy, differenceBy, isEqual, sumBy } from 'es-toolkit';
import { expect } from 'vitest';
import { historyOf } from '../../support/matches';
import type { Action } from './actions';
import { DRAW_INVARIANTS } from './draws';
import { playedIn } from './reports';
import type { Tables, World } from './world';

interface Step {
  action: Action;
  before: Tables;
  after: Tables;
}

const RESULT = ['lineUp', 'score', 'playedOn', 'isFriendly'] as const;
const idsOf = (listed: { id: string }[]) => listed.map(({ id }) => id).sort();

export type Invariants = Record<string, (world: World, step: Step) => unknown>;

export const INVARIANTS: Invariants = {
  ...DRAW_INVARIANTS,

  'a played match counts at most once'(world, { after }) {
    const times = countBy(
      after.matches.filter(counts),
      (match) => playedIn(world, match).firstSets,
    );
    expect(Object.entries(times).filter(([, count]) => count > 1)).toEqual([]);
  },

  'a confirmed match changes only by a named transition, and its players are told'(_, step) {
    const news = differenceBy(step.after.notices, step.before.notices, ({ id }) => id);
    for (const was of step.before.matches.filter(({ status }) => status === 'confirmed')) {
      const is = step.after.matches.find(({ id }) => id === was.id)!;
      const changed = RESULT.filter((field) => !isEqual(was[field], is[field]));
      if (changed.length === 0 && is.status === 'confirmed') continue;
      const fitting = (step.action.onConfirmed ?? [])
        .map((name) => ({ to: 'confirmed', ...TRANSITIONS[name] }))
        .filter(({ to }) => is.status === to.replace('sent', 'pending'))
        .filter(({ sets }) => changed.every((field) => sets.includes(field)));
      expect(fitting, `now ${is.status}, with a new ${changed.join(', ')}`).not.toEqual([]);
      const told = news.filter(({ link }) => link.endsWith(was.id)).map(({ userId }) => userId);
      expect(told).toEqual(expect.arrayContaining(playerIdsOf(was.lineUp)));
    }
  },

  'a fixture that keeps its score keeps its confirmed match'(_, { before, after }) {
    for (const was of before.matches.filter(
      ({ status, organiserId }) => status === 'confirmed' && organiserId,
    )) {
      const is = after.matches.find(({ fixtureId }) => fixtureId === was.fixtureId);
      if (is && isSameResult(was, is)) expect(is.id).toBe(was.id);
    }
  },

  'a match that is struck out or withdrawn stays so'(_, { before, after }) {
    for (const { id, status } of before.matches.filter((match) =>
      ['void', 'withdrawn'].includes(match.status),
    )) {
      expect(after.matches.find((match) => match.id === id)).toMatchObject({ status });
    }
  },

  async 'no note is lost'({ players, notes }) {
    const sheets = await Promise.all(
      players.map((player) => player.call(historyApi.export, { query: {} })),
    );
    const lost = [...notes].filter(
      ([note, writer]) => !sheets[players.indexOf(writer)].includes(note),
    );
    expect(lost.map(([note]) => note)).toEqual([]);
  },

  'the ledger pays for the ranked matches that count, and for no others'(_, { after }) {
    for (const match of after.matches) {
      const paid = sumBy(after.ledger, ({ matchId, points }) =>
        matchId === match.id ? points : 0,
      );
      expect(counts(match) && !match.isFriendly ? [35, 45] : [0]).toContain(paid);
    }
  },

  async 'each result of the event is one match, with its score and day'(
    { server, league },
    { after },
  ) {
    const event = await server.act((ctx) => loadEvent(ctx, league.id));
    const entered = event.fixtures.filter(({ result }) => result);
    const held = after.matches.filter(({ fixtureId, organiserId }) => fixtureId && organiserId);
    expect(held).toHaveLength(entered.length);
    for (const match of held.filter(({ status }) => status !== 'void')) {
      const fixture = entered.find(({ result }) =>
        isSameResult(match, { lineUp: lineUpBetween(event, result), score: result.score }),
      );
      expect(fixture?.playedOn).toBe(match.playedOn);
    }
  },

  async 'History, Health, Career and the ledger agree'(
    { chance, players, wearWatch, today },
    { after },
  ) {
    const player = chance.choice(players)!;
    const history = await historyOf(player);
    const recent = history.filter(
      ({ playedOn }) => playedOn > daysAfter(today(), -HEALTH_HISTORY_DAYS),
    );
    const day = chance.choice(recent)?.playedOn ?? today();
    await wearWatch(player, day);
    const [record, career, health] = await Promise.all([
      player.call(historyApi.record, { query: {} }),
      player.call(careerApi.get, { query: {} }),
      player.call(healthApi.days),
    ]);
    const outcomes = history.flatMap((match) => outcomeOf(match) ?? []);
    expect(record).toMatchObject({
      played: outcomes.length,
      won: outcomes.filter((outcome) => outcome === 'won').length,
    });
    const paid = sumBy(after.ledger, ({ userId, points }) => (userId === player.id ? points : 0));
    expect([career.points, sumBy(history, ({ points }) => points ?? 0)]).toEqual([paid, paid]);
    expect(idsOf(health.items.find((listed) => listed.day === day)!.matches)).toEqual(
      idsOf(history.filter((match) => counts(match) && match.playedOn === day)),
    );
  },
};
