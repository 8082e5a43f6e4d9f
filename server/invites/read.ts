/** Reads invites as one player sees them. */
import { notFound } from '@core/api/errors';
import type { Invite } from '@core/api/invites';
import { inviteStatus, type Opening, type Seat } from '@core/invites';
import { and, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { users } from '../accounts/tables';
import { cities } from '../cities/tables';
import type { Context } from '../context';
import { courts } from '../courts/tables';
import { toPerson, type PersonRow } from '../visibility/people';
import { reachable, type Onlooker } from '../visibility/reach';
import { invites, seats } from './tables';

export type PlayerRow = PersonRow & Seat;

export type InviteRow = Omit<Invite, 'startsAt' | 'status' | 'me' | 'others'> & {
  startsAt: Date;
  players: PlayerRow[];
};

/** Select these from `invites`, and pass the row to `toInvite`. */
export const inviteColumns = {
  ...pick(getTableColumns(invites), [
    'id',
    'version',
    'isCancelled',
    'sport',
    'discipline',
    'startsAt',
    'note',
  ]),
  city: sql<Invite['city']>`(select json_build_object('id', id, 'name', name, 'timeZone', time_zone)
    from ${cities} where id = invites.city_id)`,
  court: sql<Invite['court']>`(select json_build_object('id', id, 'name', name)
    from ${courts} where id = invites.court_id)`,
  opening: sql<Opening | null>`case when invites.places_left is not null then json_build_object(
    'minLevel', invites.min_level, 'maxLevel', invites.max_level, 'placesLeft', invites.places_left) end`,
  players: sql<PlayerRow[]>`(select coalesce(json_agg(json_build_object(
      'id', player.id, 'name', player.name, 'photoId', player.photo_id, 'pool', player.pool,
      'standing', player.standing, 'side', seat.side, 'answer', seat.answer,
      'isHost', player.id = invites.host_id)
      order by player.id <> invites.host_id, player.search_name), '[]')
    from ${seats} seat join ${users} player on player.id = seat.user_id
    where seat.invite_id = invites.id)`,
};

const seatOf = ({ side, answer, isHost }: Seat): Seat => ({ side, answer, isHost });

export function toInvite(viewer: Onlooker, { players, ...row }: InviteRow, now: Date): Invite {
  const me = players.find(({ id }) => id === viewer.id);
  const state = {
    ...row,
    startsAt: row.startsAt.toISOString(),
    me: me ? seatOf(me) : null,
    others: players
      .filter((player) => (me ? player !== me : player.isHost))
      .map((player) => ({ ...toPerson(viewer, player), ...seatOf(player) })),
  };
  return { ...state, status: inviteStatus(state, now) };
}

/** A condition on `invites`: the viewer is one of its players. */
export function isSeated(viewer: Onlooker): SQL {
  return sql`exists (select from ${seats} seat
    where seat.invite_id = invites.id and seat.user_id = ${viewer.id})`;
}

/** A condition on `invites`: it has another player whom the viewer can reach and whose `seat` passes the test. */
export function hasCompany(viewer: Onlooker, test: SQL = sql`true`): SQL {
  return sql`(select true from ${seats} seat join ${users} on ${users.id} = seat.user_id
    where seat.invite_id = invites.id and seat.user_id <> ${viewer.id}
      and ${reachable(viewer, 'reply')} and ${test} limit 1)`;
}

/** A condition on the viewer's own `invites`: one drops out when all its others are out of reach. */
export function isListedFor(viewer: Onlooker): SQL {
  return sql`(${hasCompany(viewer)} or (invites.places_left is not null and invites.host_id = ${viewer.id}))`;
}

export function isInTouch(viewer: Onlooker): SQL {
  return sql`(${isSeated(viewer)} and ${isListedFor(viewer)})`;
}

/** Loads many of the viewer's own invites in one query, and returns a look-up by id. */
export async function describeInvites(
  { db, now }: Context,
  viewer: Onlooker,
  inviteIds: string[],
): Promise<(inviteId: string | null) => Invite | null> {
  const rows =
    inviteIds.length > 0
      ? await db
          .select(inviteColumns)
          .from(invites)
          .where(and(inArray(invites.id, inviteIds), isSeated(viewer)))
      : [];
  const found = new Map<string | null, Invite>(
    rows.map((row) => [row.id, toInvite(viewer, row, now)]),
  );
  return (inviteId) => found.get(inviteId) ?? null;
}

export async function loadInviteRow(
  { db }: Context,
  inviteId: string,
  mayBeSeen?: SQL,
): Promise<InviteRow> {
  const [row] = await db
    .select(inviteColumns)
    .from(invites)
    .where(and(eq(invites.id, inviteId), mayBeSeen));
  if (!row) throw notFound('match');
  return row;
}

/** Changes to one invite take turns. Its players are read after the wait, in a statement of their own. */
export async function lockInvite(
  ctx: Context,
  viewer: Onlooker,
  inviteId: string,
  mayBeSeen: SQL = isSeated(viewer),
): Promise<{ row: InviteRow; invite: Invite }> {
  await ctx.db
    .select({ id: invites.id })
    .from(invites)
    .where(eq(invites.id, inviteId))
    .for('no key update');
  const row = await loadInviteRow(ctx, inviteId, mayBeSeen);
  return { row, invite: toInvite(viewer, row, ctx.now) };
}
