import { notFound } from '@core/api/errors';
import { and, inArray, not, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { requireReach, type ViewerRef, type Purpose } from '../visibility/reach';

export const PLAYS = sql`cardinality(${users.sports}) > 0`;

/** Like `requireReach`, where an adult who doesn't play can't be found either. */
export async function requirePlayers(
  ctx: Context,
  viewer: ViewerRef,
  purpose: Purpose,
  userIds: string[],
): Promise<void> {
  const doesNotPlay = and(inArray(users.id, userIds), not(PLAYS));
  if ((await ctx.db.$count(users, doesNotPlay)) > 0) throw notFound('player');
  await requireReach(ctx, viewer, purpose, userIds);
}
