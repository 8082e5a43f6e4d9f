/** The only writer of `users.memberUntil`, by which every member route is gated. */
import { EVERYTHING } from '@core/api/topics';
import type { Membership } from '@core/api/club/membership';
import { notFound } from '@core/api/errors';
import { graceEnd, membershipState, placeGift } from '@core/club';
import { addHours } from 'date-fns/addHours';
import { min } from 'date-fns/min';
import { and, eq, ne } from 'drizzle-orm';
import { compact, maxBy } from 'es-toolkit';
import { randomToken } from '../../accounts/secrets';
import { users } from '../../accounts/tables';
import { isActiveAdult } from '../../accounts/viewer';
import type { Context } from '../../context';
import { releasePlaces, restorePlaces } from '../events/releasedPlaces';
import { memberships, subscriptions } from '../tables';

export type MembershipRow = typeof memberships.$inferSelect;

const NEVER = new Date(0);
/** How often the store is asked about a running subscription, which it may have renewed or refunded. */
const STORE_CHECK_HOURS = 24;

export async function findMembership(
  { db }: Context,
  userId: string,
): Promise<MembershipRow | undefined> {
  const [row] = await db.select().from(memberships).where(eq(memberships.userId, userId));
  return row;
}

export function toMembership(row: MembershipRow | undefined, now: Date): Membership | null {
  if (!row?.expiresAt) return null;
  const giftFrom = row.grantedUntil && row.grantedUntil >= row.expiresAt ? row.grantedFrom : null;
  return {
    state: membershipState(row.expiresAt, now),
    plan: giftFrom && giftFrom <= now ? null : row.plan,
    giftStartsAt: giftFrom && giftFrom > now ? giftFrom.toISOString() : null,
    expiresAt: row.expiresAt.toISOString(),
    graceEndsAt: graceEnd(row.expiresAt).toISOString(),
    number: row.number,
    joinedAt: row.joinedAt.toISOString(),
  };
}

/** Holds the account until the transaction ends, so that changes to its membership run one at a time. */
export async function lockMembership(ctx: Context, userId: string): Promise<MembershipRow> {
  const [{ deletedAt }] = await ctx.db
    .select({ deletedAt: users.deletedAt })
    .from(users)
    .where(eq(users.id, userId))
    .for('update');
  if (deletedAt) throw notFound('account');
  const known = await findMembership(ctx, userId);
  if (known) return known;
  const [created] = await ctx.db
    .insert(memberships)
    .values({ userId, cardCode: randomToken(), joinedAt: ctx.now })
    .returning();
  return created;
}

/** Starts or ends member access, and releases or restores the places at coming events. */
async function settleBenefits(ctx: Context, userId: string, endsAt: Date): Promise<void> {
  const isThem = eq(users.id, userId);
  const [user] = await ctx.db
    .select({ pool: users.pool, standing: users.standing })
    .from(users)
    .where(isThem);
  const memberUntil = user.pool === 'adult' ? endsAt : NEVER;
  const changed = await ctx.db
    .update(users)
    .set({ memberUntil })
    .where(and(isThem, ne(users.memberUntil, memberUntil)))
    .returning({ id: users.id });
  if (changed.length > 0) ctx.tell([userId], { type: 'changed', topics: EVERYTHING });

  if (!isActiveAdult(user)) await releasePlaces(ctx, userId, 'account');
  else if (memberUntil <= ctx.now) await releasePlaces(ctx, userId, 'membership');
  else await restorePlaces(ctx, userId);
}

/** Works a locked membership out again from its subscriptions and its grant. */
export async function settleMembership(
  ctx: Context,
  before: MembershipRow,
): Promise<MembershipRow> {
  const { db, now } = ctx;
  const { userId, grantedFrom: from, grantedUntil: until } = before;
  const held = await db.select().from(subscriptions).where(eq(subscriptions.userId, userId));
  const paid = maxBy(held, (subscription) => +subscription.expiresAt);
  const gift = from && until && placeGift({ from, until }, paid, now);
  const expiresAt = maxBy(compact([paid?.expiresAt, gift?.until]), Number) ?? null;
  const memberUntil = expiresAt ? graceEnd(expiresAt) : NEVER;

  const nextChange = compact([paid?.expiresAt, expiresAt, memberUntil]).find((at) => at > now);
  const nextReview =
    nextChange && paid ? min([nextChange, addHours(now, STORE_CHECK_HOURS)]) : nextChange;
  const [settled] = await db
    .update(memberships)
    .set({
      grantedFrom: gift?.from ?? null,
      grantedUntil: gift?.until ?? null,
      plan: paid?.plan ?? null,
      expiresAt,
      // One that was running and has been cut short is reviewed at once.
      reviewAt: nextReview ?? (before.reviewAt && now),
      announced: expiresAt && expiresAt > now ? 'active' : before.announced,
    })
    .where(eq(memberships.userId, userId))
    .returning();
  await settleBenefits(ctx, userId, memberUntil);
  return settled;
}

/** Has the Club follow a change of an account's standing or pool. Nothing is lost that it can't give back. */
export async function settleClub(ctx: Context, userId: string): Promise<void> {
  if (await findMembership(ctx, userId))
    await settleMembership(ctx, await lockMembership(ctx, userId));
}
