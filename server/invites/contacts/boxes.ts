/** Received and Sent: a player's requests and invites in one list. */
import type { Box, ContactEntry } from '@core/api/contacts';
import type { Page } from '@core/api/fields';
import { and, desc, eq, sql } from 'drizzle-orm';
import { orderBy } from 'es-toolkit';
import { users } from '../../accounts/tables';
import type { Context } from '../../context';
import { olderThan, PAGE_LIMIT, toPage } from '../../db/paging';
import { reachable, type ViewerRef } from '../../visibility/reach';
import { CHANGED_AT, connections } from '../../visibility/tables';
import { inviteColumns, isListedFor, toInvite } from '../read';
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

async function requestEntries(
  { db }: Context,
  player: ViewerRef,
  box: Box,
  cursor?: string,
): Promise<ContactEntry[]> {
  const { mine, theirs, at, isNew } = REQUESTS_IN[box];
  const rows = await db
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
      and(eq(mine, player.id), olderThan(cursor, at, connections.id), reachable(player, 'reply')),
    )
    .orderBy(desc(at), desc(connections.id))
    .limit(PAGE_LIMIT);
  return rows.map((row) => ({ ...row, kind: 'request', at: row.at.toISOString() }));
}

async function inviteEntries(
  { db, now }: Context,
  player: ViewerRef,
  box: Box,
  cursor?: string,
): Promise<ContactEntry[]> {
  const rows = await db
    .select({ ...inviteColumns, at: seats.listedAt, isSeen: seats.isSeen })
    .from(seats)
    .innerJoin(invites, eq(invites.id, seats.inviteId))
    .where(
      and(
        eq(seats.userId, player.id),
        eq(seats.box, box),
        olderThan(cursor, seats.listedAt, seats.inviteId),
        isListedFor(player),
      ),
    )
    .orderBy(desc(seats.listedAt), desc(seats.inviteId))
    .limit(PAGE_LIMIT);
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
