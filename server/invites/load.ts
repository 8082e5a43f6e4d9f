/** Loads invites by id, and locks one that is about to change. */
import { notFound } from '@core/api/errors';
import type { Invite } from '@core/api/invites';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { preparedQuery, type Given } from '../db/prepared';
import type { ViewerRef } from '../visibility/reach';
import { isParticipant } from './participation';
import { inviteColumns, toInvite, type InviteRow } from './read';
import { invites } from './tables';

/** Loads many of the viewer's own invites in one query, and returns a look-up by id. */
export async function describeInvites(
  { db, now }: Context,
  viewer: ViewerRef,
  inviteIds: string[],
): Promise<(inviteId: string | null) => Invite | null> {
  const rows =
    inviteIds.length > 0
      ? await db
          .select(inviteColumns)
          .from(invites)
          .where(and(inArray(invites.id, inviteIds), isParticipant(viewer)))
      : [];
  const found = new Map<string | null, Invite>(
    rows.map((row) => [row.id, toInvite(viewer, row, now)]),
  );
  return (inviteId) => found.get(inviteId) ?? null;
}

const findInvite = preparedQuery((db, { inviteId }: Given<{ inviteId: string }>) =>
  db.select(inviteColumns).from(invites).where(eq(invites.id, inviteId)),
);

/** One that fails this condition on `invites` looks as if it did not exist. */
export async function requireInvite(
  { db }: Context,
  inviteId: string,
  mayBeSeen: SQL,
): Promise<void> {
  if ((await db.$count(invites, and(eq(invites.id, inviteId), mayBeSeen))) === 0)
    throw notFound('match');
}

export async function loadInviteRow(
  ctx: Context,
  inviteId: string,
  mayBeSeen?: SQL,
): Promise<InviteRow> {
  const [row] = await findInvite(ctx.db, { inviteId });
  if (!row) throw notFound('match');
  if (mayBeSeen) await requireInvite(ctx, inviteId, mayBeSeen);
  return row;
}

/** The latest date of the game that this invite is a date of: itself, unless it is weekly. */
export async function loadLatestDate(
  ctx: Context,
  inviteId: string,
  mayBeSeen?: SQL,
): Promise<InviteRow> {
  const { rows } = await ctx.db.execute<{ id: string }>(sql`
    select latest.id from ${invites} join ${invites} latest
      on latest.series_id = invites.series_id and not latest.has_next_date
    where invites.id = ${inviteId}`);
  return loadInviteRow(ctx, rows[0]?.id ?? inviteId, mayBeSeen);
}

export interface LockedInvite {
  row: InviteRow;
  invite: Invite;
}

const takeLock = preparedQuery((db, { inviteId }: Given<{ inviteId: string }>) =>
  db.select({ id: invites.id }).from(invites).where(eq(invites.id, inviteId)).for('no key update'),
);

/** Changes to one invite take turns. Its players are read after the wait, in a statement of their own. */
export async function lockInviteRow(
  ctx: Context,
  inviteId: string,
  mayBeSeen?: SQL,
): Promise<InviteRow> {
  await takeLock(ctx.db, { inviteId });
  return loadInviteRow(ctx, inviteId, mayBeSeen);
}

export async function lockInvite(
  ctx: Context,
  viewer: ViewerRef,
  inviteId: string,
  mayBeSeen: SQL = isParticipant(viewer),
): Promise<LockedInvite> {
  const row = await lockInviteRow(ctx, inviteId, mayBeSeen);
  return { row, invite: toInvite(viewer, row, ctx.now) };
}
