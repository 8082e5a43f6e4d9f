/** Taking and freeing places. The caller holds the invite's lock, and `row` was read under it. */
import { Refusal } from '@core/api/errors';
import {
  hasPlace,
  hasRoomFor,
  inviteLink,
  matchIsFull,
  MOST_WAITING,
  nextInLine,
  sideWithRoom,
  stillIn,
  type Answer,
} from '@core/invites';
import { t } from '@core/language';
import type { Gender } from '@core/profile';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { notify, withdrawNotices } from '../notices/notify';
import { requireGender } from './games/admission';
import { announce, flagAnswer, idsOf, isParticipantRow, tellPlayers, whenOf } from './news';
import { loadInviteRow } from './load';
import { queueOf, type InviteRow, type PlayerRow } from './read';
import { invites, regulars, seats } from './tables';
import { tellGuardians } from './tellGuardians';

export const seatOf = ({ players }: InviteRow, userId: string): PlayerRow | undefined =>
  players.find(({ id }) => id === userId);

/** Gives a player this answer, behind all who have it already. */
export async function putSeat(
  { db, now }: Context,
  row: InviteRow,
  userId: string,
  answer: Answer,
): Promise<void> {
  const changes = {
    answer,
    side: sideWithRoom(row.players),
    turn: Math.max(0, ...row.players.map(({ turn }) => turn)) + 1,
    isSeen: answer !== 'asked',
    isReminded: false,
  };
  await db
    .insert(seats)
    .values({
      ...changes,
      inviteId: row.id,
      userId,
      startsAt: row.startsAt,
      box: 'received',
      listedAt: now,
    })
    .onConflictDoUpdate({ target: [seats.inviteId, seats.userId], set: changes });
}

export async function serveWaitingList(ctx: Context, inviteId: string): Promise<void> {
  const row = await loadInviteRow(ctx, inviteId);
  const chosen = nextInLine(row.opening!, stillIn(row.players), queueOf(row));
  if (chosen.length === 0) return;
  for (const player of chosen) {
    await putSeat(ctx, row, player.id, 'accepted');
    // So that the next one joins the other side.
    Object.assign(player, { side: sideWithRoom(row.players), answer: 'accepted' });
  }
  await changePlacesLeft(ctx, row, -chosen.length);
  await notify(ctx, idsOf(chosen), {
    kind: 'waitingListServed',
    when: whenOf(row),
    link: inviteLink(row.id),
    isUrgent: true,
  });
  await tellGuardians(ctx, row, idsOf(chosen));
}

/** Only an open match counts its places. One that is freed goes to its waiting list, if anyone waits. */
export async function changePlacesLeft(ctx: Context, row: InviteRow, by: number): Promise<void> {
  if (!row.opening) return;
  await ctx.db
    .update(invites)
    .set({ placesLeft: sql`${invites.placesLeft} + ${by}` })
    .where(eq(invites.id, row.id));
  if (by > 0 && row.opening.queueLength > 0) await serveWaitingList(ctx, row.id);
}

export function noRoomRefusal(
  { opening, players }: InviteRow,
  gender: Gender | null,
): Refusal | null {
  if (!opening || hasRoomFor(opening, stillIn(players), { gender })) return null;
  return opening.placesLeft > 0
    ? new Refusal('conflict', t('This match is mixed, and its free places are for another gender.'))
    : matchIsFull();
}

/** Gives a player a free place or, in a group's game that has none, puts them on the waiting list. */
export async function seatPlayer(ctx: Context, row: InviteRow, userId: string): Promise<Answer> {
  const noRoom = noRoomRefusal(row, await requireGender(ctx, row.opening, userId));
  if (noRoom) {
    if (!row.opening?.isGroup) throw noRoom;
    if (row.opening.queueLength >= MOST_WAITING)
      throw new Refusal('conflict', t('This game and its waiting list are full.'));
    await putSeat(ctx, row, userId, 'queued');
    return 'queued';
  }
  await putSeat(ctx, row, userId, 'accepted');
  await changePlacesLeft(ctx, row, -1);
  await tellGuardians(ctx, row, [userId]);
  return 'accepted';
}

/** As `seatPlayer`, by the player's own doing. A regular's In is no news to anyone. */
export async function takePlace(ctx: Context, row: InviteRow, userId: string): Promise<Answer> {
  const answer = await seatPlayer(ctx, row, userId);
  const isNews = answer === 'accepted' && !seatOf(row, userId)?.isRegular;
  if (isNews) await flagAnswer(ctx, row.id, userId);
  await announce(ctx, row, userId, 'playerJoined', isNews ? {} : { toIds: [] });
  return answer;
}

export async function cancelInvite({ db }: Context, inviteId: string): Promise<void> {
  await db.update(invites).set({ isCancelled: true }).where(eq(invites.id, inviteId));
}

async function forgetSeat(ctx: Context, row: InviteRow, player: PlayerRow): Promise<void> {
  await ctx.db.delete(seats).where(isParticipantRow(row.id, player.id));
  if (hasPlace(player)) await changePlacesLeft(ctx, row, 1);
}

/** An open match forgets the player, unless they are its host or a regular. Any other invite keeps their no. */
export async function giveUpPlace(ctx: Context, row: InviteRow, userId: string): Promise<void> {
  const player = seatOf(row, userId)!;
  if (row.opening && !player.isHost && !player.isRegular) return forgetSeat(ctx, row, player);
  await ctx.db
    .update(seats)
    .set({ answer: 'declined', isSeen: true })
    .where(isParticipantRow(row.id, userId));
  if (hasPlace(player)) await changePlacesLeft(ctx, row, 1);
}

export async function dropRegular({ db }: Context, row: InviteRow, userId: string): Promise<void> {
  if (!row.opening?.weekly) return;
  await db
    .delete(regulars)
    .where(and(eq(regulars.gameId, row.opening.gameId), eq(regulars.userId, userId)));
}

/** Leaves no trace of a player in this date or a later one, and takes back their notices of it. */
export async function dropPlayer(ctx: Context, row: InviteRow, userId: string): Promise<void> {
  await dropRegular(ctx, row, userId);
  await forgetSeat(ctx, row, seatOf(row, userId)!);
  await withdrawNotices(ctx, [userId], inviteLink(row.id));
  tellPlayers(ctx, row);
}
