import type { EventForm } from '@core/api/club/events';
import { Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { instantAt } from '@core/time';
import { addYears } from 'date-fns/addYears';
import { eq } from 'drizzle-orm';
import { placeIn, requireTown } from '../../cities/lookup';
import type { Context } from '../../context';
import { notify } from '../../notices/notify';
import { requireVersion } from '../../repeats/versions';
import { clubEvents, eventGuests } from '../tables';
import { eventLink, lockEvent } from './places';

async function toRow(
  ctx: Context,
  { day, time, ...form }: EventForm,
): Promise<typeof clubEvents.$inferInsert> {
  const town = await requireTown(ctx, form.cityId);
  const startsAt = instantAt(town.timeZone, day, time);
  if (startsAt <= ctx.now)
    throw new Refusal('invalid', t('Choose a time that is still to come.'), 'day');
  if (startsAt > addYears(ctx.now, 2))
    throw new Refusal('invalid', t('Choose a day within two years.'), 'day');
  return { ...form, ...placeIn(town), startsAt };
}

export async function publishEvent(ctx: Context, form: EventForm): Promise<string> {
  const [{ id }] = await ctx.db
    .insert(clubEvents)
    .values(await toRow(ctx, form))
    .returning();
  return id;
}

export async function editEvent(ctx: Context, eventId: string, form: EventForm): Promise<void> {
  const { guestIds, ...before } = await lockEvent(ctx, eventId);
  requireVersion(form.version, before.version);
  const after = await toRow(ctx, form);
  if (after.places < guestIds.length)
    throw new Refusal(
      'invalid',
      t(
        '{count, plural, one {# member already has a place.} other {# members already have a place.}}',
        { count: guestIds.length },
      ),
      'places',
    );
  await ctx.db.update(clubEvents).set(after).where(eq(clubEvents.id, eventId));
  if (
    +after.startsAt !== +before.startsAt ||
    after.venue !== before.venue ||
    after.townId !== before.townId
  ) {
    await notify(ctx, guestIds, {
      kind: 'clubEventMoved',
      values: { title: after.title },
      link: eventLink(eventId),
    });
  }
}

/** Returns the title that it had. */
export async function cancelEvent(ctx: Context, eventId: string): Promise<string> {
  const { title } = await lockEvent(ctx, eventId);
  // Also those whose place was released, who might renew for the sake of it.
  const guests = await ctx.db.select().from(eventGuests).where(eq(eventGuests.eventId, eventId));
  const guestIds = guests.map(({ userId }) => userId);
  await ctx.db.delete(clubEvents).where(eq(clubEvents.id, eventId));
  await notify(ctx, guestIds, {
    kind: 'clubEventCancelled',
    values: { title },
    link: '/club/events',
  });
  return title;
}
