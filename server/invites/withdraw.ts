import {
  closedRefusal,
  hasPlace,
  inviteLink,
  isOutOf,
  stillIn,
  withdrawalCancels,
} from '@core/invites';
import { isImminent } from '@core/schedule';
import { and, eq, gt, notInArray, or, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { notify, withdrawNotices } from '../notices/notify';
import { quoteEvent } from '../notices/quotes';
import type { ViewerRef } from '../visibility/reach';
import { passGameOn } from './games/handOver';
import { sayOut } from './games/inOrOut';
import { openDueDates } from './games/series';
import { skipComingDate } from './games/skippedWeeks';
import { announce, flagAnswer, whenOf, type InviteNoticeKind } from './news';
import { cancelInvite, dropPlayer, giveUpPlace } from './places';
import { settleProposal } from './proposals';
import { loadInviteRow, lockInvite, lockInviteRow, type LockedInvite } from './load';
import { isParticipant, mayHaveLeft } from './participation';
import { toInvite, type InviteRow } from './read';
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
  const { row, invite } = locked;
  if (isOutOf(invite)) return null;
  const refusal = closedRefusal(invite, ctx.now);
  if (refusal) throw refusal;
  if (row.opening && !withdrawalCancels(invite)) await sayOut(ctx, viewer, row);
  else if (row.opening?.weekly) await skipComingDate(ctx, viewer, row);
  else {
    const kind = await leaveOrCancel(ctx, viewer, locked);
    await flagAnswer(ctx, inviteId, viewer.id);
    await announce(ctx, row, viewer.id, kind);
  }
  await settleProposal(ctx, viewer, row);
  return row;
}

/** Locks, one after another, a player's live matches still to come that pass a condition on `seats`. */
export async function* lockComing(
  ctx: Context,
  player: ViewerRef,
  only?: SQL,
): AsyncGenerator<LockedInvite> {
  await openDueDates(ctx, player.id);
  const doneIds: string[] = [];
  // Read again until none is new: a game that is skipped while we wait for it has another date.
  for (;;) {
    const coming = await ctx.db
      .select({ id: seats.inviteId })
      .from(seats)
      .where(
        and(
          eq(seats.userId, player.id),
          gt(seats.startsAt, ctx.now),
          notInArray(seats.inviteId, doneIds),
          only,
        ),
      )
      .orderBy(seats.inviteId);
    if (coming.length === 0) return;
    for (const { id } of coming) {
      doneIds.push(id);
      const row = await lockInviteRow(ctx, id);
      const invite = toInvite(player, row, ctx.now);
      if (invite.me && !closedRefusal(invite, ctx.now)) yield { row, invite };
    }
  }
}

/** A group's game goes on without its host, if anyone can take it over. */
async function leaveGroup(
  ctx: Context,
  player: ViewerRef,
  { row, invite }: LockedInvite,
): Promise<void> {
  const me = invite.me!;
  if (me.isHost && !(await passGameOn(ctx, row))) {
    await cancelInvite(ctx, row.id);
    return announce(ctx, row, player.id, 'inviteCancelled');
  }
  await dropPlayer(ctx, row, player.id);
  if (hasPlace(me)) await announce(ctx, row, player.id, 'playerLeft');
}

/** Only those who had agreed to meet the player are told, so that nobody waits at a court. */
export async function withdrawQuietly(
  ctx: Context,
  player: ViewerRef,
  { row, invite }: LockedInvite,
): Promise<void> {
  if (row.opening?.isGroup) return leaveGroup(ctx, player, { row, invite });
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
