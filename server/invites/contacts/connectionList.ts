import type { ConnectionQuery, connectionsApi } from '@core/api/contacts';
import type { ReplyOf } from '@core/api/endpoint';
import { searchTerms } from '@core/text';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { orderBy } from 'es-toolkit';
import { users } from '../../accounts/tables';
import type { Context } from '../../context';
import { instantAndId, PAGE_LIMIT, readCursor, toPage } from '../../db/paging';
import { preparedOnce } from '../../db/prepared';
import { VIEWER_PLACEHOLDER, reachable, type ViewerRef } from '../../visibility/reach';
import { CHANGED_AT, connections } from '../../visibility/tables';

const given = sql.placeholder;

const through = (name: string, mine: PgColumn, theirs: PgColumn, theirName: PgColumn) =>
  preparedOnce((db) =>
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
          eq(mine, VIEWER_PLACEHOLDER.id),
          sql`${connections.status} = 'accepted'`,
          sql`(${CHANGED_AT}, ${connections.id}) < (${given('beforeAt')}, ${given('beforeId')})`,
          sql`' ' || ${theirName} like all (${given('patterns')})`,
          reachable(VIEWER_PLACEHOLDER, 'reply'),
        ),
      )
      .orderBy(desc(CHANGED_AT), desc(connections.id))
      .limit(PAGE_LIMIT)
      .prepare(name),
  );

const EITHER_WAY = [
  through('connections_asked_for', connections.fromId, connections.toId, connections.toName),
  through('connections_granted', connections.toId, connections.fromId, connections.fromName),
];

/** A player's connections, newest first. Every word of `name` must start a word of theirs. */
export async function listConnections(
  { db }: Context,
  player: ViewerRef,
  { name = '', cursor }: ConnectionQuery = {},
): Promise<ReplyOf<typeof connectionsApi.list>> {
  const [beforeAt, beforeId] = readCursor(cursor, instantAndId) ?? ['infinity', player.id];
  const patterns = searchTerms(name).map((word) => `% ${word}%`);
  const eitherWay = await Promise.all(
    EITHER_WAY.map((query) => query(db).execute({ ...player, beforeAt, beforeId, patterns })),
  );
  const rows = orderBy(eitherWay.flat(), [({ since }) => +since, 'connectionId'], ['desc', 'desc']);
  return toPage(
    rows.map((row) => ({ ...row, since: row.since.toISOString() })),
    ({ since, connectionId }) => [since, connectionId],
  );
}
