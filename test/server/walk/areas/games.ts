import { gamesApi, mailAnswerApi } from '@core/api/games';
import { signSeat } from '@server/notices/answerLink';
import { weeklyGame } from '../../../support/games';
import type { AreaWalk } from '../world';

const closed = { access: 'active', adult: 404, youth: 404 } as const;
const closedForAdults = { access: 'adult', adult: 404, youth: 403 } as const;

export const walk: AreaWalk = async ({ server, owner, partner, child }) => {
  const games = [await weeklyGame(owner, [partner]), await weeklyGame(child, [])];
  const seat = { id: games[0].id, playerId: partner.id };
  const signed = await server.act((ctx) => signSeat(ctx, seat));
  const query = { answer: 'declined', version: 1 };
  return [
    { route: gamesApi.mine, access: 'active', adult: 200, youth: 200 },
    ...games.flatMap(({ id }) => {
      const params = { id, playerId: partner.id, guestId: id, day: '2031-03-25' };
      return [
        { route: gamesApi.edit, input: { params, body: { places: 6 } }, ...closed },
        { route: gamesApi.setWeek, input: { params, body: { isSkipped: true } }, ...closed },
        { route: gamesApi.markOut, input: { params }, ...closed },
        { route: gamesApi.requests, input: { params }, ...closed },
        {
          route: gamesApi.answerRequest,
          input: { params, body: { answer: 'accepted' } },
          ...closed,
        },
        { route: gamesApi.removePlayer, input: { params }, ...closed },
        { route: gamesApi.handOver, input: { params, body: { playerId: partner.id } }, ...closed },
        { route: gamesApi.addRegular, input: { params }, ...closed },
        { route: gamesApi.removeRegular, input: { params }, ...closed },
        { route: gamesApi.addGuest, input: { params, body: { name: 'Zé' } }, ...closedForAdults },
        { route: gamesApi.removeGuest, input: { params }, ...closedForAdults },
      ];
    }),
    ...[mailAnswerApi.ask, mailAnswerApi.answer].flatMap((route) => [
      {
        route,
        input: { params: signed, query },
        access: 'public' as const,
        adult: 200,
        youth: 200,
      },
      {
        route,
        input: { params: { ...signed, playerId: owner.id }, query },
        ...closed,
        access: 'public' as const,
      },
    ]),
  ];
};
