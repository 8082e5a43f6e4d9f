import { notFound } from '@core/api/errors';
import { DONE } from '@core/api/fields';
import { playersApi, type PlayerProfile } from '@core/api/players';
import { and, eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Viewer } from '../accounts/viewer';
import type { Area } from '../area';
import { cities } from '../cities/tables';
import type { Context } from '../context';
import { route } from '../http/route';
import { fileReport } from '../reports/fileReport';
import { personColumns } from '../visibility/people';
import { reachable, type Purpose } from '../visibility/reach';
import { loadPlayProfile } from './profile';
import { profileRoutes } from './profileRoutes';
import { loadRadar } from './radar';
import { searchPlayers } from './search';

async function loadPlayer(
  ctx: Context,
  viewer: Viewer,
  purpose: Purpose,
  playerId: string,
): Promise<PlayerProfile> {
  const [user] = await ctx.db
    .select({ ...personColumns, cityName: cities.name, memberUntil: users.memberUntil })
    .from(users)
    .innerJoin(cities, eq(cities.id, users.cityId))
    .where(and(eq(users.id, playerId), reachable(viewer, purpose)));
  const profile = user && (await loadPlayProfile(ctx, playerId));
  if (!profile?.levels.length) throw notFound('player');
  return { ...user, ...profile, isMember: user.memberUntil > ctx.now };
}

export const playersArea: Area = {
  routes: [
    ...profileRoutes,
    route(playersApi.search, (ctx, { viewer, query }) => searchPlayers(ctx, viewer, query)),
    route(playersApi.radar, (ctx, { viewer, query }) => loadRadar(ctx, viewer, query.sport)),
    route(playersApi.profile, (ctx, { viewer, params }) =>
      loadPlayer(ctx, viewer, 'approach', params.id),
    ),
    route(playersApi.report, async (ctx, { viewer, params, body }) => {
      // A block must not shield anyone from a report.
      const { id, about } = await loadPlayer(ctx, viewer, 'record', params.id);
      await fileReport(
        ctx,
        viewer,
        { subject: 'player', subjectId: id, accusedId: id, excerpt: about },
        body,
      );
      return DONE;
    }),
  ],
};
