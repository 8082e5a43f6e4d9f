/** An adult's schedule at a secret address, for a calendar to subscribe to. */
import { accessRefusal } from '@core/api/access';
import { requestFor } from '@core/api/endpoint';
import { notFound } from '@core/api/errors';
import { calendarApi, scheduleApi } from '@core/api/schedule';
import { calendarFile, planOf } from '@core/calendar';
import { plannedLink } from '@core/invites';
import { subDays } from 'date-fns/subDays';
import { eq } from 'drizzle-orm';
import { inLanguageOf } from '../accounts/accountLanguage';
import { randomToken } from '../accounts/secrets';
import { loadViewer, type Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { limitText } from '../visibility/text/limitText';
import { loadSchedule } from './loadSchedule';
import { calendarAddresses } from './tables';

const DAYS_KEPT = 90;
const MOST_MATCHES = 500;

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

/** Notes are messages between the players, so they aren't handed to a calendar's service. */
async function scheduleAsCalendar(ctx: Context, owner: Viewer): Promise<string> {
  const matches = await loadSchedule(ctx, owner, {
    since: subDays(ctx.now, DAYS_KEPT),
    limit: MOST_MATCHES,
  });
  const { items } = await limitText(ctx, owner, scheduleApi.list.reply, { items: matches });
  const plans = items.map((match) => ({
    ...planOf(match),
    note: ctx.settings.PUBLIC_URL + plannedLink(match),
  }));
  return calendarFile(plans, 'Letcord');
}

export async function calendarFeed(ctx: Context, secret: string): Promise<string> {
  const [holder] = await ctx.db
    .select()
    .from(calendarAddresses)
    .where(eq(calendarAddresses.secret, secret));
  const owner = holder && (await loadViewer(ctx, holder.userId));
  if (!owner || accessRefusal('adult', owner)) throw notFound('calendar');
  return inLanguageOf(owner, () => scheduleAsCalendar(ctx, owner));
}
