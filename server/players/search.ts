import type { ReplyOf } from '@core/api/endpoint';
import { Refusal } from '@core/api/errors';
import { id, text } from '@core/api/fields';
import type { playersApi, PlayerSearch } from '@core/api/players';
import { t } from '@core/language';
import { weekMask, type Slot } from '@core/profile';
import { searchTerms } from '@core/text';
import { and, arrayContains, arrayOverlaps, eq, gt, gte, lte, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../accounts/tables';
import type { Viewer } from '../accounts/viewer';
import { neighbouringCityIds } from '../cities/neighbours';
import type { Context } from '../context';
import { PAGE_LIMIT, readCursor, toPage } from '../db/paging';
import { findable } from '../visibility/reach';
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

/** Every typed word starts a word of the name. */
function nameMatches(cityIds: number[], words: string[], isMember: boolean): SQL | undefined {
  if (words.length === 0) return undefined;
  const inCities = cityIds.map((cityId) => {
    const terms = words.map((word) => `'${cityId}_${word}'${[...word].length > 2 ? ':*' : ''}`);
    if (isMember) terms.push(`'${cityId}_+'`);
    return terms.join(' & ');
  });
  return sql`${listings.nameWords} @@ ${inCities.join(' | ')}::tsquery`;
}

function isFreeIn(viewer: Viewer, slots: Slot[]): SQL | undefined {
  const hours = [...weekMask(slots)].flatMap((bit, index) => (bit === '1' ? index + 1 : []));
  return and(arrayOverlaps(listings.freeHours, hours), showsHoursTo(viewer, listings));
}

function filters(
  viewer: Viewer,
  { sport, minLevel, maxLevel, slots, goal, gender, onlyMyTown, inNeighbours }: PlayerSearch,
): SQL | undefined {
  return and(
    findable(viewer, listings),
    onlyMyTown ? eq(listings.townId, viewer.town.id) : undefined,
    // A town is in one area, and the words of a name say which areas.
    onlyMyTown || inNeighbours ? undefined : eq(listings.cityId, viewer.city.id),
    eq(listings.sport, sport),
    minLevel ? gte(listings.level, minLevel) : undefined,
    maxLevel ? lte(listings.level, maxLevel) : undefined,
    slots && isFreeIn(viewer, slots),
    gender && eq(listings.gender, gender),
    goal && arrayContains(listings.goals, [goal]),
  );
}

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
    const found = await db
      .select(foundColumns)
      .from(listings)
      .where(
        and(
          filters(viewer, search),
          nameMatches(cityIds, words, isMember),
          isMember
            ? and(HAS_BEEN_MEMBER, gt(listings.memberUntil, now))
            : lte(listings.memberUntil, now),
          after?.isMember === isMember
            ? sql`(${listings.searchName}, ${listings.userId}) > (${after.searchName}, ${after.id})`
            : undefined,
        ),
      )
      .orderBy(listings.searchName, listings.userId)
      .limit(PAGE_LIMIT);
    return found.map((row) => ({ isMember, ...row }));
  };
  const groups = after?.isMember === false ? [false] : [true, false];
  // Members alone often fill a page. At a rare hour they don't, and then neither read is quick.
  const atOnce = search.slots && !search.name ? groups.length : 1;
  const rows = (await Promise.all(groups.slice(0, atOnce).map(read))).flat();
  if (rows.length < PAGE_LIMIT && atOnce < groups.length) rows.push(...(await read(false)));
  return toPage(rows, (row) => sortKey.parse(row));
}
