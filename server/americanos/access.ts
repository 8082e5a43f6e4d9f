/** An Americano is for its starter, its players and whoever is In its game. Any of them may change it. */
import { Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { DAYS_TO_CHANGE, tableOf } from '@core/tournament/americano';
import { addDays } from 'date-fns/addDays';
import { eq, sql, type SQL } from 'drizzle-orm';
import { compact, uniq } from 'es-toolkit';
import type { Context } from '../context';
import type { ViewerRef } from '../visibility/reach';
import { followersOf, isInGame } from './game';
import { readAmericano, type StoredAmericano } from './stored';
import { americanoPlayers, americanos } from './tables';

/** A condition on `americanos`: those in a user's History. */
export function startedOrPlayedBy(userId: string): SQL {
  return sql`americanos.id = any(array(
    select americano_id from ${americanoPlayers} where user_id = ${userId}
    union select own.id from ${americanos} own where own.starter_id = ${userId}))`;
}

export function loadVisible(ctx: Context, viewer: ViewerRef, id: string): Promise<StoredAmericano> {
  const takesPart = sql`(americanos.starter_id = ${viewer.id}
    or exists (select from ${americanoPlayers} where americano_id = ${id} and user_id = ${viewer.id})
    or ${isInGame(viewer, sql`americanos.game_id`)})`;
  return readAmericano(ctx, eq(americanos.id, id), takesPart);
}

/** Changes to one Americano take turns. It is read after the wait, in a statement of its own. */
export async function lockVisible(
  ctx: Context,
  viewer: ViewerRef,
  id: string,
): Promise<StoredAmericano> {
  await ctx.db
    .select({ id: americanos.id })
    .from(americanos)
    .where(eq(americanos.id, id))
    .for('no key update');
  return loadVisible(ctx, viewer, id);
}

export async function lockOwn(
  ctx: Context,
  viewer: ViewerRef,
  id: string,
): Promise<StoredAmericano> {
  const stored = await lockVisible(ctx, viewer, id);
  if (stored.starterId !== viewer.id)
    throw new Refusal('forbidden', t('Only the player who started it can do this.'));
  return stored;
}

/** Someone who has crossed the youth line since keeps it only as a record. */
export function mayChange({ now }: Context, viewer: ViewerRef, stored: StoredAmericano): boolean {
  return viewer.pool === stored.pool && now < addDays(stored.changedAt, DAYS_TO_CHANGE);
}

export function holdsOthersScores(stored: StoredAmericano): boolean {
  const others = stored.players.filter(({ userId }) => userId && userId !== stored.starterId);
  return tableOf(stored).some((row) => row.played > 0 && others.some(({ id }) => id === row.id));
}

export async function tellEveryone(ctx: Context, stored: StoredAmericano): Promise<void> {
  const userIds = await followersOf(ctx, stored.gameId);
  const playerIds = compact(stored.players.map(({ userId }) => userId));
  ctx.tell(uniq([stored.starterId, ...playerIds, ...userIds]), { type: 'changed' });
}
