/** The demo player's league on their schedule: one fixture booked, and a time proposed for the next. */
import { instantAt } from '@core/time';
import type { Context } from '@server/context';
import { replaceCalendarAddress } from '@server/schedule/calendar';
import { proposeFixtureTime } from '@server/schedule/fixturePlans';
import { lineUpOf } from '@server/tournaments/draws/lineUpOf';
import { bookFixture } from '@server/tournaments/draws/schedule';
import { requireDraw } from '@server/tournaments/phases';
import { loadEvent } from '@server/tournaments/load';
import { accountIdsOf } from '@server/tournaments/stored';
import { tournaments } from '@server/tournaments/tables';
import { and, eq } from 'drizzle-orm';
import type { Cast } from './cast';

export async function addDemoSchedule(ctx: Context, { player, organiser }: Cast): Promise<void> {
  const [{ id }] = await ctx.db
    .select({ id: tournaments.id })
    .from(tournaments)
    .where(and(eq(tournaments.format, 'league'), eq(tournaments.status, 'running')));
  const league = await loadEvent(ctx, id);
  const { fixtures, roundDays } = requireDraw(league);
  const [booked, proposed] = fixtures.flatMap(({ round }, no) => {
    const { state, sides } = lineUpOf(league, no)!;
    const isToPlay = state === 'ready' && accountIdsOf(Object.values(sides)).includes(player.id);
    return isToPlay ? { address: { id, no }, day: roundDays[round] } : [];
  });
  await bookFixture(ctx, organiser, booked.address, {
    court: 'Court 2',
    start: { day: booked.day, time: '19:00' },
  });
  await proposeFixtureTime(ctx, player, proposed.address, {
    startsAt: instantAt(league.timeZone, proposed.day, '18:30').toISOString(),
  });
  await replaceCalendarAddress(ctx, player.id);
}
