import { Refusal } from '@core/api/errors';
import { canBeHost, inviteLink } from '@core/invites';
import { t } from '@core/language';
import { and, eq, or, sql } from 'drizzle-orm';
import { countBy, maxBy, without } from 'es-toolkit';
import type { Context } from '../../context';
import { notify } from '../../notices/notify';
import type { ViewerRef } from '../../visibility/reach';
import { idsOf, whenOf } from '../news';
import { seatOf } from '../places';
import { isAdmitted, type InviteRow, type PlayerRow } from '../read';
import { invites, NOTE_AUTHOR_ID, seats } from '../tables';
import { lockHosted } from './lockHosted';
import { enrolRegular } from './regulars';
import { endSeries } from './series';

async function makeHost(ctx: Context, row: InviteRow, heir: PlayerRow): Promise<void> {
  await ctx.db
    .update(invites)
    .set({ hostId: heir.id, noteById: row.note ? NOTE_AUTHOR_ID : null })
    .where(eq(invites.id, row.id));
  await ctx.db
    .update(seats)
    .set({ box: sql`case when ${seats.userId} = ${heir.id} then 'sent' else 'received' end` })
    .where(eq(seats.inviteId, row.id));
  const about = { when: whenOf(row), link: inviteLink(row.id) };
  const others = row.players.filter((player) => isAdmitted(player) && !player.isHost);
  await notify(ctx, [heir.id], { ...about, kind: 'madeGameHost', isUrgent: true });
  await notify(ctx, without(idsOf(others), heir.id), {
    ...about,
    kind: 'gameHostChanged',
    actorId: heir.id,
  });
}

/** The former host keeps their answer, and stays a regular. */
export async function handOver(
  ctx: Context,
  host: ViewerRef,
  inviteId: string,
  playerId: string,
): Promise<void> {
  const row = await lockHosted(ctx, host, inviteId);
  const heir = seatOf(row, playerId);
  if (!heir || heir.isHost || !canBeHost(heir))
    throw new Refusal('conflict', t('Choose a regular, or a player who is in.'), 'playerId');
  if (row.opening.weekly && !heir.isRegular) await enrolRegular(ctx, row, heir.id);
  await makeHost(ctx, row, heir);
}

/**
 * For a host who must go: hands the game to the regular who has been In most often. Failing one,
 * this date is its last, and goes to a player who is In. False if there is none either.
 */
export async function passGameOn(ctx: Context, row: InviteRow): Promise<boolean> {
  const { gameId } = row.opening!;
  const yeses = await ctx.db
    .select({ id: seats.userId })
    .from(seats)
    .innerJoin(invites, eq(invites.id, seats.inviteId))
    .where(
      and(or(eq(invites.id, gameId), eq(invites.seriesId, gameId)), eq(seats.answer, 'accepted')),
    );
  const timesIn = countBy(yeses, ({ id }) => id);
  const others = row.players.filter(({ id, isHost }) => !isHost && timesIn[id] > 0);
  const regular = maxBy(
    others.filter(({ isRegular }) => isRegular),
    ({ id }) => timesIn[id],
  );
  if (!regular) await endSeries(ctx, row);
  const heir = regular ?? others.find(({ answer }) => answer === 'accepted');
  if (heir) await makeHost(ctx, row, heir);
  return heir !== undefined;
}
