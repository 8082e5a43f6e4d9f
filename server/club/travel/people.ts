import type { City } from '@core/api/cities';
import type { Visit } from '@core/api/club/travel';
import { day, id, type Page } from '@core/api/fields';
import type { PlayerSearch, PlayerSummary } from '@core/api/players';
import { and, eq, getTableColumns, gt, inArray, ne, sql } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../../accounts/tables';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import { searchPlayers } from '../../players/search';
import { summaryColumns } from '../../players/summary';
import { listings } from '../../players/tables';
import { findable } from '../../visibility/reach';
import { trips } from '../tables';

/** A search lists members first, so the city's members are its search up to the first who isn't one. */
export async function listMembersOf(
  ctx: Context,
  viewer: Viewer,
  city: City,
  search: PlayerSearch,
): Promise<Page<PlayerSummary>> {
  const { items, next } = await searchPlayers(ctx, { ...viewer, city }, search);
  const members = items.filter(({ isMember }) => isMember);
  return { items: members, next: members.length === items.length ? next : null };
}

export async function listVisitors(
  { db, now }: Context,
  viewer: Viewer,
  cursor?: string,
): Promise<Page<Visit>> {
  const after = readCursor(cursor, z.tuple([day, id]));
  const ofFirstSport = and(
    eq(listings.userId, users.id),
    eq(listings.sport, sql`${users.sports}[1]`),
  );
  // Asked of one trip after another: as a join, all of the city's would be read and then sorted.
  const isShown = db
    .select({ isShown: sql`true` })
    .from(users)
    .innerJoin(listings, ofFirstSport)
    .where(
      and(
        eq(users.id, trips.userId),
        ne(users.cityId, viewer.city.id),
        gt(users.memberUntil, now),
        findable(viewer, listings),
      ),
    );
  const page = db
    .select({ id: trips.id })
    .from(trips)
    .where(
      and(
        eq(trips.cityId, viewer.city.id),
        gt(trips.endsAt, now),
        after && sql`(${trips.firstDay}, ${trips.id}) > ${after}`,
        isShown,
      ),
    )
    .orderBy(trips.firstDay, trips.id)
    .limit(PAGE_LIMIT);
  const visits = await db
    .select({ ...getTableColumns(trips), player: summaryColumns, sport: listings.sport })
    .from(trips)
    .innerJoin(users, eq(users.id, trips.userId))
    .innerJoin(listings, ofFirstSport)
    .where(inArray(trips.id, page))
    .orderBy(trips.firstDay, trips.id);
  return toPage(visits, (visit) => [visit.firstDay, visit.id]);
}
