import type { Invite } from '@core/api/invites';
import { closedRefusal, withdrawalCancels } from '@core/invites';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { withdrawNotices } from '../notices/notify';
import type { Onlooker } from '../visibility/reach';
import { announce, flagAnswer, inviteLink } from './news';
import { giveUpPlace } from './places';
import { lockInvite, type InviteRow } from './read';
import { invites, seats } from './tables';

async function stepOut(
  ctx: Context,
  viewer: Onlooker,
  { row, invite }: { row: InviteRow; invite: Invite },
): Promise<string> {
  if (withdrawalCancels(invite)) {
    await ctx.db.update(invites).set({ isCancelled: true }).where(eq(invites.id, row.id));
    return '{name} cancelled the match on {when}.';
  }
  await giveUpPlace(ctx, row, viewer.id);
  return '{name} left the match on {when}.';
}

/** Cancels the match, or leaves one that can go on without this player. */
export async function withdrawFromInvite(
  ctx: Context,
  viewer: Onlooker,
  inviteId: string,
): Promise<void> {
  const locked = await lockInvite(ctx, viewer, inviteId);
  const refusal = closedRefusal(locked.invite, ctx.now);
  if (refusal) throw refusal;
  const wording = await stepOut(ctx, viewer, locked);
  await flagAnswer(ctx, inviteId, viewer.id);
  await announce(ctx, locked.row, viewer.id, wording);
}

/**
 * Takes a player out of every match still to come, or those that pass a condition on `seats`.
 * Only those who had agreed to meet them are told, so that nobody waits at a court.
 */
export async function withdrawFromAll(ctx: Context, player: Onlooker, only?: SQL): Promise<void> {
  const coming = await ctx.db
    .select({ inviteId: seats.inviteId })
    .from(seats)
    .where(and(eq(seats.userId, player.id), gt(seats.startsAt, ctx.now), only))
    .orderBy(seats.inviteId);
  for (const { inviteId } of coming) {
    const { row, invite } = await lockInvite(ctx, player, inviteId);
    if (closedRefusal(invite, ctx.now)) continue;
    const wording = await stepOut(ctx, player, { row, invite });
    // A moved invite may have been agreed at its earlier time.
    if (invite.status === 'accepted' || invite.version > 1) {
      await announce(ctx, row, player.id, wording);
    } else {
      const concernedIds = withdrawalCancels(invite)
        ? row.players.map(({ id }) => id)
        : [player.id];
      await withdrawNotices(ctx, concernedIds, inviteLink(inviteId));
    }
  }
}
