import type { AgeBand, Pool } from '@core/age';
import { dayIn, instantAt } from '@core/time';
import { and, eq, lte } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { toAccount, toViewer, viewerColumns, type Viewer } from '../accounts/viewer';
import { cities } from '../cities/tables';
import type { Context } from '../context';
import { rankEntries } from './tables';

interface Banding {
  band: AgeBand | null;
  bandEndsAt: Date | null;
}

/** 29 February runs over into 1 March, as ages do. */
function nextBirthday({ birthDate, city }: Viewer, now: Date): Date {
  const inYear = (year: number): Date => instantAt(city.timeZone, `${year}${birthDate.slice(4)}`);
  const year = Number(dayIn(city.timeZone, now).slice(0, 4));
  return inYear(inYear(year) > now ? year : year + 1);
}

/** Where this player's points from this pool are listed now. */
export function bandingOf(player: Viewer, pool: Pool, now: Date): Banding {
  if (player.pool !== pool) return { band: null, bandEndsAt: null };
  return {
    band: toAccount(player, now).ageBand,
    bandEndsAt: pool === 'youth' ? nextBirthday(player, now) : null,
  };
}

/** Carries the points of youths who have had a birthday into the band of their new age. */
export async function moveBands({ db, now }: Context): Promise<void> {
  const isDue = lte(rankEntries.bandEndsAt, now);
  const youths = await db
    .selectDistinctOn([users.id], viewerColumns)
    .from(rankEntries)
    .innerJoin(users, eq(users.id, rankEntries.userId))
    .innerJoin(cities, eq(cities.id, users.cityId))
    .where(isDue)
    .orderBy(users.id);
  for (const youth of youths) {
    await db
      .update(rankEntries)
      .set(bandingOf(toViewer(youth, now), 'youth', now))
      .where(and(eq(rankEntries.userId, youth.id), isDue));
  }
}
