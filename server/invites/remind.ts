import { inviteLink, SECOND_ASKING_DAYS } from '@core/invites';
import { REMINDER_LEAD_HOURS } from '@core/schedule';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { and, eq, gt, lte, not, type SQL } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { cities } from '../cities/tables';
import type { Context } from '../context';
import { notify } from '../notices/notify';
import { AWAITS_REMINDER, AWAITS_SECOND_ASKING, invites, IS_AGREED, seats } from './tables';

type Reminder = { kind: 'matchComing'; isReminder: true } | { kind: 'regularAsked' };

/** `isDue` is a condition on `seats` joined to `invites`. */
async function remind(ctx: Context, reminder: Reminder, isDue: SQL | undefined): Promise<void> {
  const due = await ctx.db
    .update(seats)
    .set({ isReminded: true })
    .from(invites)
    .innerJoin(cities, eq(cities.id, invites.cityId))
    .where(and(eq(invites.id, seats.inviteId), gt(seats.startsAt, ctx.now), isDue))
    .returning({
      inviteId: seats.inviteId,
      userId: seats.userId,
      startsAt: seats.startsAt,
      timeZone: cities.timeZone,
    });
  for (const players of Object.values(groupBy(due, (participant) => participant.inviteId))) {
    const [{ inviteId, startsAt, timeZone }] = players;
    await notify(
      ctx,
      players.map(({ userId }) => userId),
      {
        ...reminder,
        when: { at: startsAt.toISOString(), timeZone },
        link: inviteLink(inviteId),
      },
    );
  }
}

/** Reminds each player of an agreed match once, and again if its time is moved. */
export function remindPlayers(ctx: Context): Promise<void> {
  const isNear = lte(seats.startsAt, addHours(ctx.now, REMINDER_LEAD_HOURS));
  return remind(
    ctx,
    { kind: 'matchComing', isReminder: true },
    and(AWAITS_REMINDER, isNear, IS_AGREED),
  );
}

/** While a date has a free place, for the regulars who have had a day or more to answer. */
export function askRegularsAgain(ctx: Context): Promise<void> {
  return remind(
    ctx,
    { kind: 'regularAsked' },
    and(
      AWAITS_SECOND_ASKING,
      lte(seats.startsAt, addDays(ctx.now, SECOND_ASKING_DAYS)),
      lte(seats.listedAt, addDays(ctx.now, -1)),
      gt(invites.placesLeft, 0),
      not(invites.isCancelled),
    ),
  );
}
