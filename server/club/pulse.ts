import type { City } from '@core/api/cities';
import type { Pulse } from '@core/api/club/pulse';
import { dayIn, daysAfter, daysUpTo, type Day } from '@core/time';
import { milliseconds } from 'date-fns/milliseconds';
import { and, between, count, countDistinct, desc, eq, gt, type SQL } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context';
import { courtRefColumns } from '../courts/lookup';
import { courts, IS_PUBLISHED } from '../courts/tables';
import { HAS_FREE_PLACE, invites } from '../invites/tables';
import { MATCH_COUNTS, matches, matchPlayers } from '../matches/tables';

const WEEK = 7;
const BUSIEST_COURTS = 3;
/** From here on a week is slow to count, and one more match changes little. */
const BUSY_WEEK_MATCHES = 500;

const busyWeeks = new LRUCache<string, Pulse>({ max: 1000, ttl: milliseconds({ minutes: 5 }) });

function inWeekEnding(lastDay: Day, cityId: number): SQL | undefined {
  return and(
    eq(matches.cityId, cityId),
    between(matches.playedOn, daysAfter(lastDay, 1 - WEEK), lastDay),
    eq(matches.pool, 'adult'),
    MATCH_COUNTS,
  );
}

async function countWeek({ db, now }: Context, cityId: number, today: Day): Promise<Pulse> {
  const thisWeek = inWeekEnding(today, cityId);
  const [byDay, matchesTheWeekBefore, [{ players }], openMatches, sports, busiest] =
    await Promise.all([
      db
        .select({ day: matches.playedOn, matches: count() })
        .from(matches)
        .where(thisWeek)
        .groupBy(matches.playedOn),
      db.$count(matches, inWeekEnding(daysAfter(today, -WEEK), cityId)),
      db
        .select({ players: countDistinct(matchPlayers.userId) })
        .from(matches)
        .innerJoin(matchPlayers, eq(matchPlayers.matchId, matches.id))
        .where(thisWeek),
      db.$count(
        invites,
        and(
          eq(invites.cityId, cityId),
          eq(invites.pool, 'adult'),
          gt(invites.startsAt, now),
          HAS_FREE_PLACE,
        ),
      ),
      db
        .select({ sport: matches.sport, matches: count() })
        .from(matches)
        .where(thisWeek)
        .groupBy(matches.sport)
        .orderBy(desc(count()), matches.sport),
      db
        .select({ ...courtRefColumns, matches: count() })
        .from(matches)
        .innerJoin(courts, and(eq(courts.id, matches.courtId), IS_PUBLISHED))
        .where(thisWeek)
        .groupBy(courts.id)
        .orderBy(desc(count()), courts.name)
        .limit(BUSIEST_COURTS),
    ]);
  const days = daysUpTo(today, WEEK).map(
    (day) => byDay.find((counted) => counted.day === day) ?? { day, matches: 0 },
  );
  return { days, matchesTheWeekBefore, players, openMatches, sports, courts: busiest };
}

export async function loadPulse(ctx: Context, city: City): Promise<Pulse> {
  const today = dayIn(city.timeZone, ctx.now);
  const key = `${city.id} ${today}`;
  const remembered = busyWeeks.get(key);
  if (remembered) return remembered;
  const pulse = await countWeek(ctx, city.id, today);
  if (sumBy(pulse.days, (day) => day.matches) >= BUSY_WEEK_MATCHES) busyWeeks.set(key, pulse);
  return pulse;
}
