import { inviteLink } from '@core/invites';
import { REMINDER_LEAD_HOURS } from '@core/schedule';
import { addHours } from 'date-fns/addHours';
import { and, eq, gt, lte } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { cities } from '../cities/tables';
import type { Context } from '../context';
import { notify } from '../notices/notify';
import { AWAITS_REMINDER, invites, IS_AGREED, seats } from './tables';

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
  for (const players of Object.values(groupBy(due, (participant) => participant.inviteId))) {
    const [{ inviteId, startsAt, timeZone }] = players;
    await notify(
      ctx,
      players.map(({ userId }) => userId),
      {
        kind: 'matchComing',
        when: { at: startsAt.toISOString(), timeZone },
        link: inviteLink(inviteId),
        isReminder: true,
      },
    );
  }
}
