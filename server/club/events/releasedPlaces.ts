/** Someone who can't attend frees their places, and has them again on returning if there is room. */
import { Refusal } from '@core/api/errors';
import type { LocalInstant } from '@core/notices';
import { and, eq, gt, inArray, not, type SQL } from 'drizzle-orm';
import { cities } from '../../cities/tables';
import type { Context } from '../../context';
import { notify } from '../../notices/notify';
import { clubEvents, eventGuests, HOLDS_PLACE } from '../tables';
import { eventLink, takePlace } from './places';

interface Place {
  eventId: string;
  title: string;
  when: LocalInstant;
}

export async function comingPlaces(
  { db, now }: Context,
  userId: string,
  which: SQL = HOLDS_PLACE,
): Promise<Place[]> {
  const rows = await db
    .select({
      eventId: clubEvents.id,
      title: clubEvents.title,
      at: clubEvents.startsAt,
      timeZone: cities.timeZone,
    })
    .from(eventGuests)
    .innerJoin(clubEvents, eq(clubEvents.id, eventGuests.eventId))
    .innerJoin(cities, eq(cities.id, clubEvents.cityId))
    .where(and(eq(eventGuests.userId, userId), gt(clubEvents.startsAt, now), which))
    .orderBy(clubEvents.id);
  return rows.map(({ at, timeZone, ...event }) => ({
    ...event,
    when: { at: at.toISOString(), timeZone },
  }));
}

const RELEASED = {
  membership: 'clubPlaceReleasedWithMembership',
  account: 'clubPlaceReleasedWithAccount',
} as const;

export async function releasePlaces(
  ctx: Context,
  userId: string,
  lost: keyof typeof RELEASED,
): Promise<void> {
  const places = await comingPlaces(ctx, userId);
  const eventIds = places.map(({ eventId }) => eventId);
  await ctx.db
    .update(eventGuests)
    .set({ isReleased: true })
    .where(and(eq(eventGuests.userId, userId), inArray(eventGuests.eventId, eventIds)));
  const kind = RELEASED[lost];
  for (const { eventId, title, when } of places)
    await notify(ctx, [userId], { kind, values: { title }, when, link: eventLink(eventId) });
}

export async function restorePlaces(ctx: Context, userId: string): Promise<void> {
  for (const { eventId, title, when } of await comingPlaces(ctx, userId, not(HOLDS_PLACE))) {
    const kind = await takePlace(ctx, userId, eventId).then(
      () => 'clubPlaceRestored' as const,
      (error: unknown) => {
        if (!(error instanceof Refusal)) throw error;
        return 'clubPlaceLost' as const;
      },
    );
    await notify(ctx, [userId], { kind, values: { title }, when, link: eventLink(eventId) });
  }
  await ctx.db.delete(eventGuests).where(and(eq(eventGuests.userId, userId), not(HOLDS_PLACE)));
}
