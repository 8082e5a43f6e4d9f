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
  when: LocalInstant;
}

export async function comingPlaces(
  { db, now }: Context,
  userId: string,
  which: SQL = HOLDS_PLACE,
): Promise<Place[]> {
  const rows = await db
    .select({ eventId: clubEvents.id, at: clubEvents.startsAt, timeZone: cities.timeZone })
    .from(eventGuests)
    .innerJoin(clubEvents, eq(clubEvents.id, eventGuests.eventId))
    .innerJoin(cities, eq(cities.id, clubEvents.cityId))
    .where(and(eq(eventGuests.userId, userId), gt(clubEvents.startsAt, now), which))
    .orderBy(clubEvents.id);
  return rows.map(({ eventId, at, timeZone }) => ({
    eventId,
    when: { at: at.toISOString(), timeZone },
  }));
}

const WAYS_BACK = {
  membership: 'Renew, and it’s yours again if there’s still room.',
  account: 'It comes back with your account if there’s still room.',
};

export async function releasePlaces(
  ctx: Context,
  userId: string,
  lost: keyof typeof WAYS_BACK,
): Promise<void> {
  const places = await comingPlaces(ctx, userId);
  const eventIds = places.map(({ eventId }) => eventId);
  await ctx.db
    .update(eventGuests)
    .set({ isReleased: true })
    .where(and(eq(eventGuests.userId, userId), inArray(eventGuests.eventId, eventIds)));
  const wording = `Your place at the members’ event on {when} was released. ${WAYS_BACK[lost]}`;
  for (const { eventId, when } of places)
    await notify(ctx, [userId], { wording, when, link: eventLink(eventId) });
}

export async function restorePlaces(ctx: Context, userId: string): Promise<void> {
  for (const { eventId, when } of await comingPlaces(ctx, userId, not(HOLDS_PLACE))) {
    const wording = await takePlace(ctx, userId, eventId).then(
      () => 'Your place at the members’ event on {when} is yours again.',
      (error: unknown) => {
        if (!(error instanceof Refusal)) throw error;
        return 'The members’ event on {when} has filled up, so we couldn’t give your place back.';
      },
    );
    await notify(ctx, [userId], { wording, when, link: eventLink(eventId) });
  }
  await ctx.db.delete(eventGuests).where(and(eq(eventGuests.userId, userId), not(HOLDS_PLACE)));
}
