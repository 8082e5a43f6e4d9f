/** An adult's schedule at a secret address, for a calendar to subscribe to. */
import { accessRefusal } from '@core/api/access';
import { requestFor } from '@core/api/endpoint';
import { notFound } from '@core/api/errors';
import { calendarApi } from '@core/api/schedule';
import { calendarEntryOf, calendarFile, type CalendarEntry } from '@core/calendar';
import { plannedLink } from '@core/invites';
import { subDays } from 'date-fns/subDays';
import { eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { inLanguageOf } from '../accounts/accountLanguage';
import { digest, randomToken } from '../accounts/secrets';
import { HAS_BLOCKS } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { toViewer, viewerColumns, type Viewer } from '../accounts/viewer';
import { cities } from '../cities/tables';
import type { Context } from '../context';
import { preparedQuery, type Given } from '../db/prepared';
import { loadCalendarMatches } from './calendarMatches';
import { calendarAddresses } from './tables';

const DAYS_KEPT = 90;
const MOST_MATCHES = 500;
const MOST_BYTES_CACHED = 8_000_000;

const addressOf = ({ settings }: Context, secret: string): string =>
  settings.PUBLIC_URL + requestFor(calendarApi.feed, { params: { secret } }).url;

export async function loadCalendarAddress(ctx: Context, userId: string): Promise<string | null> {
  const [own] = await ctx.db
    .select()
    .from(calendarAddresses)
    .where(eq(calendarAddresses.userId, userId));
  return own ? addressOf(ctx, own.secret) : null;
}

export async function replaceCalendarAddress(ctx: Context, userId: string): Promise<string> {
  const secret = randomToken();
  await ctx.db
    .insert(calendarAddresses)
    .values({ userId, secret })
    .onConflictDoUpdate({ target: calendarAddresses.userId, set: { secret } });
  return addressOf(ctx, secret);
}

export async function removeCalendarAddress({ db }: Context, userId: string): Promise<void> {
  await db.delete(calendarAddresses).where(eq(calendarAddresses.userId, userId));
}

/** Calendars keep asking for a file that seldom changes and is slow to write. Its key is all that it says, so none goes stale. */
const files = new LRUCache<string, string>({
  maxSize: MOST_BYTES_CACHED,
  sizeCalculation: (file) => Buffer.byteLength(file),
});

async function fileOf(plans: CalendarEntry[]): Promise<string> {
  const key = digest(JSON.stringify(plans));
  const file = files.get(key) ?? (await calendarFile(plans, 'Letcord'));
  files.set(key, file);
  return file;
}

/** Notes are messages between the players, so they aren't handed to a calendar's service. */
async function scheduleAsCalendar(ctx: Context, owner: Viewer): Promise<string> {
  const matches = await loadCalendarMatches(ctx, owner, {
    since: subDays(ctx.now, DAYS_KEPT),
    limit: MOST_MATCHES,
  });
  const plans = matches.map((match) =>
    calendarEntryOf(match, ctx.settings.PUBLIC_URL + plannedLink(match)),
  );
  return fileOf(plans);
}

const findOwner = preparedQuery((db, { secret }: Given<{ secret: string }>) =>
  db
    .select({ ...viewerColumns, hasBlocks: HAS_BLOCKS })
    .from(calendarAddresses)
    .innerJoin(users, eq(users.id, calendarAddresses.userId))
    .innerJoin(cities, eq(cities.id, users.cityId))
    .where(eq(calendarAddresses.secret, secret)),
);

export async function calendarFeed(ctx: Context, secret: string): Promise<string> {
  const [row] = await findOwner(ctx.db, { secret });
  const owner = row && toViewer(row, ctx.now);
  if (!owner || accessRefusal('adult', owner)) throw notFound('calendar');
  return inLanguageOf(owner, () => scheduleAsCalendar(ctx, owner));
}
