/** Turns the players that a device names into accounts and guests. */
import type { NewPlayer } from '@core/api/americanos';
import { Refusal } from '@core/api/errors';
import { REMOVED_NAME } from '@core/api/texts';
import { t } from '@core/language';
import { firstName } from '@core/text';
import { withoutContacts } from '@core/tournament';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { reachable, type ViewerRef } from '../visibility/reach';
import { playersIn } from './game';
import type { StoredPlayer } from './stored';
import { americanoPlayers } from './tables';

function guestName({ name, userId }: NewPlayer): string {
  const kept = withoutContacts(name).replace(/\s+/g, ' ').trim();
  if (!kept) throw new Refusal('invalid', t('Enter a name.'));
  // The account can't delete a guest, so its full name isn't kept.
  return userId ? firstName(kept) : kept;
}

/**
 * Only being In the game puts an Americano in someone else's History. Anyone who has dropped out
 * since the device last heard plays as a guest, so that a list from offline is never refused.
 */
export async function toStoredPlayers(
  ctx: Context,
  viewer: ViewerRef,
  gameId: string | null,
  named: NewPlayer[],
): Promise<StoredPlayer[]> {
  const userIds = await playersIn(ctx, gameId);
  const accounts = await ctx.db
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, [viewer.id, ...userIds]), reachable(viewer, 'record')));
  return named.map((player) => ({
    id: player.id,
    hasLeft: false,
    ...(accounts.some(({ id }) => id === player.userId)
      ? { userId: player.userId, name: '' }
      : { userId: null, name: guestName(player) }),
  }));
}

export async function insertPlayers(
  { db }: Context,
  viewer: ViewerRef,
  americanoId: string,
  added: StoredPlayer[],
  firstPosition: number,
): Promise<void> {
  const inserted = await db
    .insert(americanoPlayers)
    .values(
      added.map((player, at) => ({
        ...player,
        americanoId,
        addedById: viewer.id,
        position: firstPosition + at,
        startedAt: sql`(select started_at from americanos where id = ${americanoId})`,
      })),
    )
    .onConflictDoNothing()
    .returning({ id: americanoPlayers.id });
  if (inserted.length < added.length)
    throw new Refusal('conflict', t('This player is on the list already.'));
}

/** Takes down every name that this user typed. */
export async function unnameAmericanoGuests({ db }: Context, userId: string): Promise<void> {
  await db
    .update(americanoPlayers)
    .set({ name: REMOVED_NAME })
    .where(and(eq(americanoPlayers.addedById, userId), isNull(americanoPlayers.userId)));
}
