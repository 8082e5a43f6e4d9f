/**
 * The thread of an open match, or of all the dates of a weekly one. Its id is the game's.
 * Nobody joins or leaves it: each message goes to those who are in the game as it is sent.
 */
import type { Pool } from '@core/age';
import { t } from '@core/language';
import { SPORT_NAMES } from '@core/profile';
import { dayIn, type WallTime } from '@core/time';
import { subDays } from 'date-fns/subDays';
import { and, eq, inArray, not, or, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { users } from '../accounts/tables';
import { cities } from '../cities/tables';
import type { Context } from '../context';
import { preparedQuery, type Given } from '../db/prepared';
import { writeDay } from '../http/pageDates';
import { isOfGame, peopleOfGame } from '../invites/gamePeople';
import { GAME_ID, invites, weeklyGames } from '../invites/tables';
import {
  connectedTo,
  reachable,
  takesMessagesFrom,
  VIEWER_PLACEHOLDER,
  type ViewerRef,
} from '../visibility/reach';
import { reached } from './reached';
import { messages } from './tables';

export const OPEN_DAYS_AFTER_GAME = 7;

export interface ThreadGame {
  name: string;
  pool: Pool;
  /** Its latest date; null for someone who isn't in the game. */
  inviteId: string | null;
  isOver: boolean;
}

function writeWeekly({ day, time }: WallTime): string {
  return t(
    '{weekday, select, 1 {Mondays} 2 {Tuesdays} 3 {Wednesdays} 4 {Thursdays} 5 {Fridays} 6 {Saturdays} other {Sundays}} {time}',
    { weekday: new Date(day).getUTCDay(), time },
  );
}

const latestDates = preparedQuery(
  (db, { threadIds, now }: Given<ViewerRef & { threadIds: string[]; now: Date }>) => {
    const { id, seriesId, sport, pool, startsAt, hasNextDate } = invites;
    return db
      .select({
        id,
        sport,
        pool,
        startsAt,
        gameId: GAME_ID,
        timeZone: cities.timeZone,
        weekly: sql<WallTime | null>`(select json_build_object('day', day, 'time', time)
          from ${weeklyGames} where ${weeklyGames.id} = ${seriesId})`,
        isIn: sql<boolean>`${pool} = ${VIEWER_PLACEHOLDER.pool} and ${isOfGame(GAME_ID, VIEWER_PLACEHOLDER.id, now)}`,
      })
      .from(invites)
      .innerJoin(cities, eq(cities.id, invites.cityId))
      .where(
        and(sql`(${id} = any(${threadIds}) or ${seriesId} = any(${threadIds}))`, not(hasNextDate)),
      );
  },
);

/** By thread id. Someone who has left a game doesn't learn when it is played now. */
export async function loadThreadGames(
  { db, now }: Context,
  viewer: ViewerRef,
  threadIds: string[],
): Promise<Map<string, ThreadGame>> {
  if (threadIds.length === 0) return new Map();
  const dates = await latestDates(db, { ...viewer, threadIds, now });
  return new Map(
    dates.map(({ gameId, weekly, isIn, ...date }) => {
      const when = weekly ? writeWeekly(weekly) : writeDay(dayIn(date.timeZone, date.startsAt));
      const game = {
        name: `${SPORT_NAMES[date.sport]} · ${isIn ? when : t('Earlier game')}`,
        pool: date.pool,
        inviteId: isIn ? date.id : null,
        isOver: date.startsAt < subDays(now, OPEN_DAYS_AFTER_GAME),
      };
      return [gameId, game];
    }),
  );
}

/** The sender, and those in the game whom they may write to. */
export async function gameAudience(
  { db, now }: Context,
  sender: ViewerRef,
  threadId: string,
): Promise<string[]> {
  const hasWrittenToSender = sql`exists (select from ${messages}
    where ${messages.threadId} = ${threadId} and ${messages.senderId} = ${users.id} and ${reached(sender.id)})`;
  const isWelcome =
    sender.pool === 'youth'
      ? connectedTo(sender, users.id)
      : or(takesMessagesFrom(sender), hasWrittenToSender);
  const readers = await db
    .select({ id: users.id })
    .from(users)
    .where(
      and(inArray(users.id, peopleOfGame(threadId, now)), reachable(sender, 'reply'), isWelcome),
    );
  return uniq([sender.id, ...readers.map(({ id }) => id)]);
}
