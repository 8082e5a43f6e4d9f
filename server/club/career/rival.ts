import type { Career } from '@core/api/career';
import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { matchPlayers } from '../../matches/tables';
import { personColumns } from '../../visibility/people';
import { reachable } from '../../visibility/reach';

/** The most-played opponent. The closest record breaks a tie, and then the latest match. */
export async function findRival({ db }: Context, viewer: Viewer): Promise<Career['rival']> {
  const records = db
    .select({
      opponentId: sql`unnest(${matchPlayers.opponentIds})`.as('opponent_id'),
      won: sql<number>`count(*) filter (where ${matchPlayers.hasWon})::int`.as('won'),
      lost: sql<number>`count(*) filter (where not ${matchPlayers.hasWon})::int`.as('lost'),
      latest: sql`max(${matchPlayers.playedOn})`.as('latest'),
    })
    .from(matchPlayers)
    .where(and(eq(matchPlayers.userId, viewer.id), isNotNull(matchPlayers.hasWon)))
    .groupBy(sql`opponent_id`)
    .as('records');
  const { won, lost } = records;
  const [rival] = await db
    .select({
      player: personColumns,
      won,
      lost,
      canInvite: sql<boolean>`${reachable(viewer, 'approach')}`,
    })
    .from(records)
    .innerJoin(users, and(eq(users.id, records.opponentId), reachable(viewer, 'record')))
    .orderBy(sql`${won} + ${lost} desc`, sql`abs(${won} - ${lost})`, desc(records.latest), users.id)
    .limit(1);
  return rival ?? null;
}
