/** The only writer of `users.memberUntil`, by which every member route is gated. */
import type { Membership } from '@core/api/club/membership';
import { notFound } from '@core/api/errors';
import { graceEnd, membershipState } from '@core/club';
import { addHours } from 'date-fns/addHours';
import { min } from 'date-fns/min';
import { eq } from 'drizzle-orm';
import { maxBy } from 'es-toolkit';
import { randomToken } from '../../accounts/secrets';
import { users } from '../../accounts/tables';
import type { Context } from '../../context';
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
  return {
    state: membershipState(row.expiresAt, now),
    plan: row.plan,
    expiresAt: row.expiresAt.toISOString(),
    graceEndsAt: graceEnd(row.expiresAt).toISOString(),
    number: row.number,
    joinedAt: row.joinedAt.toISOString(),
  };
}

/** Holds the account until the transaction ends, so that changes to its membership take turns. */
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

/** Works a locked membership out again from its subscriptions and its grant. */
export async function settleMembership(
  ctx: Context,
  before: MembershipRow,
): Promise<MembershipRow> {
  const { db, now } = ctx;
  const { userId, grantedUntil } = before;
  const paid = await db.select().from(subscriptions).where(eq(subscriptions.userId, userId));
  const granted = grantedUntil ? [{ plan: null, expiresAt: grantedUntil }] : [];
  const { plan = null, expiresAt = null } =
    maxBy([...paid, ...granted], (term) => +term.expiresAt) ?? {};
  const memberUntil = expiresAt ? graceEnd(expiresAt) : NEVER;

  const nextChange = [expiresAt, memberUntil].find((change) => change && change > now);
  const nextLook =
    nextChange && plan ? min([nextChange, addHours(now, STORE_CHECK_HOURS)]) : nextChange;
  // One that was running and has been cut short is wound up at once.
  const reviewAt = nextLook ?? (before.reviewAt && now);
  const announced = expiresAt && expiresAt > now ? 'active' : before.announced;
  const [settled] = await db
    .update(memberships)
    .set({ grantedUntil, plan, expiresAt, reviewAt, announced })
    .where(eq(memberships.userId, userId))
    .returning();

  if (expiresAt?.getTime() !== before.expiresAt?.getTime()) {
    await db.update(users).set({ memberUntil }).where(eq(users.id, userId));
    ctx.tell([userId], { type: 'changed' });
  }
  return settled;
}
