import { notFound } from '@core/api/errors';
import type { PlayerProfile } from '@core/api/players';
import { and, eq } from 'drizzle-orm';
import { memoize } from 'es-toolkit';
import { users } from '../accounts/tables';
import type { Viewer } from '../accounts/viewer';
import { cities } from '../cities/tables';
import type { Context } from '../context';
import { preparedQuery, type Given } from '../db/prepared';
import { personColumns } from '../visibility/people';
import { reachable, VIEWER_PLACEHOLDER, type Purpose, type ViewerRef } from '../visibility/reach';
import { loadPlayProfile } from './profile';
import { shownTo } from './shownTo';
import { profiles } from './tables';

const findUserTo = memoize((purpose: Purpose) =>
  preparedQuery((db, { playerId }: Given<ViewerRef & { playerId: string }>) =>
    db
      .select({
        ...personColumns,
        ...shownTo(VIEWER_PLACEHOLDER),
        cityName: cities.name,
        memberUntil: users.memberUntil,
      })
      .from(users)
      .innerJoin(cities, eq(cities.id, users.townId))
      .innerJoin(profiles, eq(profiles.userId, users.id))
      .where(and(eq(users.id, playerId), reachable(VIEWER_PLACEHOLDER, purpose))),
  ),
);

export async function loadPlayer(
  ctx: Context,
  viewer: Viewer,
  purpose: Purpose,
  playerId: string,
): Promise<PlayerProfile> {
  const [user] = await findUserTo(purpose)(ctx.db, { ...viewer, playerId });
  const profile = user && (await loadPlayProfile(ctx, playerId));
  if (!profile?.levels.length) throw notFound('player');
  return { ...profile, ...user, isMember: user.memberUntil > ctx.now };
}
