/** Received and Sent: a player's requests and invites in one list. */
import type { Box, ContactEntry } from '@core/api/contacts';
import type { Page } from '@core/api/fields';
import { and, desc, eq, sql } from 'drizzle-orm';
import { mapValues, orderBy } from 'es-toolkit';
import { users } from '../../accounts/tables';
import type { Context } from '../../context';
import { lastRowOf, olderThanRow, PAGE_LIMIT, toPage, type LastRow } from '../../db/paging';
import { preparedQuery, type Given } from '../../db/prepared';
import { reachable, VIEWER_PLACEHOLDER, type ViewerRef } from '../../visibility/reach';
import { CHANGED_AT, connections } from '../../visibility/tables';
import { isListedFor } from '../participation';
import { inviteColumns, toInvite } from '../read';
import { invites, seats } from '../tables';

/** How each box reads a row of `connections`. In Sent, what can be new is the answer. */
export const REQUESTS_IN = {
  received: {
    mine: connections.toId,
    theirs: connections.fromId,
    at: sql`connections.created_at`,
    isNew: sql<boolean>`not connections.seen_by_to`,
  },
  sent: {
    mine: connections.fromId,
    theirs: connections.toId,
    at: CHANGED_AT,
    isNew: sql<boolean>`(connections.status <> 'pending' and not connections.answer_seen)`,
  },
} satisfies Record<Box, object>;

const FIND_REQUESTS_IN = mapValues(REQUESTS_IN, ({ mine, theirs, at, isNew }) =>
  preparedQuery((db, given: Given<ViewerRef & LastRow>) =>
    db
      .select({
        id: connections.id,
        at: sql`${at}`.mapWith(connections.createdAt),
        isNew,
        status: connections.status,
        person: { id: users.id, name: users.name, photoId: users.photoId },
      })
      .from(connections)
      .innerJoin(users, eq(users.id, theirs))
      .where(
        and(
          eq(mine, given.id),
          olderThanRow(given, at, connections.id),
          reachable(VIEWER_PLACEHOLDER, 'reply'),
        ),
      )
      .orderBy(desc(at), desc(connections.id))
      .limit(PAGE_LIMIT),
  ),
);

async function requestEntries(
  { db }: Context,
  player: ViewerRef,
  box: Box,
  cursor?: string,
): Promise<ContactEntry[]> {
  const rows = await FIND_REQUESTS_IN[box](db, { ...player, ...lastRowOf(cursor) });
  return rows.map((row) => ({ ...row, kind: 'request', at: row.at.toISOString() }));
}

const findInvites = preparedQuery(
  (db, { box, ...given }: Given<ViewerRef & LastRow & { box: Box }>) =>
    db
      .select({ ...inviteColumns, at: seats.listedAt, isSeen: seats.isSeen })
      .from(seats)
      .innerJoin(invites, eq(invites.id, seats.inviteId))
      .where(
        and(
          eq(seats.userId, given.id),
          eq(seats.box, box),
          olderThanRow(given, seats.listedAt, seats.inviteId),
          isListedFor(VIEWER_PLACEHOLDER),
        ),
      )
      .orderBy(desc(seats.listedAt), desc(seats.inviteId))
      .limit(PAGE_LIMIT),
);

async function inviteEntries(
  { db, now }: Context,
  player: ViewerRef,
  box: Box,
  cursor?: string,
): Promise<ContactEntry[]> {
  const rows = await findInvites(db, { ...player, box, ...lastRowOf(cursor) });
  return rows.map(({ at, isSeen, ...row }) => ({
    kind: 'invite',
    id: row.id,
    at: at.toISOString(),
    isNew: !isSeen,
    invite: toInvite(player, row, now),
  }));
}

/** Reading marks nothing as seen, so a guardian may look too. */
export async function listBox(
  ctx: Context,
  player: ViewerRef,
  box: Box,
  cursor?: string,
): Promise<Page<ContactEntry>> {
  const entries = await Promise.all([
    requestEntries(ctx, player, box, cursor),
    inviteEntries(ctx, player, box, cursor),
  ]);
  return toPage(orderBy(entries.flat(), ['at', 'id'], ['desc', 'desc']), ({ at, id }) => [at, id]);
}
