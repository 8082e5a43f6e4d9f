/** Joiners whom the host must approve, and those whom the host takes out. */
import { notFound, Refusal } from '@core/api/errors';
import type { JoinRequest } from '@core/api/games';
import type { YesOrNo } from '@core/api/invites';
import { hasPlace, hostMustStay, inviteLink, MOST_WAITING, type Answer } from '@core/invites';
import { t } from '@core/language';
import { isImminent } from '@core/schedule';
import { and, eq, gt, sql } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import type { Context } from '../../context';
import { matches, matchPlayers } from '../../matches/tables';
import { withdrawNotices } from '../../notices/notify';
import { listings } from '../../players/tables';
import { personColumns, toPerson } from '../../visibility/people';
import type { ViewerRef } from '../../visibility/reach';
import { announce, flagAnswer, idsOf } from '../news';
import { dropPlayer, giveUpPlace, noRoomRefusal, putSeat, seatOf, seatPlayer } from '../places';
import { settleProposal } from '../proposals';
import { loadInviteRow } from '../load';
import { isAdmitted, type InviteRow } from '../read';
import { invites, seats } from '../tables';
import { requireGender, turnAway } from './admission';
import { lockHosted } from './lockHosted';

export async function askToJoin(ctx: Context, row: InviteRow, userId: string): Promise<Answer> {
  const noRoom = noRoomRefusal(row, await requireGender(ctx, row.opening, userId));
  if (noRoom && !row.opening?.isGroup) throw noRoom;
  if (row.players.filter((player) => !isAdmitted(player)).length >= MOST_WAITING)
    throw new Refusal('conflict', t('The host has too many requests to answer. Try again later.'));
  await putSeat(ctx, row, userId, 'requested');
  await flagAnswer(ctx, row.id, userId);
  const toIds = idsOf(row.players.filter(({ isHost }) => isHost));
  await announce(ctx, row, userId, 'gameJoinRequested', { toIds });
  return 'requested';
}

export async function listRequests(
  ctx: Context,
  host: ViewerRef,
  inviteId: string,
): Promise<JoinRequest[]> {
  const { sport } = await loadInviteRow(ctx, inviteId, eq(invites.hostId, host.id));
  const rows = await ctx.db
    .select({
      player: personColumns,
      joinedAt: users.createdAt,
      level: listings.level,
      confirmedMatches: sql<number>`(select count(*)::int from ${matchPlayers} line
        join ${matches} on matches.id = line.match_id
        where line.user_id = users.id and matches.status = 'confirmed')`,
    })
    .from(seats)
    .innerJoin(users, and(eq(users.id, seats.userId), eq(users.pool, host.pool)))
    .leftJoin(listings, and(eq(listings.userId, users.id), eq(listings.sport, sport)))
    .where(
      and(eq(seats.inviteId, inviteId), eq(seats.answer, 'requested'), gt(seats.startsAt, ctx.now)),
    )
    .orderBy(seats.turn);
  return rows.map(({ player, joinedAt, ...record }) => ({
    ...toPerson(host, player),
    ...record,
    joinedAt: joinedAt.toISOString(),
  }));
}

export async function answerJoinRequest(
  ctx: Context,
  host: ViewerRef,
  inviteId: string,
  playerId: string,
  answer: YesOrNo,
): Promise<void> {
  const row = await lockHosted(ctx, host, inviteId);
  const player = seatOf(row, playerId);
  if (player?.answer !== 'requested') {
    // A second try whose first got through.
    if (Boolean(player) === (answer === 'accepted')) return;
    throw notFound('request');
  }
  const toIds = [playerId];
  if (answer === 'declined') {
    await dropPlayer(ctx, row, playerId);
    await turnAway(ctx, row, playerId, 'date');
    return announce(ctx, row, host.id, 'gameJoinDeclined', { toIds, link: '/schedule' });
  }
  const isIn = (await seatPlayer(ctx, row, playerId)) === 'accepted';
  await announce(ctx, row, host.id, isIn ? 'gameJoinApproved' : 'gameJoinQueued', { toIds });
}

/** For someone who has told the host in person. They can still come back. */
export async function markOut(
  ctx: Context,
  host: ViewerRef,
  inviteId: string,
  playerId: string,
): Promise<void> {
  const row = await lockHosted(ctx, host, inviteId);
  const player = seatOf(row, playerId);
  if (!player || player.answer === 'declined') return;
  if (player.isHost) throw hostMustStay();
  await giveUpPlace(ctx, row, playerId);
  await withdrawNotices(ctx, [playerId], inviteLink(inviteId));
  await announce(ctx, row, host.id, 'markedOut', {
    toIds: [playerId],
    link: player.isRegular ? inviteLink(inviteId) : '/schedule',
  });
  await settleProposal(ctx, host, row);
}

export async function removePlayer(
  ctx: Context,
  host: ViewerRef,
  inviteId: string,
  playerId: string,
): Promise<void> {
  const row = await lockHosted(ctx, host, inviteId);
  const player = seatOf(row, playerId);
  if (!player) return;
  if (player.isHost) throw hostMustStay();
  await dropPlayer(ctx, row, playerId);
  await turnAway(ctx, row, playerId, 'game');
  await announce(ctx, row, host.id, 'removedFromGame', {
    toIds: [playerId],
    link: '/schedule',
    isUrgent: hasPlace(player) && isImminent(row, ctx.now),
  });
  await settleProposal(ctx, host, row);
}
