/** A child's activity, read as the child and then stripped of whatever would let an adult find the others. */
import type { Americano } from '@core/api/americanos';
import type { childActivityApi, ChildContact } from '@core/api/childActivity';
import { messageNumber } from '@core/api/chat';
import type { ReplyOf } from '@core/api/endpoint';
import type { Page, Person } from '@core/api/fields';
import type { Invite } from '@core/api/invites';
import type { MatchSummary } from '@core/api/matchShapes';
import { firstName } from '@core/text';
import { and, desc, eq, ne, or, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Viewer } from '../accounts/viewer';
import { pageOfAmericanos, presentAmericanos } from '../americanos/present';
import { readYouthChat } from '../chat/oversight';
import type { Context } from '../context';
import {
  lastRowOf,
  olderThan,
  olderThanRow,
  PAGE_LIMIT,
  readCursor,
  toPage,
  writeCursor,
  type LastRow,
} from '../db/paging';
import { preparedQuery, type Given } from '../db/prepared';
import { describeInvites } from '../invites/load';
import { inviteColumns, toInvite } from '../invites/read';
import { invites, seats } from '../invites/tables';
import { listMatches } from '../matches/history';
import { nameOnly } from '../visibility/people';
import type { ViewerRef } from '../visibility/reach';
import { connections } from '../visibility/tables';

/** Someone without an id is a label already, such as "Former user", or a name that the child typed. */
function byFirstName<Someone extends Person>(someone: Someone): Someone {
  return someone.id ? { ...someone, ...nameOnly(firstName(someone.name)) } : someone;
}

export function withFirstNames(invite: Invite): Invite {
  return { ...invite, others: invite.others.map(byFirstName) };
}

const findInvites = preparedQuery((db, given: Given<LastRow & { childId: string }>) =>
  db
    .select(inviteColumns)
    .from(seats)
    .innerJoin(invites, eq(invites.id, seats.inviteId))
    .where(
      and(eq(seats.userId, given.childId), olderThanRow(given, seats.startsAt, seats.inviteId)),
    )
    .orderBy(desc(seats.startsAt), desc(seats.inviteId))
    .limit(PAGE_LIMIT),
);

/** An invite's note is a message, so none is left out: declined, past, or from someone blocked. */
export async function listChildInvites(
  { db, now }: Context,
  child: Viewer,
  cursor?: string,
): Promise<Page<Invite>> {
  const rows = await findInvites(db, { childId: child.id, ...lastRowOf(cursor) });
  return toPage(
    rows.map((row) => withFirstNames(toInvite(child, row, now))),
    ({ startsAt, id }) => [startsAt, id],
  );
}

export async function listMatchesByFirstName(
  ctx: Context,
  player: ViewerRef,
  cursor?: string,
): Promise<Page<MatchSummary>> {
  const { items, next } = await listMatches(ctx, player, { cursor });
  return {
    next,
    items: items.map((match) => ({
      ...match,
      partner: match.partner && byFirstName(match.partner),
      opponents: match.opponents.map(byFirstName),
      isMyTurn: false,
      hasNote: false,
    })),
  };
}

export async function listChildAmericanos(
  ctx: Context,
  child: Viewer,
  cursor?: string,
): Promise<Page<Americano>> {
  const { items, next } = await pageOfAmericanos(ctx, child, { cursor });
  return {
    next,
    items: (await presentAmericanos(ctx, child, items)).map((americano) => ({
      ...americano,
      players: americano.players.map((one) => ({ ...one, person: byFirstName(one.person) })),
      mayChange: false,
      mayDelete: false,
    })),
  };
}

export async function listChildContacts(
  { db }: Context,
  child: Viewer,
  cursor?: string,
): Promise<Page<ChildContact>> {
  const { id, fromId, toId, status, createdAt } = connections;
  const latestFirst = db
    .select({ id, fromId, toId, status, createdAt })
    .from(connections)
    .where(
      and(
        or(eq(fromId, child.id), eq(toId, child.id)),
        ne(status, 'declined'),
        olderThan(cursor, createdAt, id),
      ),
    )
    .orderBy(desc(createdAt), desc(id))
    .as('contact');
  // Sorted before the join, so that only the accounts of this page are read.
  const rows = await db
    .select({
      id: latestFirst.id,
      fromId: latestFirst.fromId,
      status: latestFirst.status,
      createdAt: latestFirst.createdAt,
      name: users.name,
    })
    .from(latestFirst)
    .innerJoin(users, eq(users.id, sql`case from_id when ${child.id} then to_id else from_id end`))
    .where(sql`(select ${users.pool} = 'youth')`)
    .orderBy(desc(latestFirst.createdAt), desc(latestFirst.id))
    .limit(PAGE_LIMIT);
  const contacts = rows.map((row): ChildContact => {
    const direction = row.fromId === child.id ? 'sent' : 'received';
    return {
      id: row.id,
      name: firstName(row.name),
      state: row.status === 'accepted' ? 'connected' : direction,
      since: row.createdAt.toISOString(),
    };
  });
  return toPage(contacts, (contact) => [contact.since, contact.id]);
}

export async function readChildChat(
  ctx: Context,
  child: Viewer,
  threadId: string,
  cursor?: string,
): Promise<ReplyOf<typeof childActivityApi.messages>> {
  const upTo = readCursor(cursor, messageNumber);
  const { items, after, other, isOfGame } = await readYouthChat(ctx, child, threadId, { upTo });
  const inviteOf = await describeInvites(
    ctx,
    child,
    items.flatMap(({ inviteId }) => inviteId ?? []),
  );
  return {
    childName: firstName(child.name),
    otherName: other.name,
    isOfGame,
    next: after > 0 ? writeCursor(after) : null,
    items: items.toReversed().map((message) => {
      const proposal = message.inviteId && inviteOf(message.inviteId);
      return { ...message, proposal: proposal ? withFirstNames(proposal) : null };
    }),
  };
}
