import { fixtureLink } from '@core/invites';
import { REMINDER_LEAD_HOURS } from '@core/schedule';
import { addHours } from 'date-fns/addHours';
import { and, gt, lte } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { Context } from '../context';
import { notify } from '../notices/notify';
import { quoteOf } from '../tournaments/announce';
import { readEvent } from '../tournaments/recent';
import { accountIdsOf } from '../tournaments/stored';
import { fixtures } from '../tournaments/tables';
import {
  bookingColumns,
  IS_NOT_REARRANGED,
  standingBookings,
  type BookedFixture,
} from './bookings';
import { fixtureReminders } from './tables';

type Reminder = typeof fixtureReminders.$inferSelect;

const keyOf = ({ fixtureId, entryId, startsAt }: Reminder): string =>
  `${fixtureId} ${entryId} ${+startsAt}`;

async function bookedSoon(ctx: Context): Promise<BookedFixture[]> {
  const { db, now } = ctx;
  const soon = await db
    .select(bookingColumns)
    .from(fixtures)
    .where(
      and(
        gt(fixtures.startsAt, now),
        lte(fixtures.startsAt, addHours(now, REMINDER_LEAD_HOURS)),
        IS_NOT_REARRANGED,
      ),
    );
  const booked: BookedFixture[] = [];
  for (const [id, own] of Object.entries(groupBy(soon, (booking) => booking.tournamentId)))
    booked.push(...standingBookings(await readEvent(ctx, id), own, now));
  return booked;
}

/** Reminds each side once it is known to be in a booked fixture, and again if the time is changed. */
export async function remindOfFixtures(ctx: Context): Promise<void> {
  const { db, now } = ctx;
  await db.delete(fixtureReminders).where(lte(fixtureReminders.startsAt, now));
  const sent = new Set((await db.select().from(fixtureReminders)).map(keyOf));
  for (const { id, event, no, startsAt, sides } of await bookedSoon(ctx)) {
    const reminderOf = (entry: { id: string }): Reminder => ({
      fixtureId: id,
      entryId: entry.id,
      startsAt,
    });
    const due = Object.values(sides).filter((entry) => !sent.has(keyOf(reminderOf(entry))));
    if (due.length === 0) continue;
    await db.insert(fixtureReminders).values(due.map(reminderOf));
    await notify(ctx, accountIdsOf(due), {
      kind: 'fixtureComing',
      event: quoteOf(event),
      when: { at: startsAt.toISOString(), timeZone: event.timeZone },
      link: fixtureLink({ tournamentId: event.id, no }),
      isReminder: true,
    });
  }
}
