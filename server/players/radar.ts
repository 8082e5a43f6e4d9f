/**
 * The exact top of the radar without scoring the whole city. Players with one level, style and pace
 * form a bucket and differ only by schedule, so buckets are read best first until none can place.
 */
import type { ReplyOf } from '@core/api/endpoint';
import { Refusal } from '@core/api/errors';
import type { playersApi, PlayerSummary } from '@core/api/players';
import { LEVELS, PACES, SPORT_NAMES, STYLES, weekMask, type Slot, type Sport } from '@core/profile';
import {
  compatibility,
  RADAR_SIZE,
  RADAR_WEIGHTS,
  traitScore,
  type RadarPlayer,
  type Traits,
} from '@core/radar';
import { sql } from 'drizzle-orm';
import { memoize } from 'es-toolkit';
import { users } from '../accounts/tables';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { findable } from '../visibility/reach';
import { loadPlayProfile } from './profile';
import { listings, profiles } from './tables';

type Bucket = { level: number; style: string; pace: string; base: number };
type Candidate = PlayerSummary & { availability: Slot[]; score: number };

const FIRST_BATCH = 4;
const BATCH_GROWTH = 3;

const bucketsBestFirst = memoize(
  (me: Traits): Bucket[] =>
    LEVELS.flatMap((level) =>
      [...STYLES, null].flatMap((style) =>
        [...PACES, null].map((pace) => ({
          level,
          style: style ?? 'unset',
          pace: pace ?? 'unset',
          base: traitScore(me, { level, style, pace }),
        })),
      ),
    ).sort((a, b) => b.base - a.base),
  { getCacheKey: ({ level, style, pace }) => `${level} ${style} ${pace}` },
);

async function bestIn(
  { db }: Context,
  viewer: Viewer,
  sport: Sport,
  me: RadarPlayer,
  buckets: Bucket[],
): Promise<Candidate[]> {
  const sharesSlot = me.availability.map(
    (slot) => sql`(bit_count(${listings.week} & ${weekMask([slot])}) > 0)::int`,
  );
  const sharedSlots = sql.join([sql`0`, ...sharesSlot], sql` + `);
  const { rows } = await db.execute<Candidate>(sql`
    select id, name, photo_id as "photoId", level, style, pace, availability, score
    from (
      select user_id, level, base + (${RADAR_WEIGHTS.schedule} * shared)::float8 / ${Math.max(sharesSlot.length, 1)} as score
      from json_to_recordset(${JSON.stringify(buckets)}) as bucket(level real, style text, pace text, base float8)
      cross join lateral (
        select user_id, ${sharedSlots} as shared from ${listings}
        where ${findable(viewer, listings)} and city_id = ${viewer.city.id} and sport = ${sport}
          and (${listings.level}, ${listings.style}, ${listings.pace}) = (bucket.level, bucket.style, bucket.pace)
        order by shared desc, user_id limit ${RADAR_SIZE}
      ) as of_bucket
      order by score desc, user_id limit ${RADAR_SIZE}
    ) as best
    join ${profiles} using (user_id)
    join ${users} on id = user_id`);
  return rows;
}

export async function loadRadar(
  ctx: Context,
  viewer: Viewer,
  sport: Sport,
): Promise<ReplyOf<typeof playersApi.radar>> {
  const profile = await loadPlayProfile(ctx, viewer.id);
  const level = profile.levels.find((own) => own.sport === sport)?.level;
  if (!level)
    throw new Refusal(
      'invalid',
      `Add ${SPORT_NAMES[sport]} to your profile to see its radar.`,
      'sport',
    );
  const me = { ...profile, level };

  let best: Candidate[] = [];
  let unread = bucketsBestFirst(me);
  for (let size = FIRST_BATCH; unread.length > 0; size *= BATCH_GROWTH) {
    best = [...best, ...(await bestIn(ctx, viewer, sport, me, unread.slice(0, size)))]
      .sort((a, b) => b.score - a.score || (a.id < b.id ? -1 : 1))
      .slice(0, RADAR_SIZE);
    const toBeat = best[RADAR_SIZE - 1]?.score ?? 0;
    const mostFromSchedule = me.availability.length > 0 ? RADAR_WEIGHTS.schedule : 0;
    unread = unread.slice(size).filter(({ base }) => base + mostFromSchedule >= toBeat);
  }
  return { items: best.map((player) => ({ ...player, ...compatibility(me, player) })) };
}
