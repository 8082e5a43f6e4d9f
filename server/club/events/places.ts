import { notFound, Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Context } from '../../context';
import { versionOf } from '../../repeats/versions';
import { clubEvents, eventGuests, HOLDS_PLACE } from '../tables';

type LockedEvent = typeof clubEvents.$inferSelect & { version: number; guestIds: string[] };

export const eventColumns = {
  ...getTableColumns(clubEvents),
  version: versionOf(...Object.values(getTableColumns(clubEvents))),
};

export const eventLink = (eventId: string): string => `/club/events/${eventId}`;

/** Holds a coming event until the transaction ends, so that its last place goes to one member. */
export async function lockEvent({ db, now }: Context, eventId: string): Promise<LockedEvent> {
  const [event] = await db
    .select(eventColumns)
    .from(clubEvents)
    .where(eq(clubEvents.id, eventId))
    .for('update');
  if (!event) throw notFound('event');
  if (event.startsAt <= now) throw new Refusal('conflict', t('This event has already started.'));
  const guests = await db
    .select()
    .from(eventGuests)
    .where(and(eq(eventGuests.eventId, eventId), HOLDS_PLACE));
  return { ...event, guestIds: guests.map(({ userId }) => userId) };
}

export async function takePlace(ctx: Context, userId: string, eventId: string): Promise<void> {
  const { places, guestIds } = await lockEvent(ctx, eventId);
  if (guestIds.includes(userId)) return;
  if (guestIds.length >= places) throw new Refusal('conflict', t('The last place has been taken.'));
  await ctx.db
    .insert(eventGuests)
    .values({ eventId, userId, createdAt: ctx.now })
    .onConflictDoUpdate({
      target: [eventGuests.eventId, eventGuests.userId],
      set: { isReleased: false },
    });
}

export async function giveUpPlace(ctx: Context, userId: string, eventId: string): Promise<void> {
  await lockEvent(ctx, eventId);
  await ctx.db
    .delete(eventGuests)
    .where(and(eq(eventGuests.userId, userId), eq(eventGuests.eventId, eventId)));
}
