import { notFound } from '@core/api/errors';
import type { PlayerProfile } from '@core/api/players';
import { and, eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Viewer } from '../accounts/viewer';
import { cities } from '../cities/tables';
import type { Context } from '../context';
import { personColumns } from '../visibility/people';
import { reachable, type Purpose } from '../visibility/reach';
import { loadPlayProfile } from './profile';
import { shownTo } from './shownTo';
import { profiles } from './tables';

export async function loadPlayer(
  ctx: Context,
  viewer: Viewer,
  purpose: Purpose,
  playerId: string,
): Promise<PlayerProfile> {
  const [user] = await ctx.db
    .select({
      ...personColumns,
      ...shownTo(viewer),
      cityName: cities.name,
      memberUntil: users.memberUntil,
    })
    .from(users)
    .innerJoin(cities, eq(cities.id, users.townId))
    .innerJoin(profiles, eq(profiles.userId, users.id))
    .where(and(eq(users.id, playerId), reachable(viewer, purpose)));
  const profile = user && (await loadPlayProfile(ctx, playerId));
  if (!profile?.levels.length) throw notFound('player');
  return { ...profile, ...user, isMember: user.memberUntil > ctx.now };
}
