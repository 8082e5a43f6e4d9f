import { bandOn } from '@core/age';
import { BAND_NOTICE_DAYS, nextBandChange, type BandChange } from '@core/age/birthdays';
import { dayIn, daysAfter, type Day } from '@core/time';
import { and, eq, isNull, lte, or, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { toViewer, viewerColumns, type Viewer } from '../accounts/viewer';
import { cities } from '../cities/tables';
import { inTransaction, type Context } from '../context';
import { unwrapQueryError } from '../db/errors';
import type { NoticeContent } from '../notices/kinds';
import { notify } from '../notices/notify';
import { notifyGuardians } from '../notices/notifyGuardians';
import { changeAccount } from '../standing/changeAccount';

// Keeps one sweep's transaction short; the rest follow a minute later.
const REVIEWS_PER_SWEEP = 50;

const IS_GROWING_UP = sql`${users.pool} = 'youth' and ${users.deletedAt} is null`;

function tellYouth(ctx: Context, youth: Viewer, content: NoticeContent): Promise<void> {
  return notify(ctx, youth.standing === 'active' ? [youth.id] : [], {
    ...content,
    link: '/ranking',
  });
}

async function giveNotice(ctx: Context, youth: Viewer, values: BandChange): Promise<void> {
  await tellYouth(ctx, youth, { kind: 'bandChangeComing', values });
  await notifyGuardians(ctx, [youth.id], { kind: 'childBandChangeComing', values });
}

async function review(ctx: Context, youthId: string, today: Day): Promise<void> {
  const [row] = await ctx.db
    .select({ ...viewerColumns, reviewOn: users.bandReviewOn, createdAt: users.createdAt })
    .from(users)
    .innerJoin(cities, eq(cities.id, users.cityId))
    .where(and(eq(users.id, youthId), IS_GROWING_UP))
    .for('no key update', { of: users });
  if (!row || (row.reviewOn && row.reviewOn > today)) return;
  const youth = toViewer(row, ctx.now);
  const band = bandOn(today, youth.birthDate);
  // A review never falls later than a change, so the day before it still has the old band.
  const settledOn = row.reviewOn
    ? daysAfter(row.reviewOn, -1)
    : dayIn(youth.city.timeZone, row.createdAt);
  if (band === 'adult' || band !== bandOn(settledOn, youth.birthDate)) {
    await changeAccount(ctx, youthId, { kind: 'birthday' });
    await tellYouth(ctx, youth, { kind: 'bandChanged', values: { band } });
  }

  const next = nextBandChange(today, youth.birthDate);
  if (!next) return;
  const noticeDay = daysAfter(next.day, -BAND_NOTICE_DAYS);
  if (today >= noticeDay) await giveNotice(ctx, youth, next);
  await ctx.db
    .update(users)
    .set({ bandReviewOn: today >= noticeDay ? next.day : noticeDay })
    .where(eq(users.id, youthId));
}

/** Moves youths up at midnight in their own city, and tells them beforehand. */
export async function keepBirthdays(ctx: Context): Promise<void> {
  const latestToday = daysAfter(dayIn('UTC', ctx.now), 1);
  const nearlyDue = await ctx.db
    .select({ id: users.id, reviewOn: users.bandReviewOn, timeZone: cities.timeZone })
    .from(users)
    .innerJoin(cities, eq(cities.id, users.cityId))
    .where(
      and(IS_GROWING_UP, or(isNull(users.bandReviewOn), lte(users.bandReviewOn, latestToday))),
    );
  const due = nearlyDue
    .map((youth) => ({ ...youth, today: dayIn(youth.timeZone, ctx.now) }))
    .filter(({ reviewOn, today }) => (reviewOn ?? today) <= today);
  for (const { id, today } of due.slice(0, REVIEWS_PER_SWEEP)) {
    // One account's fault must not keep everyone else's birthday waiting.
    await inTransaction(ctx, (own) => review(own, id, today)).catch((error) =>
      ctx.log.error({ err: unwrapQueryError(error), userId: id }, 'A birthday failed'),
    );
  }
}
