import { dayIn } from '@core/time';
import { LEAGUE_FORMATS } from '@core/tournament';
import type { Context } from '@server/context';
import { planOrder } from '@server/tournaments/order/plan';
import { tournaments } from '@server/tournaments/tables';
import { and, eq, gt, isNull, notInArray } from 'drizzle-orm';
import { range, uniq } from 'es-toolkit';
import type { Cast } from './cast';

/** Plans each of the organiser's running tournaments on six courts. */
export async function addDemoOrderOfPlay(ctx: Context, { organiser }: Cast): Promise<void> {
  const running = await ctx.db
    .select()
    .from(tournaments)
    .where(
      and(
        eq(tournaments.organiserId, organiser.id),
        eq(tournaments.status, 'running'),
        gt(tournaments.endDay, dayIn(organiser.city.timeZone, ctx.now)),
        isNull(tournaments.firstCategoryId),
        notInArray(tournaments.format, LEAGUE_FORMATS),
      ),
    );
  for (const { id, startDay, endDay } of running) {
    await planOrder(ctx, organiser, id, {
      courts: range(1, 7).map((number) => `Court ${number}`),
      days: uniq([startDay, endDay]).map((day) => ({ day, from: '09:00', to: '22:00' })),
      matchMinutes: 60,
      restMinutes: 30,
    });
  }
}
