/** Skipping a week of a weekly game, now or ahead, and playing it after all. */
import { Refusal } from '@core/api/errors';
import { inviteLink, timeRefusal } from '@core/invites';
import { t } from '@core/language';
import { instantAt, weekdayOf, type Day } from '@core/time';
import { addWeeks } from 'date-fns/addWeeks';
import { and, eq, not } from 'drizzle-orm';
import { without } from 'es-toolkit';
import { spendAllowance } from '../../accounts/throttle';
import type { Context } from '../../context';
import { withdrawNotices } from '../../notices/notify';
import type { ViewerRef } from '../../visibility/reach';
import { INVITE_ALLOWANCE } from '../createPlan';
import { announce, idsOf } from '../news';
import { cancelInvite } from '../places';
import type { InviteRow } from '../read';
import { gameGuests, invites, seats, weeklyGames } from '../tables';
import { lockHosted } from './lockHosted';
import { askRegulars, freshDate, openNextDate } from './series';

async function markSkipped(
  { db }: Context,
  { opening }: InviteRow,
  day: Day,
  isSkipped: boolean,
): Promise<void> {
  const others = without(opening!.weekly!.skippedDays, day);
  await db
    .update(weeklyGames)
    .set({ skippedDays: isSkipped ? [...others, day].sort() : others })
    .where(eq(weeklyGames.id, opening!.gameId));
}

export async function skipComingDate(ctx: Context, host: ViewerRef, row: InviteRow): Promise<void> {
  const tooFar = timeRefusal(addWeeks(row.startsAt, 1), ctx.now);
  if (tooFar) throw tooFar;
  await markSkipped(ctx, row, row.opening!.weekly!.day, true);
  await cancelInvite(ctx, row.id);
  await withdrawNotices(ctx, idsOf(row.players), inviteLink(row.id));
  await announce(ctx, row, host.id, 'weekSkipped');
  await openNextDate(ctx, row.id);
}

/**
 * The coming date goes back to the skipped week, so that whatever has changed in the game since
 * still holds. Its players were told that there was no game, so each is asked again.
 */
async function goBackTo(ctx: Context, host: ViewerRef, row: InviteRow, day: Day): Promise<void> {
  const { db } = ctx;
  const visitors = row.players.filter(({ isRegular }) => !isRegular);
  await withdrawNotices(ctx, idsOf(row.players), inviteLink(row.id));
  await announce(ctx, row, host.id, 'inviteCancelled', {
    toIds: idsOf(visitors),
    link: '/schedule',
  });
  await db.delete(seats).where(eq(seats.inviteId, row.id));
  await db
    .delete(gameGuests)
    .where(and(eq(gameGuests.inviteId, row.id), not(gameGuests.isRegular)));
  const [date] = await db
    .update(invites)
    .set(await freshDate(ctx, row, day))
    .where(eq(invites.id, row.id))
    .returning();
  await askRegulars(ctx, date, row.city.timeZone, 'regularAskedAfterAll');
}

export async function setWeekSkipped(
  ctx: Context,
  host: ViewerRef,
  inviteId: string,
  day: Day,
  isSkipped: boolean,
): Promise<void> {
  await spendAllowance(ctx, INVITE_ALLOWANCE, host.id);
  const row = await lockHosted(ctx, host, inviteId);
  const { weekly } = row.opening;
  if (weekly?.weekday !== weekdayOf(day))
    throw new Refusal('conflict', t('The game isn’t played on this day.'));
  if (weekly.skippedDays.includes(day) === isSkipped) return;
  if (day === weekly.day) return skipComingDate(ctx, host, row);
  const startsAt = instantAt(row.city.timeZone, day, weekly.time);
  const refusal = timeRefusal(startsAt, ctx.now);
  if (refusal) throw refusal;

  await markSkipped(ctx, row, day, isSkipped);
  if (!isSkipped && day < weekly.day) return goBackTo(ctx, host, row, day);
  await announce(ctx, { ...row, startsAt }, host.id, isSkipped ? 'weekSkipped' : 'weekRestored', {
    toIds: idsOf(row.players.filter(({ isRegular }) => isRegular)),
  });
}
