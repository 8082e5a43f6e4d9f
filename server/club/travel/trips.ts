import { notFound, Refusal } from '@core/api/errors';
import type { Trip, TripForm } from '@core/api/club/travel';
import { t } from '@core/language';
import { dayIn, daysAfter, instantAt } from '@core/time';
import { subDays } from 'date-fns/subDays';
import { and, eq, getTableColumns, gt, lte } from 'drizzle-orm';
import type { Viewer } from '../../accounts/viewer';
import { cityColumns, requireCity } from '../../cities/lookup';
import { cities } from '../../cities/tables';
import type { Context } from '../../context';
import { lockMembership } from '../membership/settle';
import { trips } from '../tables';

const MOST_TRIPS = 10;
const MOST_DAYS_AHEAD = 365;
const KEPT_DAYS = 7;

export function listTrips({ db, now }: Context, viewer: Viewer): Promise<Trip[]> {
  return db
    .select({ ...getTableColumns(trips), city: cityColumns })
    .from(trips)
    .innerJoin(cities, eq(cities.id, trips.cityId))
    .where(and(eq(trips.userId, viewer.id), gt(trips.endsAt, now)))
    .orderBy(trips.firstDay, trips.lastDay);
}

export async function requireTrip(ctx: Context, viewer: Viewer, tripId: string): Promise<Trip> {
  const trip = (await listTrips(ctx, viewer)).find(({ id }) => id === tripId);
  if (!trip) throw notFound('trip');
  return trip;
}

/** The day of travelling from one city to the next belongs to both trips. */
function clashes(trip: Trip, { cityId, firstDay, lastDay }: TripForm): boolean {
  return trip.city.id === cityId
    ? trip.firstDay <= lastDay && firstDay <= trip.lastDay
    : trip.firstDay < lastDay && firstDay < trip.lastDay;
}

export async function planTrip(ctx: Context, viewer: Viewer, form: TripForm): Promise<string> {
  const { id: cityId, name, timeZone } = await requireCity(ctx, form.cityId);
  const today = dayIn(timeZone, ctx.now);
  if (cityId === viewer.city.id)
    throw new Refusal(
      'invalid',
      t('{city} is your own city. Choose another.', { city: name }),
      'cityId',
    );
  if (form.lastDay < today)
    throw new Refusal(
      'invalid',
      t('That day is already over in {city}.', { city: name }),
      'lastDay',
    );
  if (form.firstDay > daysAfter(today, MOST_DAYS_AHEAD))
    throw new Refusal('invalid', t('Choose a day within a year.'), 'firstDay');

  await lockMembership(ctx, viewer.id);
  const planned = await listTrips(ctx, viewer);
  const clash = planned.find((trip) => clashes(trip, { ...form, cityId }));
  if (clash)
    throw new Refusal(
      'conflict',
      t('You’re already in {city} on those days.', { city: clash.city.name }),
      'firstDay',
    );
  if (planned.length >= MOST_TRIPS)
    throw new Refusal(
      'conflict',
      t('You have {most} trips planned. Cancel one first.', { most: MOST_TRIPS }),
    );

  const endsAt = instantAt(timeZone, daysAfter(form.lastDay, 1));
  const [{ id }] = await ctx.db
    .insert(trips)
    .values({ ...form, cityId, userId: viewer.id, endsAt })
    .returning();
  return id;
}

export async function cancelTrip(ctx: Context, viewer: Viewer, tripId: string): Promise<void> {
  await requireTrip(ctx, viewer, tripId);
  await ctx.db.delete(trips).where(eq(trips.id, tripId));
}

/** Where someone has been is kept only until their matches there have been logged. */
export async function forgetPastTrips({ db, now }: Context): Promise<void> {
  await db.delete(trips).where(lte(trips.endsAt, subDays(now, KEPT_DAYS)));
}
