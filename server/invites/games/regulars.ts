/** Those who are asked to every date of a weekly game. */
import { Refusal } from '@core/api/errors';
import {
  closedRefusal,
  hasPlace,
  hostingRefusal,
  hostMustStay,
  inviteLink,
  MOST_REGULARS,
} from '@core/invites';
import { t } from '@core/language';
import { spendAllowance } from '../../accounts/throttle';
import type { Context } from '../../context';
import { notify } from '../../notices/notify';
import type { ViewerRef } from '../../visibility/reach';
import { readConnectionState } from '../contacts/connect';
import { INVITE_ALLOWANCE } from '../createPlan';
import { announce, idsOf, tellPlayers } from '../news';
import { dropPlayer, dropRegular, putSeat, seatOf, seatPlayer } from '../places';
import { lockInvite } from '../load';
import type { InviteRow } from '../read';
import { requirePlayers } from '../requirePlayers';
import { regulars } from '../tables';
import { cannotPlayTogether, hasBlockWith, readmit, requireGender } from './admission';
import { lockHosted } from './lockHosted';

/** The caller sees to their seat in this date. */
export async function enrolRegular(ctx: Context, row: InviteRow, userId: string): Promise<void> {
  if (row.players.filter(({ isRegular }) => isRegular).length >= MOST_REGULARS) {
    const reason = t('A game can have at most {most} regulars.', { most: MOST_REGULARS });
    throw new Refusal('conflict', reason);
  }
  if (await hasBlockWith(ctx, userId, row.players)) throw cannotPlayTogether();
  await requireGender(ctx, row.opening, userId);
  await ctx.db.insert(regulars).values({ gameId: row.opening!.gameId, userId, since: ctx.now });
  tellPlayers(ctx, row, userId);
}

export async function addRegular(
  ctx: Context,
  host: ViewerRef,
  inviteId: string,
  playerId: string,
): Promise<void> {
  await spendAllowance(ctx, INVITE_ALLOWANCE, host.id);
  const row = await lockHosted(ctx, host, inviteId);
  if (!row.opening.weekly) throw new Refusal('conflict', t('Only a weekly game has regulars.'));
  const seat = seatOf(row, playerId);
  if (seat?.isRegular) return;
  // A regular gets the game's messages, which must not get round "only connections may message me".
  const hasChosenGame = seat && seat.answer !== 'waiting';
  await requirePlayers(ctx, host, hasChosenGame ? 'reply' : 'message', [playerId]);
  if (host.pool === 'youth' && (await readConnectionState(ctx, host.id, playerId)) !== 'connected')
    throw new Refusal('forbidden', t('Only your connections can be regulars of your game.'));
  await enrolRegular(ctx, row, playerId);
  await readmit(ctx, row, playerId);
  if (!seat) await putSeat(ctx, row, playerId, 'asked');
  if (seat?.answer === 'requested') await seatPlayer(ctx, row, playerId);
  await announce(ctx, row, host.id, 'madeRegular', { toIds: [playerId] });
}

/** By the host, or by the regular. A place in this date, or on its waiting list, stays theirs. */
export async function removeRegular(
  ctx: Context,
  viewer: ViewerRef,
  inviteId: string,
  playerId: string,
): Promise<void> {
  const { row, invite } = await lockInvite(ctx, viewer, inviteId);
  const isLeaving = playerId === viewer.id;
  const refusal = (isLeaving ? closedRefusal : hostingRefusal)(invite, ctx.now);
  if (refusal) throw refusal;
  const player = seatOf(row, playerId);
  if (!player?.isRegular) return;
  if (player.isHost) throw hostMustStay();
  const staysThisWeek = hasPlace(player) || player.answer === 'queued';
  await (staysThisWeek ? dropRegular : dropPlayer)(ctx, row, playerId);
  tellPlayers(ctx, row);
  const hostIds = idsOf(row.players.filter(({ isHost }) => isHost));
  const actorId = viewer.id;
  if (isLeaving)
    await notify(ctx, hostIds, { kind: 'regularLeft', actorId, link: inviteLink(row.id) });
  else await notify(ctx, [playerId], { kind: 'noLongerRegular', actorId, link: '/schedule' });
}
