import { inviteLink } from '@core/invites';
import { REMINDER_LEAD_HOURS } from '@core/schedule';
import { addHours } from 'date-fns/addHours';
import { and, eq, gt, lte } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { cities } from '../cities/tables';
import type { Context } from '../context';
import { notify, type NoticeDraft } from '../notices/notify';
import { AWAITS_REMINDER, invites, IS_AGREED, seats } from './tables';

export function reminderNotice(startsAt: Date, timeZone: string, link: string): NoticeDraft {
  const when = { at: startsAt.toISOString(), timeZone };
  return { wording: 'Your match is coming up: {when}.', when, link, isReminder: true };
}

/** Reminds each player of an agreed match once, and again if its time is moved. */
export async function remindPlayers(ctx: Context): Promise<void> {
  const due = await ctx.db
    .update(seats)
    .set({ isReminded: true })
    .from(invites)
    .innerJoin(cities, eq(cities.id, invites.cityId))
    .where(
      and(
        eq(invites.id, seats.inviteId),
        AWAITS_REMINDER,
        gt(seats.startsAt, ctx.now),
        lte(seats.startsAt, addHours(ctx.now, REMINDER_LEAD_HOURS)),
        IS_AGREED,
      ),
    )
    .returning({
      inviteId: seats.inviteId,
      userId: seats.userId,
      startsAt: seats.startsAt,
      timeZone: cities.timeZone,
    });
  for (const players of Object.values(groupBy(due, (seat) => seat.inviteId))) {
    const [{ inviteId, startsAt, timeZone }] = players;
    await notify(
      ctx,
      players.map(({ userId }) => userId),
      reminderNotice(startsAt, timeZone, inviteLink(inviteId)),
    );
  }
}
