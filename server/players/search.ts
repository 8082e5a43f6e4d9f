import type { ReplyOf } from '@core/api/endpoint';
import { Refusal } from '@core/api/errors';
import { id, text } from '@core/api/fields';
import type { playersApi, PlayerSearch } from '@core/api/players';
import { t } from '@core/language';
import { weekMask, type Slot } from '@core/profile';
import { searchTerms } from '@core/text';
import { and, arrayContains, arrayOverlaps, eq, gt, gte, lte, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { z } from 'zod';
import { users } from '../accounts/tables';
import type { Viewer } from '../accounts/viewer';
import { neighbouringCityIds } from '../cities/neighbours';
import type { Context } from '../context';
import { PAGE_LIMIT, readCursor, toPage } from '../db/paging';
import { preparedQuery, type Given } from '../db/prepared';
import { findable, VIEWER_PLACEHOLDER, type ViewerRef } from '../visibility/reach';
import { showsHoursTo } from './shownTo';
import { summaryColumns } from './summary';
import { HAS_BEEN_MEMBER, listings } from './tables';

const sortKey = z.object({ isMember: z.boolean(), searchName: text(200), id });

const foundColumns = {
  ...summaryColumns,
  id: listings.userId,
  goals: listings.goals,
  searchName: listings.searchName,
  // Unlike a join, these read the accounts of the page alone.
  name: sql<string>`(select name from ${users} where id = user_id)`,
  photoId: sql<string | null>`(select photo_id from ${users} where id = user_id)`,
};

/** A `tsquery`: every typed word starts a word of the name. */
function nameQueryFor(cityIds: number[], words: string[], isMember: boolean): string | undefined {
  if (words.length === 0) return undefined;
  const inCities = cityIds.map((cityId) => {
    const terms = words.map((word) => `'${cityId}_${word}'${[...word].length > 2 ? ':*' : ''}`);
    if (isMember) terms.push(`'${cityId}_+'`);
    return terms.join(' & ');
  });
  return inCities.join(' | ');
}

const hoursIn = (slots: Slot[]): number[] =>
  [...weekMask(slots)].flatMap((bit, index) => (bit === '1' ? index + 1 : []));

const PLAIN_FILTERS = ['sport', 'minLevel', 'maxLevel', 'goal', 'gender'] as const;

interface Filters extends ViewerRef, Pick<PlayerSearch, (typeof PLAIN_FILTERS)[number]> {
  cityId?: number;
  townId?: number;
  nameQuery?: string;
  hours?: number[];
  isMember: boolean;
  now: Date;
  afterName?: string;
  afterId?: string;
}

const findListings = preparedQuery(
  (db, given: Given<Filters>) =>
    db
      .select(foundColumns)
      .from(listings)
      .where(
        and(
          findable(VIEWER_PLACEHOLDER, listings),
          given.townId && eq(listings.townId, given.townId),
          given.cityId && eq(listings.cityId, given.cityId),
          eq(listings.sport, given.sport),
          given.minLevel && gte(listings.level, given.minLevel),
          given.maxLevel && lte(listings.level, given.maxLevel),
          given.hours && arrayOverlaps(listings.freeHours, given.hours),
          given.hours && showsHoursTo(VIEWER_PLACEHOLDER, listings),
          given.gender && eq(listings.gender, given.gender),
          given.goal && arrayContains(listings.goals, sql`array[${given.goal}]`),
          given.nameQuery && sql`${listings.nameWords} @@ ${given.nameQuery}::tsquery`,
          given.isMember
            ? and(HAS_BEEN_MEMBER, gt(listings.memberUntil, given.now))
            : lte(listings.memberUntil, given.now),
          given.afterId &&
            sql`(${listings.searchName}, ${listings.userId}) > (${given.afterName}, ${given.afterId})`,
        ),
      )
      .orderBy(listings.searchName, listings.userId)
      .limit(PAGE_LIMIT),
  { isPlannedEachTime: true },
);

export async function searchPlayers(
  ctx: Context,
  viewer: Viewer,
  search: PlayerSearch,
): Promise<ReplyOf<typeof playersApi.search>> {
  if (search.gender && viewer.pool === 'youth')
    throw new Refusal('invalid', t('Youth players can’t be searched by gender.'), 'gender');
  const { db, now } = ctx;
  const after = readCursor(search.cursor, sortKey);
  const words = searchTerms(search.name ?? '');
  const cityIds = search.inNeighbours
    ? await neighbouringCityIds(ctx, viewer.town)
    : [viewer.city.id];
  if (search.inNeighbours && (words.length === 0 || cityIds.length === 0))
    return { items: [], next: null };
  // Members and the rest are read apart, each in the order of its own index.
  const read = async (isMember: boolean) => {
    const found = await findListings(db, {
      ...pick(search, PLAIN_FILTERS),
      id: viewer.id,
      pool: viewer.pool,
      // A town is in one area, and the words of a name say which areas.
      cityId: search.onlyMyTown || search.inNeighbours ? undefined : viewer.city.id,
      townId: search.onlyMyTown ? viewer.town.id : undefined,
      nameQuery: nameQueryFor(cityIds, words, isMember),
      hours: search.slots && hoursIn(search.slots),
      isMember,
      now,
      ...(after?.isMember === isMember && { afterName: after.searchName, afterId: after.id }),
    });
    return found.map((row) => ({ isMember, ...row }));
  };
  const rows = after?.isMember === false ? [] : await read(true);
  if (rows.length < PAGE_LIMIT) rows.push(...(await read(false)));
  return toPage(rows, (row) => sortKey.parse(row));
}
