import { accessRefusal } from '@core/api/access';
import { Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { and, eq, not } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { MINUTES_IN_DAY, spendAllowance, type Allowance } from '../accounts/throttle';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { playsWith } from '../invites/playsWith';
import { requirePlayers } from '../invites/requirePlayers';
import { notifyGuardians } from '../notices/notifyGuardians';
import { onlyConnectionsReason, takesMessagesFrom } from '../visibility/reach';
import { pairKeyOf } from './membership';
import { threadMembers, threads } from './tables';

export const NEW_CHATS: Allowance = {
  name: 'new-chats',
  uses: 50,
  minutes: MINUTES_IN_DAY,
  reason: () => t('You’ve started many chats today. You can start more tomorrow.'),
};

export async function requireMayStartChat(
  ctx: Context,
  viewer: Viewer,
  playerId: string,
): Promise<void> {
  if (playerId === viewer.id) throw new Refusal('invalid', t('You can’t message yourself.'));
  // Hiding keeps strangers away, and someone whom they have chosen to play is none.
  const purpose = (await playsWith(ctx, viewer.id, playerId)) ? 'reply' : 'approach';
  await requirePlayers(ctx, viewer, purpose, [playerId]);
  const [closed] = await ctx.db
    .select({ name: users.name })
    .from(users)
    .where(and(eq(users.id, playerId), not(takesMessagesFrom(viewer))));
  if (closed) throw new Refusal('forbidden', onlyConnectionsReason(closed.name));
  const refusal = accessRefusal('player', viewer);
  if (refusal) throw refusal;
}

function tellGuardians(ctx: Context, userIds: string[]): Promise<void> {
  const linkTo = (childId: string): string => `/guardian/children/${childId}?view=chats`;
  return notifyGuardians(ctx, userIds, { kind: 'childHasNewChat' }, linkTo);
}

/** Makes the pair's thread, unless the other player has just done so. */
export async function startChat(ctx: Context, viewer: Viewer, playerId: string): Promise<void> {
  await requireMayStartChat(ctx, viewer, playerId);
  const [thread] = await ctx.db
    .insert(threads)
    .values({ pairKey: pairKeyOf(viewer, playerId), pool: viewer.pool })
    .onConflictDoNothing()
    .returning();
  if (!thread) return;

  await spendAllowance(ctx, NEW_CHATS, viewer.id);
  const membership = { threadId: thread.id, joinedAt: ctx.now };
  await ctx.db.insert(threadMembers).values([
    { ...membership, userId: viewer.id, otherId: playerId },
    { ...membership, userId: playerId, otherId: viewer.id },
  ]);
  await tellGuardians(ctx, [viewer.id, playerId]);
}

/** Puts a game's thread in the chat list of those whom this is the first message to reach. */
export async function addReaders(
  ctx: Context,
  { threadId, number }: { threadId: string; number: number },
  readerIds: string[],
): Promise<void> {
  const membership = { threadId, joinedAt: ctx.now, readNumber: number - 1 };
  const added = await ctx.db
    .insert(threadMembers)
    .values(readerIds.map((userId) => ({ ...membership, userId })))
    .onConflictDoNothing()
    .returning();
  await tellGuardians(
    ctx,
    added.map(({ userId }) => userId),
  );
}
