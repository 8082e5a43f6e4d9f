/** Taking a free place in a match without waiting to be asked. */
import { changedRefusal, extraPlayerRefusal, sideWithRoom, stillIn } from '@core/invites';
import { notFound } from '@core/api/errors';
import { spendAllowance } from '../accounts/throttle';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { blockedWith } from '../visibility/reach';
import { INVITE_ALLOWANCE } from './createPlan';
import { announce, flagAnswer, isParticipantRow } from './news';
import { changePlacesLeft } from './places';
import { lockInvite, type InviteRow } from './read';
import { seats } from './tables';
import { tellGuardians } from './tellGuardians';

/** The caller holds the invite's lock, and has seen that there is room. */
export async function takePlace(ctx: Context, viewer: Viewer, row: InviteRow): Promise<void> {
  await ctx.db.insert(seats).values({
    inviteId: row.id,
    userId: viewer.id,
    side: sideWithRoom(row.players),
    answer: 'accepted',
    startsAt: row.startsAt,
    box: 'received',
    listedAt: ctx.now,
    isSeen: true,
  });
  await changePlacesLeft(ctx, row, -1);
  await tellGuardians(ctx, viewer, row.id);
  await flagAnswer(ctx, row.id, viewer.id);
  await announce(ctx, row, viewer.id, 'playerJoined');
}

/** The host's link counts as their invite, so neither the level range nor the city applies. */
export async function joinAsHostsGuest(
  ctx: Context,
  viewer: Viewer,
  host: Viewer,
  inviteId: string,
  seenVersion: number,
): Promise<void> {
  await spendAllowance(ctx, INVITE_ALLOWANCE, viewer.id);
  const { row, invite } = await lockInvite(ctx, host, inviteId);
  if (stillIn(row.players).some(({ id }) => id === viewer.id)) return;
  const playerIds = row.players.map(({ id }) => id);
  if ((await blockedWith(ctx, [viewer.id], playerIds)).length > 0) throw notFound('match');
  const refusal = extraPlayerRefusal(invite, ctx.now) ?? changedRefusal(invite, seenVersion);
  if (refusal) throw refusal;
  // They may have said no before.
  await ctx.db.delete(seats).where(isParticipantRow(inviteId, viewer.id));
  await takePlace(ctx, viewer, row);
}
