import type { ConnectionQuery, connectionsApi } from '@core/api/contacts';
import type { ReplyOf } from '@core/api/endpoint';
import { searchTerms } from '@core/text';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { orderBy } from 'es-toolkit';
import { users } from '../../accounts/tables';
import type { Context } from '../../context';
import { olderThan, PAGE_LIMIT, toPage } from '../../db/paging';
import { reachable, type Onlooker } from '../../visibility/reach';
import { CHANGED_AT, connections } from '../../visibility/tables';

/** A player's connections, newest first. Every word of `name` must start a word of theirs. */
export async function listConnections(
  { db }: Context,
  player: Onlooker,
  { name = '', cursor }: ConnectionQuery = {},
): Promise<ReplyOf<typeof connectionsApi.list>> {
  const words = searchTerms(name);
  const through = (mine: PgColumn, theirs: PgColumn) =>
    db
      .select({
        id: users.id,
        name: users.name,
        photoId: users.photoId,
        since: sql`${CHANGED_AT}`.mapWith(connections.createdAt),
        connectionId: connections.id,
      })
      .from(connections)
      .innerJoin(users, eq(users.id, theirs))
      .where(
        and(
          eq(mine, player.id),
          eq(connections.status, 'accepted'),
          olderThan(cursor, CHANGED_AT, connections.id),
          reachable(player, 'reply'),
          ...words.map((word) => sql`' ' || ${users.searchName} like ${`% ${word}%`}`),
        ),
      )
      .orderBy(desc(CHANGED_AT), desc(connections.id))
      .limit(PAGE_LIMIT);
  const eitherWay = await Promise.all([
    through(connections.fromId, connections.toId),
    through(connections.toId, connections.fromId),
  ]);
  const rows = orderBy(eitherWay.flat(), [({ since }) => +since, 'connectionId'], ['desc', 'desc']);
  return toPage(
    rows.map((row) => ({ ...row, since: row.since.toISOString() })),
    ({ since, connectionId }) => [since, connectionId],
  );
}
