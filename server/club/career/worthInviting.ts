import type { Career } from '@core/api/club/career';
import { CLASS_FLOORS, classProgress } from '@core/ranking';
import { and, eq, gte, sql } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import { users } from '../../accounts/tables';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { preparedOnce } from '../../db/prepared';
import { loadRadar } from '../../players/radar';
import { summaryColumns } from '../../players/summary';
import { listings } from '../../players/tables';
import { loadPoints, type Contest } from '../../ranking/placings';
import { rankEntries } from '../../ranking/tables';
import { VIEWER_PLACEHOLDER, findable } from '../../visibility/reach';

type Invitees = Career['worthInviting'];

const SUGGESTIONS = 3;
const WIDEST_LEVEL_GAP = 1;
/** How far up the ranking to look, so that a rare level doesn't read all of it. */
const PLAYERS_LOOKED_AT = 100;

/** The lowest-ranked players of a higher class who are near the viewer's level: a bonus within reach. */
const nearestAboveQuery = preparedOnce((db) => {
  const [cityId, sport, discipline, floor] = ['cityId', 'sport', 'discipline', 'floor'].map(
    (name) => sql.placeholder(name),
  );
  const above = db
    .select({ userId: rankEntries.userId, points: rankEntries.points })
    .from(rankEntries)
    .where(
      and(
        eq(rankEntries.cityId, cityId),
        eq(rankEntries.band, 'adult'),
        eq(rankEntries.sport, sport),
        eq(rankEntries.discipline, discipline),
        gte(rankEntries.points, floor),
      ),
    )
    .orderBy(rankEntries.points)
    .limit(PLAYERS_LOOKED_AT)
    .as('above');
  const myLevel = sql`(select level from ${listings} where user_id = ${VIEWER_PLACEHOLDER.id} and sport = ${sport})`;
  return db
    .select({ ...summaryColumns, points: above.points })
    .from(above)
    .innerJoin(listings, and(eq(listings.userId, above.userId), eq(listings.sport, sport)))
    .innerJoin(users, eq(users.id, above.userId))
    .where(
      and(
        findable(VIEWER_PLACEHOLDER, listings),
        sql`abs(${listings.level} - ${myLevel}) <= ${WIDEST_LEVEL_GAP}`,
      ),
    )
    .orderBy(above.points, users.id)
    .limit(SUGGESTIONS)
    .prepare('career_nearest_above');
});

async function bestOnRadar(ctx: Context, viewer: Viewer, contest: Contest): Promise<Invitees> {
  const { items: best } = await loadRadar(ctx, viewer, contest.sport, { size: SUGGESTIONS });
  const pointsOf = await loadPoints(
    ctx,
    contest,
    best.map(({ id }) => id),
  );
  return best.map((player) => ({ ...player, points: pointsOf(player.id) }));
}

export async function listWorthInviting(
  ctx: Context,
  viewer: Viewer,
  contest: Contest,
  points: number,
): Promise<Invitees> {
  if (!viewer.sports.includes(contest.sport)) return [];
  const progress = classProgress(points);
  const above = progress
    ? await nearestAboveQuery(ctx.db).execute({
        ...contest,
        id: viewer.id,
        cityId: viewer.city.id,
        floor: CLASS_FLOORS[progress.nextClass],
      })
    : [];
  const others = above.length < SUGGESTIONS ? await bestOnRadar(ctx, viewer, contest) : [];
  return uniqBy([...above, ...others], ({ id }) => id).slice(0, SUGGESTIONS);
}
