import { matchesApi } from '@core/api/matches';
import { historyApi } from '@core/api/matchHistory';
import { rankingApi } from '@core/api/ranking';
import type { DisputeReason } from '@core/matches';
import { randomUUID } from 'node:crypto';
import type { TestUser } from './server';

type Player = Pick<TestUser, 'id' | 'call'>;

/** A 6-3 6-4 win at tennis on a day long past, and no other match or fixture, unless the details say otherwise. */
export function matchBody(opponents: Player | Player[], details: object = {}) {
  return {
    logId: randomUUID(),
    sport: 'tennis' as const,
    playedOn: '2024-05-01',
    score: '6-3 6-4',
    opponents: [opponents].flat().map(({ id }) => ({ userId: id })),
    canAnswer: true,
    isSameMatch: false,
    isFixture: false,
    ...details,
  };
}

/** Logs a match over HTTP, and returns its id. */
export async function logWin(reporter: Player, opponents: Player | Player[], details?: object) {
  return (await reporter.call(matchesApi.log, { body: matchBody(opponents, details) })).id;
}

export function confirm(player: Player, id: string, version = 1) {
  return player.call(matchesApi.confirm, { params: { id }, body: { version } });
}

/** Logs a match of its own, has the first opponent confirm it, and returns its id. */
export async function playMatch(reporter: Player, opponents: Player | Player[], details?: object) {
  const id = await logWin(reporter, opponents, { isRematch: true, ...details });
  await confirm([opponents].flat()[0], id);
  return id;
}

export async function playMatches(count: number, ...match: Parameters<typeof playMatch>) {
  for (let played = 0; played < count; played++) await playMatch(...match);
}

export function matchOf(player: Player, id: string) {
  return player.call(matchesApi.get, { params: { id } });
}

/** Tennis singles, unless the query says otherwise. */
export function rankingOf(player: Player, query: object = {}) {
  return player.call(rankingApi.list, {
    query: { sport: 'tennis', discipline: 'singles', ...query },
  });
}

export function pointsOf(players: Player[], query?: object) {
  return Promise.all(
    players.map(async (player) => (await rankingOf(player, query)).mine?.points ?? 0),
  );
}

export async function historyOf(player: Player) {
  return (await player.call(historyApi.list, { query: {} })).items;
}

export function dispute(player: Player, id: string, reason: DisputeReason = 'score', version = 1) {
  return player.call(matchesApi.dispute, { params: { id }, body: { version, reason } });
}

export function writeNote(player: Player, id: string, note: string) {
  return player.call(matchesApi.setNote, { params: { id }, body: { note } });
}
