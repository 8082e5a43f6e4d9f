/** Which city a match is likely to be in, and on which days its players are there. */
import type { MeetingCity } from '@core/api/invites';
import type { Whereabouts } from '@core/schedule';
import { dayIn } from '@core/time';
import { and, eq, gt, inArray, ne, not } from 'drizzle-orm';
import { compact, groupBy, partition, uniq } from 'es-toolkit';
import { users } from '../accounts/tables';
import type { Viewer } from '../accounts/viewer';
import { requireCity } from '../cities/lookup';
import { trips } from '../club/tables';
import { listTrips } from '../club/travel/trips';
import type { Context } from '../context';

/** The likeliest first: the other player's if the viewer has a trip there, else the viewer's own. */
export async function meetingCities(
  ctx: Context,
  viewer: Viewer,
  { givenId, playersId }: { givenId?: number; playersId?: number },
): Promise<MeetingCity[]> {
  const planned = await listTrips(ctx, viewer);
  const tripTo = (cityId?: number) =>
    planned.find(({ city }) => city.id === cityId && cityId !== viewer.city.id);
  const underWay = planned.find(({ city, firstDay }) => firstDay <= dayIn(city.timeZone, ctx.now));
  const likeliest = playersId ? tripTo(playersId) : underWay;
  const ids = givenId
    ? [givenId]
    : [likeliest?.city.id, viewer.city.id, playersId, underWay?.city.id];
  return Promise.all(
    uniq(compact(ids)).map(async (id) => {
      const city = await requireCity(ctx, id);
      return { ...city, trip: tripTo(city.id) ?? null };
    }),
  );
}

/** Others' trips count only where the viewer could read them: a member sees who visits their own city. */
export async function whereaboutsIn(
  ctx: Context,
  viewer: Viewer,
  cityId: number,
  playerIds: string[],
): Promise<Whereabouts> {
  const [there, elsewhere] = partition(
    await listTrips(ctx, viewer),
    ({ city }) => city.id === cityId,
  );
  if (cityId !== viewer.city.id)
    return there.length > 0 ? { visits: [there] } : { absences: elsewhere };
  const visitors = viewer.isMember
    ? await ctx.db
        .select({ userId: trips.userId, firstDay: trips.firstDay, lastDay: trips.lastDay })
        .from(trips)
        .innerJoin(users, eq(users.id, trips.userId))
        .where(
          and(
            inArray(trips.userId, playerIds),
            eq(trips.cityId, cityId),
            gt(trips.endsAt, ctx.now),
            ne(users.cityId, cityId),
            gt(users.memberUntil, ctx.now),
            not(users.isHidden),
          ),
        )
    : [];
  return { visits: Object.values(groupBy(visitors, ({ userId }) => userId)), absences: elsewhere };
}
