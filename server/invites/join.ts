/** Joining a match by its host's link. */
import { notFound } from '@core/api/errors';
import { changedRefusal, hasPlace, linkRefusal } from '@core/invites';
import { and, not } from 'drizzle-orm';
import { spendAllowance } from '../accounts/throttle';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { INVITE_ALLOWANCE } from './createPlan';
import { hasBlockWith, isTurnedAway } from './games/admission';
import { enrolRegular } from './games/regulars';
import { seatOf, takePlace } from './places';
import { lockInvite } from './load';
import { isParticipant } from './participation';
import type { InviteRow, PlayerRow } from './read';

const hasJoined = (player: PlayerRow): boolean => hasPlace(player) || player.answer === 'queued';

export function hasNoUseForLink({ opening }: InviteRow, player: PlayerRow): boolean {
  return opening?.weekly ? player.isRegular : hasJoined(player);
}

/**
 * The link counts as the host's invite, so the level range, the city and approval don't apply.
 * A weekly game's makes a regular.
 */
export async function joinAsHostsGuest(
  ctx: Context,
  viewer: Viewer,
  host: Viewer,
  inviteId: string,
  seenVersion: number,
): Promise<void> {
  await spendAllowance(ctx, INVITE_ALLOWANCE, viewer.id);
  const mayBeSeen = and(isParticipant(host), not(isTurnedAway(viewer.id)));
  const { row, invite } = await lockInvite(ctx, host, inviteId, mayBeSeen);
  const seat = seatOf(row, viewer.id);
  if (seat && hasNoUseForLink(row, seat)) return;
  if (await hasBlockWith(ctx, viewer.id, row.players)) throw notFound('match');
  const refusal = linkRefusal(invite, ctx.now) ?? changedRefusal(invite, seenVersion);
  if (refusal) throw refusal;
  if (row.opening?.weekly) await enrolRegular(ctx, row, viewer.id);
  if (!seat || !hasJoined(seat)) await takePlace(ctx, row, viewer.id);
}
