import { Refusal } from '@core/api/errors';
import type { HealthLink } from '@core/api/club/health';
import { HEALTH_HISTORY_DAYS, isEmptyDay, keepReadings, type HealthDay } from '@core/health';
import { t } from '@core/language';
import { dayIn, daysAfter } from '@core/time';
import { and, eq, gte, sql } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { preparedQuery, type Given } from '../../db/prepared';
import { proposed } from '../../db/upsert';
import { healthDays, healthLinks } from '../tables';

const toLink = (row: typeof healthLinks.$inferSelect): HealthLink => ({
  ...row,
  syncedAt: row.syncedAt?.toISOString() ?? null,
});

const findLink = preparedQuery((db, { userId }: Given<{ userId: string }>) =>
  db.select().from(healthLinks).where(eq(healthLinks.userId, userId)),
);

export async function findHealthLink({ db }: Context, userId: string): Promise<HealthLink | null> {
  const [row] = await findLink(db, { userId });
  return row ? toLink(row) : null;
}

/** One phone syncs at a time: consenting on a second takes over from the first. */
export async function connectHealth(
  { db, now }: Context,
  userId: string,
  storeName: string,
): Promise<HealthLink> {
  const [row] = await db
    .insert(healthLinks)
    .values({ userId, storeName, connectedAt: now })
    .onConflictDoUpdate({
      target: healthLinks.userId,
      set: { storeName, connectedAt: now, consentId: sql`default` },
    })
    .returning();
  return toLink(row);
}

export async function saveHealthDays(
  { db, now }: Context,
  viewer: Viewer,
  consentId: string,
  days: HealthDay[],
): Promise<void> {
  // This also locks the consent, so that no sync outruns a disconnect.
  const [link] = await db
    .update(healthLinks)
    .set({ syncedAt: now })
    .where(eq(healthLinks.userId, viewer.id))
    .returning();
  if (link?.consentId !== consentId)
    throw new Refusal('conflict', t('Health is no longer connected on this phone.'));

  const today = dayIn(viewer.city.timeZone, now);
  // A day to spare at each end, for a sync that crosses midnight.
  const firstDay = daysAfter(today, -HEALTH_HISTORY_DAYS);
  if (days.some(({ day }) => day < firstDay || day > daysAfter(today, 1)))
    throw new Refusal('invalid', t('Check the date on this phone, and sync again.'), 'days');
  const sent = uniqBy(days, ({ day }) => day);
  const stored = await db
    .select()
    .from(healthDays)
    .where(and(eq(healthDays.userId, viewer.id), gte(healthDays.day, firstDay)));
  const filled = keepReadings(sent, stored).filter(
    (totals) => !isEmptyDay(totals) || stored.some(({ day }) => day === totals.day),
  );
  if (filled.length === 0) return;
  await db
    .insert(healthDays)
    .values(filled.map((totals) => ({ ...totals, userId: viewer.id })))
    .onConflictDoUpdate({
      target: [healthDays.userId, healthDays.day],
      set: proposed('steps', 'sleepMinutes', 'workouts'),
    });
}

export async function disconnectHealth({ db }: Context, userId: string): Promise<void> {
  await db.delete(healthLinks).where(eq(healthLinks.userId, userId));
  await db.delete(healthDays).where(eq(healthDays.userId, userId));
}
