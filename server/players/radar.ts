/** The exact top of the radar without scoring the whole city: buckets are read best first until none can place. */
import type { ReplyOf } from '@core/api/endpoint';
import { Refusal } from '@core/api/errors';
import type { playersApi, PlayerSummary } from '@core/api/players';
import { t } from '@core/language';
import { weekMask, type Slot, type Sport } from '@core/profile';
import { compatibility, RADAR_SIZE, RADAR_WEIGHTS, radarScore } from '@core/radar';
import { eq, sql } from 'drizzle-orm';
import { memoize, range, uniqBy } from 'es-toolkit';
import { users } from '../accounts/tables';
import type { Viewer } from '../accounts/viewer';
import { townRefOf } from '../cities/columns';
import type { Context } from '../context';
import { preparedOnce } from '../db/prepared';
import { VIEWER_PLACEHOLDER, findable } from '../visibility/reach';
import { loadPlayProfile } from './profile';
import { ableToReach, bucketsBestFirst, type BucketPart } from './radarBuckets';
import { shownTo } from './shownTo';
import { listings, profiles } from './tables';

type Candidate = PlayerSummary & { availability: Slot[]; shownHours: Slot[]; score: number };

const FIRST_BATCH = 4;
const BATCH_GROWTH = 4;

const given = sql.placeholder;

const bestQuery = (slotCount: number, scope: 'city' | 'town') =>
  preparedOnce((db) => {
    const sharesSlot = range(slotCount).map(
      (slot) => sql`(bit_count(week & ${given(`slot${slot}`)}) > 0)::int`,
    );
    const shared = sql.join([sql`0`, ...sharesSlot], sql` + `);
    const fromSchedule = sql.raw(
      `${RADAR_WEIGHTS.schedule} * shared::float8 / ${Math.max(slotCount, 1)}`,
    );
    // "offset 0" keeps each range a look-up of its own in the index.
    const best = sql`(
      select user_id, level, base + ${fromSchedule} as score
      from json_to_recordset(${given('buckets')}) as wanted (traits text, base float8, firsts int[], lasts int[]),
        unnest(firsts, lasts) as day_range (first, last),
        lateral (
          select user_id, level, ${shared} as shared from ${listings}
          where bucket = ${given('place')}::text || traits and free_days between first and last
            and ${findable(VIEWER_PLACEHOLDER, listings)}
            ${scope === 'town' ? sql`and town_id = ${given('townId')}` : undefined}
          offset 0
        ) as listed
      order by score desc, user_id limit ${given('size')}
    ) as best`;
    return db
      .select({
        id: users.id,
        name: users.name,
        photoId: users.photoId,
        town: townRefOf(sql`users.town_id`),
        style: profiles.style,
        pace: profiles.pace,
        availability: profiles.availability,
        shownHours: shownTo(VIEWER_PLACEHOLDER).availability,
        level: sql<number>`level`,
        score: sql<number>`score`,
      })
      .from(users)
      .innerJoin(best, sql`best.user_id = ${users.id}`)
      .innerJoin(profiles, eq(profiles.userId, users.id))
      .where(sql`score >= ${given('toBeat')}`)
      .prepare(`${scope}_radar_${slotCount}`);
  });

const bestInCity = memoize((slotCount: number) => bestQuery(slotCount, 'city'));
const bestInTown = memoize((slotCount: number) => bestQuery(slotCount, 'town'));

export async function loadRadar(
  ctx: Context,
  viewer: Viewer,
  sport: Sport,
  { size = RADAR_SIZE, onlyMyTown }: { size?: number; onlyMyTown?: boolean } = {},
): Promise<ReplyOf<typeof playersApi.radar>> {
  const profile = await loadPlayProfile(ctx, viewer.id);
  const level = profile.levels.find((own) => own.sport === sport)?.level;
  if (!level)
    throw new Refusal(
      'invalid',
      t(
        'Add {sport, select, tennis {tennis} padel {padel} other {beach tennis}} to your profile to see its radar.',
        { sport },
      ),
      'sport',
    );
  const me = { ...profile, level };
  const slots = me.availability;
  const values = {
    ...viewer,
    ...Object.fromEntries(slots.map((slot, index) => [`slot${index}`, weekMask([slot])])),
    place: `${viewer.city.id} ${viewer.pool} ${sport} `,
    townId: viewer.town.id,
    size,
  };

  let best: Candidate[] = [];
  const toBeat = (): number => best[size - 1]?.score ?? 0;
  async function read(buckets: BucketPart[]): Promise<void> {
    const query = (onlyMyTown ? bestInTown : bestInCity)(slots.length)(ctx.db);
    const found = await query.execute({
      ...values,
      buckets: JSON.stringify(buckets),
      toBeat: toBeat(),
    });
    best = uniqBy([...best, ...found], ({ id }) => id)
      .sort((a, b) => b.score - a.score || (a.id < b.id ? -1 : 1))
      .slice(0, size);
  }

  // The few who could score full marks set a bar that spares most of the reading.
  const buckets = bucketsBestFirst(me);
  const likeliest = ableToReach(buckets[0].base + RADAR_WEIGHTS.schedule, slots, buckets);
  if (slots.length > 1) await read(likeliest);

  for (let start = 0, end = FIRST_BATCH; ; start = end, end *= BATCH_GROWTH) {
    const batch = ableToReach(toBeat(), slots, buckets.slice(start, end));
    if (batch.length === 0) break;
    await read(batch);
  }
  return {
    items: best.map(({ availability, shownHours, ...player }) => ({
      ...player,
      score: radarScore(me, { ...player, availability }),
      reasons: compatibility(me, { ...player, availability: shownHours }).reasons,
    })),
  };
}
