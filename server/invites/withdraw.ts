import { closedRefusal, inviteLink, isOutOf, stillIn, withdrawalCancels } from '@core/invites';
import { isImminent } from '@core/schedule';
import { and, eq, gt, or, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { notify, withdrawNotices } from '../notices/notify';
import { quoteEvent } from '../notices/quotes';
import type { ViewerRef } from '../visibility/reach';
import { announce, flagAnswer, whenOf, type InviteNoticeKind } from './news';
import { cancelInvite, giveUpPlace } from './places';
import { settleProposal } from './proposals';
import {
  isParticipant,
  loadInviteRow,
  lockInvite,
  mayHaveLeft,
  type InviteRow,
  type LockedInvite,
} from './read';
import { seats } from './tables';

async function leaveOrCancel(
  ctx: Context,
  viewer: ViewerRef,
  { row, invite }: LockedInvite,
): Promise<InviteNoticeKind> {
  if (withdrawalCancels(invite)) {
    await cancelInvite(ctx, row.id);
    return 'inviteCancelled';
  }
  await giveUpPlace(ctx, row, viewer.id);
  return 'playerLeft';
}

/** Cancels the match, or leaves one that can go on without this player. Returns it, unless they were out already. */
export async function withdrawFromInvite(
  ctx: Context,
  viewer: ViewerRef,
  inviteId: string,
): Promise<InviteRow | null> {
  const locked = await lockInvite(
    ctx,
    viewer,
    inviteId,
    or(isParticipant(viewer), mayHaveLeft(viewer)),
  );
  if (isOutOf(locked.invite)) return null;
  const refusal = closedRefusal(locked.invite, ctx.now);
  if (refusal) throw refusal;
  const kind = await leaveOrCancel(ctx, viewer, locked);
  await flagAnswer(ctx, inviteId, viewer.id);
  await announce(ctx, locked.row, viewer.id, kind);
  await settleProposal(ctx, viewer, locked.row);
  return locked.row;
}

/** Locks, one after another, a player's live matches still to come that pass a condition on `seats`. */
export async function* lockComing(
  ctx: Context,
  player: ViewerRef,
  only?: SQL,
): AsyncGenerator<LockedInvite> {
  const coming = await ctx.db
    .select({ inviteId: seats.inviteId })
    .from(seats)
    .where(and(eq(seats.userId, player.id), gt(seats.startsAt, ctx.now), only))
    .orderBy(seats.inviteId);
  for (const { inviteId } of coming) {
    const locked = await lockInvite(ctx, player, inviteId);
    if (!closedRefusal(locked.invite, ctx.now)) yield locked;
  }
}

/** Only those who had agreed to meet the player are told, so that nobody waits at a court. */
export async function withdrawQuietly(
  ctx: Context,
  player: ViewerRef,
  { row, invite }: LockedInvite,
): Promise<void> {
  const kind = await leaveOrCancel(ctx, player, { row, invite });
  const cancels = withdrawalCancels(invite);
  const concerned = row.players.filter(({ id }) => cancels || id === player.id);
  if (concerned.some(({ isAgreed }) => isAgreed)) await announce(ctx, row, player.id, kind);
  else
    await withdrawNotices(
      ctx,
      concerned.map(({ id }) => id),
      inviteLink(row.id),
    );
  await settleProposal(ctx, player, row);
}

/** Takes a player out of every match still to come. */
export async function withdrawFromAll(ctx: Context, player: ViewerRef): Promise<void> {
  for await (const locked of lockComing(ctx, player)) await withdrawQuietly(ctx, player, locked);
}

/** Cancels a fixture's invite that its event has overtaken. */
export async function callOffInvite(ctx: Context, inviteId: string): Promise<void> {
  await cancelInvite(ctx, inviteId);
  const row = await loadInviteRow(ctx, inviteId);
  await notify(
    ctx,
    stillIn(row.players).map(({ id }) => id),
    {
      kind: 'fixturePlanCalledOff',
      event: (await quoteEvent(ctx, row.fixture!.tournamentId))!,
      when: whenOf(row),
      link: inviteLink(inviteId),
      isUrgent: isImminent(row, ctx.now),
    },
  );
}
