/** What the people of a weekly game do at random, whether or not they may. */
import { blocksApi } from '@core/api/blocks';
import { invitesApi } from '@core/api/invites';
import { daysAfter } from '@core/time';
import { openSession } from '@server/accounts/sessions';
import { changeAccount } from '@server/standing/changeAccount';
import { clientFor } from '../../support/client';
import * as games from '../../support/games';
import { inHours, join, propose, withdraw } from '../../support/invites';
import { follow, linkTo } from '../../support/links';
import type { TestUser } from '../../support/server';
import { whoIs, type GameTables, type GameWorld } from './gameWorld';

type Scene = GameWorld &
  GameTables & { host: TestUser; anyone: TestUser; oneWhoIs: (...answers: string[]) => TestUser };

function action(weight: number, request: (scene: Scene) => Promise<unknown>) {
  function run(world: GameWorld, tables: GameTables) {
    const { players, chance } = world;
    const anyone = chance.choice(players)!;
    const shuffled = chance.shuffle(players);
    const scene = {
      ...world,
      ...tables,
      anyone,
      host: players.find(({ id }) => id === tables.date.hostId)!,
      oneWhoIs: (...answers: string[]) =>
        shuffled.find(({ id }) => whoIs(tables, ...answers).includes(id)) ?? anyone,
    };
    return world.send(() => request(scene));
  }
  return { weight, run };
}

/** The game would end with its host if no other regular were In, and the run with it. */
async function suspendAndRestore({ server, host, regulars, seats, oneWhoIs }: Scene) {
  const player = oneWhoIs('accepted');
  const isIn = ({ userId }) =>
    seats.some((seat) => seat.userId === userId && seat.answer === 'accepted');
  if (player === host && !regulars.some((other) => other.userId !== host.id && isIn(other))) return;
  await server.act(async (ctx) => {
    await changeAccount(ctx, player.id, { kind: 'suspended' });
    await changeAccount(ctx, player.id, { kind: 'restored' });
    Object.assign(player, clientFor(server.url, await openSession(ctx, player.id)));
  });
}

export const GAME_ACTIONS = {
  sayIn: action(24, ({ date, oneWhoIs }) =>
    games.sayIn(oneWhoIs('asked', 'declined', 'waiting'), date),
  ),
  dropOut: action(4, ({ date, oneWhoIs }) => games.sayOut(oneWhoIs('accepted'), date)),
  sayOut: action(2, ({ date, anyone }) => games.sayOut(anyone, date)),
  answerOldDate: action(1, ({ dates, anyone }) => games.sayIn(anyone, dates[0])),
  join: action(5, ({ date, players, seats, anyone }) =>
    join(players.find(({ id }) => seats.every(({ userId }) => userId !== id)) ?? anyone, date),
  ),
  followLink: action(3, async ({ date, host, anyone }) =>
    follow(anyone, await linkTo(host, 'match', date)),
  ),
  approve: action(4, ({ date, host, oneWhoIs }) =>
    games.judge(host, date, oneWhoIs('requested'), 'accepted'),
  ),
  decline: action(1, ({ date, host, oneWhoIs }) =>
    games.judge(host, date, oneWhoIs('requested'), 'declined'),
  ),
  invite: action(1, ({ date, host, anyone }) =>
    host.call(invitesApi.addPlayer, { params: date, body: { playerId: anyone.id } }),
  ),
  addRegular: action(4, ({ date, host, anyone }) => games.addRegular(host, date, anyone)),
  leave: action(1, ({ date, anyone }) => games.removeRegular(anyone, date, anyone)),
  removePlayer: action(1, ({ date, host, anyone }) => games.removePlayer(host, date, anyone)),
  handOver: action(2, ({ date, host, anyone }) => games.handOver(host, date, anyone)),
  addGuest: action(2, ({ date, host, chance }) =>
    games.addGuest(host, date, `Guest ${chance.int(1, 9)}`, chance.bool()),
  ),
  removeGuest: action(2, ({ date, host, guests }) =>
    games.removeGuest(host, date, guests[0] ?? date),
  ),
  changePlaces: action(2, ({ date, host, chance }) =>
    games.editGame(host, date, { places: chance.int(2, 5) }),
  ),
  endAndRestart: action(1, async ({ date, host }) => {
    await games.editGame(host, date, { isWeekly: false });
    await games.editGame(host, date, { isWeekly: true });
  }),
  moveWeek: action(1, ({ date, host }) =>
    propose(host, date, { startsAt: inHours(25, date.startsAt) }),
  ),
  withdrawOrSkip: action(2, ({ date, oneWhoIs }) => withdraw(oneWhoIs('accepted'), date)),
  skipAhead: action(1, ({ date, host, usual, chance }) =>
    games.setWeek(host, date, daysAfter(usual!.day, 7 * chance.int(0, 2)), true),
  ),
  playAfterAll: action(2, ({ date, host, usual }) =>
    games.setWeek(host, date, usual!.skippedDays[0] ?? usual!.day, false),
  ),
  markOut: action(1, ({ date, host, anyone }) => games.markOut(host, date, anyone)),
  block: action(2, ({ anyone, oneWhoIs }) =>
    anyone.call(blocksApi.block, { params: oneWhoIs('accepted', 'queued', 'requested') }),
  ),
  unblock: action(2, async ({ blocks: [block], players }) =>
    players
      .find(({ id }) => id === block?.blockerId)
      ?.call(blocksApi.unblock, { params: { id: block.blockedId } }),
  ),
  suspend: action(1, suspendAndRestore),
  play: action(2, ({ server, date }) => {
    server.clock.set(date.startsAt);
    return server.sweep();
  }),
};
