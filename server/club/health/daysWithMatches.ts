import { nameOpponents, type LinkedDay } from '@core/api/club/health';
import { addMatches } from '@core/health';
import { daysAfter, type Day } from '@core/time';
import { and, between, eq } from 'drizzle-orm';
import type { Viewer } from '../../accounts/viewer';
import { cities } from '../../cities/tables';
import type { Context } from '../../context';
import { preparedQuery, type Given } from '../../db/prepared';
import { invites } from '../../invites/tables';
import { MATCH_COUNTS, matches, matchPlayers } from '../../matches/tables';
import { lineColumns, toSummaries } from '../../matches/views';
import { fixtures } from '../../tournaments/tables';
import { healthDays } from '../tables';

/** Clocks differ by up to 26 hours, so a workout can move this far to the day of its match. */
export const MOST_DAYS_MOVED = 2;

type Days = Given<{ userId: string; first: Day; last: Day }>;

const findTotals = preparedQuery((db, { userId, first, last }: Days) =>
  db
    .select()
    .from(healthDays)
    .where(and(eq(healthDays.userId, userId), between(healthDays.day, first, last))),
);

const findMatches = preparedQuery((db, { userId, first, last }: Days) =>
  db
    .select({
      ...lineColumns,
      hasWon: matchPlayers.hasWon,
      timeZone: cities.timeZone,
      plannedAt: invites.startsAt,
      bookedAt: fixtures.startsAt,
    })
    .from(matchPlayers)
    .innerJoin(matches, and(eq(matches.id, matchPlayers.matchId), MATCH_COUNTS))
    .innerJoin(cities, eq(cities.id, matches.cityId))
    .leftJoin(invites, eq(invites.id, matches.inviteId))
    .leftJoin(fixtures, eq(fixtures.id, matches.fixtureId))
    .where(and(eq(matchPlayers.userId, userId), between(matchPlayers.playedOn, first, last)))
    .orderBy(matchPlayers.loggedAt),
);

/** The viewer's totals from one day to another, latest first, with the matches that count. */
export async function daysWithMatches(
  ctx: Context,
  viewer: Viewer,
  first: Day,
  last: Day,
): Promise<LinkedDay[]> {
  const around = {
    userId: viewer.id,
    first: daysAfter(first, -MOST_DAYS_MOVED),
    last: daysAfter(last, MOST_DAYS_MOVED),
  };
  const [totals, rows] = await Promise.all([
    findTotals(ctx.db, around),
    findMatches(ctx.db, around),
  ]);
  const played = (await toSummaries(ctx, viewer, rows)).map(({ opponents: against }, index) => ({
    ...rows[index],
    against,
    opponents: nameOpponents({ against }),
    loggedAt: +rows[index].loggedAt,
    agreedAt: (rows[index].plannedAt ?? rows[index].bookedAt)?.getTime(),
  }));
  return addMatches(totals, played).filter(({ day }) => first <= day && day <= last);
}
