/** A player's answer for one date, which they can change until it starts. */
import { Refusal } from '@core/api/errors';
import type { InviteAnswer } from '@core/api/invites';
import { changedRefusal, closedRefusal, hasPlace } from '@core/invites';
import { t } from '@core/language';
import { spendAllowance } from '../../accounts/throttle';
import type { Context } from '../../context';
import type { ViewerRef } from '../../visibility/reach';
import { INVITE_ALLOWANCE } from '../createPlan';
import { announce, flagAnswer, isParticipantRow } from '../news';
import { giveUpPlace, seatOf, takePlace } from '../places';
import type { LockedInvite } from '../load';
import type { InviteRow } from '../read';
import { seats } from '../tables';
import { tellGuardians } from '../tellGuardians';
import { hasBlockWith } from './admission';

/** Only a place that is given up is news. */
export async function sayOut(ctx: Context, player: ViewerRef, row: InviteRow): Promise<void> {
  const isNews = hasPlace(seatOf(row, player.id)!);
  await giveUpPlace(ctx, row, player.id);
  if (isNews) await flagAnswer(ctx, row.id, player.id);
  await announce(ctx, row, player.id, 'playerLeft', isNews ? {} : { toIds: [] });
}

async function takeKeptPlace(ctx: Context, player: ViewerRef, row: InviteRow): Promise<void> {
  await ctx.db
    .update(seats)
    .set({ answer: 'accepted', isSeen: true })
    .where(isParticipantRow(row.id, player.id));
  await tellGuardians(ctx, row, [player.id]);
  await flagAnswer(ctx, row.id, player.id);
  await announce(ctx, row, player.id, 'playerJoined');
}

async function sayIn(ctx: Context, player: ViewerRef, row: InviteRow): Promise<void> {
  const { answer } = seatOf(row, player.id)!;
  if (answer === 'waiting') return takeKeptPlace(ctx, player, row);
  if (answer !== 'asked' && answer !== 'declined') return;
  if (await hasBlockWith(ctx, player.id, row.players))
    throw new Refusal('conflict', t('We can’t give you a place on this date.'));
  await spendAllowance(ctx, INVITE_ALLOWANCE, player.id);
  await takePlace(ctx, row, player.id);
}

/** An Out counts whatever version the player saw: nobody is kept in a game against their word. */
export async function sayInOrOut(
  ctx: Context,
  player: ViewerRef,
  { row, invite }: LockedInvite,
  { answer, version }: InviteAnswer,
): Promise<void> {
  const isIn = answer === 'accepted';
  const refusal = closedRefusal(invite, ctx.now) ?? (isIn && changedRefusal(invite, version));
  if (refusal) throw refusal;
  await (isIn ? sayIn : sayOut)(ctx, player, row);
}
