/** What an Americano needs to know of the game that it is played at. */
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../context';
import { gameGuests, invites, seats } from '../invites/tables';
import type { ViewerRef } from '../visibility/reach';

const seatsIn = (gameId: SQLWrapper | string): SQL => sql`from ${seats} seat
  join ${invites} game on game.id = seat.invite_id
  where game.id = ${gameId} and (seat.answer = 'accepted' or seat.user_id = game.host_id)`;

/** Its host counts even in a week that they don't play. */
export function isInGame(viewer: ViewerRef, gameId: SQLWrapper): SQL {
  return sql`exists (select ${seatsIn(gameId)} and seat.user_id = ${viewer.id} and game.pool = ${viewer.pool})`;
}

/** Nothing unless the viewer is In it. */
export async function findOwnGame(
  { db }: Context,
  viewer: ViewerRef,
  gameId: string,
): Promise<Pick<typeof invites.$inferSelect, 'id' | 'sport'> | undefined> {
  const [game] = await db
    .select({ id: invites.id, sport: invites.sport })
    .from(invites)
    .where(and(eq(invites.id, gameId), isInGame(viewer, sql`invites.id`)));
  return game;
}

/** The accounts that are In, in the order that they came. */
export async function playersIn({ db }: Context, gameId: string | null): Promise<string[]> {
  if (!gameId) return [];
  const rows = await db
    .select({ userId: seats.userId })
    .from(seats)
    .where(and(eq(seats.inviteId, gameId), eq(seats.answer, 'accepted')))
    .orderBy(seats.turn, seats.listedAt, seats.userId);
  return rows.map(({ userId }) => userId);
}

export function guestsIn(
  { db }: Context,
  gameId: string,
): Promise<(typeof gameGuests.$inferSelect)[]> {
  return db
    .select()
    .from(gameGuests)
    .where(eq(gameGuests.inviteId, gameId))
    .orderBy(gameGuests.name);
}

/** Those for whom `isInGame` holds. */
export async function followersOf({ db }: Context, gameId: string | null): Promise<string[]> {
  if (!gameId) return [];
  const { rows } = await db.execute<{ id: string }>(
    sql`select seat.user_id as id ${seatsIn(gameId)}`,
  );
  return rows.map(({ id }) => id);
}
