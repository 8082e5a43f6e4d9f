/** The results that bear on one player's level: their own, then those of everyone they met, and so on. */
import type { PlayedResult } from '@core/level';
import { hasGuest, userIdsIn } from '@core/matches';
import type { Sport } from '@core/profile';
import { gamesWon } from '@core/scoring';
import { and, sql } from 'drizzle-orm';
import { mapValues } from 'es-toolkit';
import type { Context } from '../context';
import { preparedOnce } from '../db/prepared';
import { MATCH_COUNTS, matches, matchPlayers } from './tables';

/** A circle stops growing here, so that measuring it costs the same in a city of any size. */
export const RESULTS_PER_CIRCLE = 2000;
const PLAYERS_PER_QUERY = 25;

export interface Circle {
  /** Those whose results are all here. */
  members: string[];
  /** The other players in those results. */
  beyond: string[];
  results: PlayedResult[];
}

const matchesQuery = preparedOnce((db) =>
  db
    .select({ id: matches.id, day: matches.playedOn, lineUp: matches.lineUp, score: matches.score })
    .from(matches)
    .where(
      and(
        sql`${matches.id} = any(array(select match_id from ${matchPlayers}
          where user_id = any(${sql.placeholder('userIds')}) and sport = ${sql.placeholder('sport')}))`,
        MATCH_COUNTS,
      ),
    )
    .prepare('matches_of_circle'),
);

export async function loadCircle(
  { db }: Context,
  { userId, sport }: { userId: string; sport: Sport },
  mostResults: number,
): Promise<Circle> {
  const results = new Map<string, PlayedResult>();
  const met = new Set([userId]);
  const [members, beyond]: string[][] = [[], [userId]];
  while (beyond.length > 0 && results.size < mostResults) {
    const userIds = beyond.splice(0, PLAYERS_PER_QUERY);
    members.push(...userIds);
    for (const { id, day, lineUp, score } of await matchesQuery(db).execute({ userIds, sport })) {
      // A guest's level is unknown, and an injured player's games say little.
      if (hasGuest(lineUp) || score.ending === 'retired') continue;
      const { a, b } = mapValues(lineUp, userIdsIn);
      results.set(id, { day, a, b, games: gamesWon(score.sets) });
      for (const other of [...a, ...b].filter((each) => !met.has(each))) {
        met.add(other);
        beyond.push(other);
      }
    }
  }
  return { members, beyond, results: [...results.values()] };
}
