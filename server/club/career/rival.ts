import type { Career } from '@core/api/club/career';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { preparedOnce } from '../../db/prepared';
import { matches, matchPlayers } from '../../matches/tables';
import { personColumns } from '../../visibility/people';
import { VIEWER_PLACEHOLDER, reachable } from '../../visibility/reach';

/** `hasWon` is set by `outcomeOf`, for matches that count and have a winner. */
const IS_OWN_RESULT = and(
  eq(matchPlayers.userId, VIEWER_PLACEHOLDER.id),
  isNotNull(matchPlayers.hasWon),
);

const rivalQuery = preparedOnce((db) => {
  const records = db
    .select({
      opponentId: sql`unnest(${matchPlayers.opponentIds})`.as('opponent_id'),
      won: sql<number>`count(*) filter (where ${matchPlayers.hasWon})::int`.as('won'),
      lost: sql<number>`count(*) filter (where not ${matchPlayers.hasWon})::int`.as('lost'),
      played: sql`count(*)`.as('played'),
      latest: sql`max(${matchPlayers.playedOn})`.as('latest'),
    })
    .from(matchPlayers)
    .where(IS_OWN_RESULT)
    .groupBy(sql`opponent_id`)
    .orderBy(sql`played desc`)
    .as('records');
  // Looked up one by one, the most played first: the planner expects thousands of opponents, and would read every account.
  const opponent = db
    .select({
      ...personColumns,
      canInvite: sql<boolean>`${reachable(VIEWER_PLACEHOLDER, 'approach')}`.as('can_invite'),
    })
    .from(users)
    .where(and(eq(users.id, records.opponentId), reachable(VIEWER_PLACEHOLDER, 'record')))
    .limit(1)
    .as('opponent');
  const { won, lost } = records;
  const { id, name, photoId, canInvite } = opponent;
  return db
    .select({ player: { id, name, photoId }, won, lost, canInvite })
    .from(records)
    .crossJoinLateral(opponent)
    .orderBy(desc(records.played), sql`abs(${won} - ${lost})`, desc(records.latest), id)
    .limit(1)
    .prepare('career_rival');
});

const latestMatchQuery = preparedOnce((db) =>
  db
    .select({ sport: matches.sport, discipline: matches.discipline })
    .from(matchPlayers)
    .innerJoin(matches, eq(matches.id, matchPlayers.matchId))
    .where(
      and(IS_OWN_RESULT, sql`${sql.placeholder('rivalId')} = any(${matchPlayers.opponentIds})`),
    )
    .orderBy(desc(matchPlayers.playedOn), desc(matchPlayers.loggedAt))
    .limit(1)
    .prepare('career_latest_with_rival'),
);

/** The most-played opponent. The closest record breaks a tie, and then the latest match. */
export async function findRival({ db }: Context, viewer: Viewer): Promise<Career['rival']> {
  const [rival] = await rivalQuery(db).execute(viewer);
  if (!rival) return null;
  const [latest] = await latestMatchQuery(db).execute({ id: viewer.id, rivalId: rival.player.id });
  return { ...rival, ...latest };
}
