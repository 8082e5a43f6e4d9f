import { matchesApi } from '@core/api/matches';
import { historyApi } from '@core/api/matchHistory';
import { rankingApi } from '@core/api/ranking';
import { CITIES } from '../../../support/database';
import { logWin, matchBody, playMatch } from '../../../support/matches';
import type { AreaWalk, Expectation } from '../world';

const own = { access: 'active', adult: 200, youth: 200 } as const;
const results = { ...own, blocked: 200 };
const closed = { access: 'active', adult: 404, youth: 404 } as const;
const singles = { sport: 'tennis', discipline: 'singles' };

function aimedAtMatch(id: string, body: object): Expectation[] {
  const params = { id };
  return [
    { route: matchesApi.get, input: { params } },
    { route: matchesApi.edit, input: { params, body: { ...body, version: 1 } } },
    { route: matchesApi.withdraw, input: { params } },
    { route: matchesApi.confirm, input: { params, body: { version: 1 } } },
    { route: matchesApi.dispute, input: { params, body: { version: 1, reason: 'score' } } },
    { route: matchesApi.setNote, input: { params, body: { note: 'Mine now' } } },
    { route: matchesApi.report, input: { params, body: { reason: 'untrue' } } },
  ].map((call) => ({ ...call, ...closed }));
}

function aimedAtPlayer(player, statuses: { adult: number; youth: number }): Expectation[] {
  const { id } = player;
  const logging = { access: 'player', ...statuses, blocked: statuses.adult } as const;
  const against = { query: { opponentId: id } };
  return [
    { route: matchesApi.log, input: () => ({ body: matchBody(player) }), ...logging, blocked: 404 },
    { route: matchesApi.stakes, input: { query: { ...singles, opponentIds: [id] } }, ...logging },
    {
      route: matchesApi.prefill,
      input: { query: { playerIds: [id] } },
      ...results,
      access: 'player',
    },
    { route: historyApi.playerRecord, input: { params: { id } }, ...own, ...statuses },
    { route: historyApi.list, input: against, ...results },
    { route: historyApi.record, input: against, ...results },
    { route: historyApi.export, input: against, ...results },
  ];
}

export const walk: AreaWalk = async ({ owner, partner, child, childFriend }) => {
  await playMatch(owner, partner);
  await playMatch(child, childFriend);
  const later = { playedOn: '2024-05-02' };
  return [
    ...aimedAtMatch(await logWin(owner, partner, later), matchBody(partner)),
    ...aimedAtMatch(await logWin(child, childFriend, later), matchBody(childFriend)),
    ...aimedAtPlayer(owner, { adult: 200, youth: 404 }),
    ...aimedAtPlayer(child, { adult: 404, youth: 200 }),
    { route: matchesApi.usualPlayers, ...own, access: 'player' },
    {
      route: matchesApi.playersOfOtherSports,
      input: { query: { sport: 'padel', name: owner.name } },
      ...own,
      access: 'player',
    },
    { route: historyApi.awaitingMe, ...own },
    { route: rankingApi.pointsHistory, ...own },
    { route: rankingApi.list, input: { query: singles }, ...results },
    { route: rankingApi.list, input: { query: { ...singles, band: 'u16' } }, ...own, adult: 404 },
    {
      route: rankingApi.list,
      input: { query: { ...singles, band: 'adult' } },
      ...results,
      youth: 404,
    },
    {
      route: rankingApi.publicPage,
      input: { params: { ...singles, cityId: CITIES.lisbon } },
      ...own,
      access: 'public',
      youth: 404,
    },
  ];
};
