/** The only writer of `users.memberUntil`, by which every member route is gated. */
import type { Membership } from '@core/api/club';
import { graceEnd, membershipState } from '@core/club';
import { eq } from 'drizzle-orm';
import { maxBy } from 'es-toolkit';
import { randomToken } from '../../accounts/secrets';
import { users } from '../../accounts/tables';
import type { Context } from '../../context';
import { memberships, subscriptions } from '../tables';

export type MembershipRow = typeof memberships.$inferSelect;

const NEVER = new Date(0);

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
  await ctx.db.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('update');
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
  // One that was running and has been cut short is wound up at once.
  const reviewAt = nextChange ?? (before.reviewAt && now);
  const [settled] = await db
    .update(memberships)
    .set({ grantedUntil, plan, expiresAt, reviewAt })
    .where(eq(memberships.userId, userId))
    .returning();

  if (expiresAt?.getTime() !== before.expiresAt?.getTime()) {
    await db.update(users).set({ memberUntil }).where(eq(users.id, userId));
    ctx.tell([userId], { type: 'changed' });
  }
  return settled;
}
