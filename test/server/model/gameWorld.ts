/** Nine players around one weekly game for four. */
import { gameGuests, invites, regulars, seats, weeklyGames } from '@server/invites/tables';
import { notices } from '@server/notices/tables';
import { blocks } from '@server/visibility/tables';
import { eq, inArray } from 'drizzle-orm';
import { Random } from 'random';
import { addPlayers, weeklyGame } from '../../support/games';
import type { serverAt } from '../club/stoppedClock';
import { sendingAtTimesTwice } from './runChecked';

export async function openGameWorld(server: Awaited<ReturnType<typeof serverAt>>, seed: number) {
  const chance = new Random(seed);
  const players = await addPlayers(server, 9);
  const ids = players.map(({ id }) => id);
  const { id } = await weeklyGame(players[0], players.slice(1, 7), {
    startsAt: '2027-03-23T19:00:00Z',
  });
  return {
    server,
    chance,
    players,
    send: sendingAtTimesTwice(chance),
    readTables: () =>
      server.act(async ({ db }) => {
        const dates = await db
          .select()
          .from(invites)
          .where(eq(invites.seriesId, id))
          .orderBy(invites.version);
        const date = dates.at(-1)!;
        return {
          dates,
          date,
          usual: (await db.select().from(weeklyGames).where(eq(weeklyGames.id, id))).at(0),
          seats: await db
            .select()
            .from(seats)
            .where(eq(seats.inviteId, date.id))
            .orderBy(seats.turn),
          guests: await db
            .select()
            .from(gameGuests)
            .where(eq(gameGuests.inviteId, date.id))
            .orderBy(gameGuests.name),
          regulars: await db.select().from(regulars).where(eq(regulars.gameId, id)),
          blocks: await db
            .select()
            .from(blocks)
            .where(inArray(blocks.blockerId, ids))
            .orderBy(blocks.createdAt),
          notices: await db.select().from(notices).where(inArray(notices.userId, ids)),
        };
      }),
  };
}

export type GameWorld = Awaited<ReturnType<typeof openGameWorld>>;
export type GameTables = Awaited<ReturnType<GameWorld['readTables']>>;

/** The ids of those whose answer to the latest date is one of these, in their turn. */
export const whoIs = ({ seats }: GameTables, ...answers: string[]) =>
  seats.filter(({ answer }) => answers.includes(answer)).map(({ userId }) => userId);
