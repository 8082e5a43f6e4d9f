import type { Page } from '@core/api/fields';
import type { Invite, OpenMatchForm, OpenMatchQuery } from '@core/api/invites';
import { Refusal } from '@core/api/errors';
import { changedRefusal, closedRefusal, joinRefusal } from '@core/invites';
import { t } from '@core/language';
import { and, eq, gt, or, sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { spendAllowance } from '../accounts/throttle';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { instantAndId, PAGE_LIMIT, readCursor, toPage } from '../db/paging';
import { listings } from '../players/tables';
import { connectedTo, reachable, unblocked, type ViewerRef } from '../visibility/reach';
import { takePlace } from './join';
import {
  INVITE_TOWN_ID,
  inviteColumns,
  isParticipant,
  loadInviteRow,
  lockInvite,
  toInvite,
} from './read';
import { createPlan, INVITE_ALLOWANCE } from './createPlan';
import { HAS_FREE_PLACE, invites, seats } from './tables';

/** A condition on `invites`: an open match that is, or was, offered to the viewer. */
function isOfferedTo(viewer: ViewerRef, cityId: number): SQL {
  return sql`(invites.places_left is not null and invites.city_id = ${cityId} and invites.pool = ${viewer.pool}
    and (invites.pool = 'adult' or invites.host_id = ${viewer.id} or ${connectedTo(viewer, invites.hostId)})
    and (select ${reachable(viewer, 'approach')} from ${users} where ${users.id} = invites.host_id)
    and (select bool_and(${unblocked(viewer, sql`participant.user_id`)}) from ${seats} participant
      where participant.invite_id = invites.id))`;
}

const isOwnOrOffered = (viewer: Viewer): SQL =>
  sql`(${isParticipant(viewer)} or ${isOfferedTo(viewer, viewer.city.id)})`;

/** Once it stops taking players, an open match is as private as any other. */
export async function loadInvite(ctx: Context, viewer: Viewer, inviteId: string): Promise<Invite> {
  const row = await loadInviteRow(ctx, inviteId, isOwnOrOffered(viewer));
  const invite = toInvite(viewer, row, ctx.now);
  if (!invite.me && (!invite.opening?.placesLeft || closedRefusal(invite, ctx.now)))
    throw new Refusal('not_found', t('This match is no longer looking for players.'));
  return invite;
}

/** A condition on `invites`. A host's own match always fits. */
function fitsLevelOf(viewer: Viewer): SQL | undefined {
  return or(
    eq(invites.hostId, viewer.id),
    // One test per sport, so that each level is read once rather than for every match.
    ...viewer.sports.map(
      (sport) => sql`(invites.sport = ${sport} and (select level from ${listings}
        where user_id = ${viewer.id} and sport = ${sport}) between invites.min_level and invites.max_level)`,
    ),
  );
}

export async function listOpenMatches(
  { db, now }: Context,
  viewer: Viewer,
  { sport, fitsMe, onlyMyTown, cursor }: OpenMatchQuery,
): Promise<Page<Invite>> {
  const after = readCursor(cursor, instantAndId);
  const rows = await db
    .select(inviteColumns)
    .from(invites)
    .where(
      and(
        HAS_FREE_PLACE,
        gt(invites.startsAt, now),
        after && sql`(${invites.startsAt}, ${invites.id}) > (${after[0]}, ${after[1]})`,
        sport && eq(invites.sport, sport),
        onlyMyTown ? eq(INVITE_TOWN_ID, viewer.town.id) : undefined,
        fitsMe ? fitsLevelOf(viewer) : undefined,
        isOfferedTo(viewer, viewer.city.id),
      ),
    )
    .orderBy(invites.startsAt, invites.id)
    .limit(PAGE_LIMIT);
  return toPage(
    rows.map((row) => toInvite(viewer, row, now)),
    (match) => [match.startsAt, match.id],
  );
}

/** Returns the new match's id. It is always in the host's own city. */
export async function postOpenMatch(
  ctx: Context,
  host: Viewer,
  { minLevel, maxLevel, playersWanted, ...plan }: OpenMatchForm,
): Promise<string> {
  const row = await createPlan(ctx, host, plan, { minLevel, maxLevel, placesLeft: playersWanted });
  return row.id;
}

export async function joinOpenMatch(
  ctx: Context,
  viewer: Viewer,
  inviteId: string,
  seenVersion: number,
): Promise<void> {
  await spendAllowance(ctx, INVITE_ALLOWANCE, viewer.id);
  const { row, invite } = await lockInvite(ctx, viewer, inviteId, isOwnOrOffered(viewer));
  if (invite.status === 'accepted' && !invite.me?.isHost) return;
  if (invite.me) throw new Refusal('conflict', t('You already have a place in this match.'));
  const [own] = await ctx.db
    .select({ level: listings.level })
    .from(listings)
    .where(and(eq(listings.userId, viewer.id), eq(listings.sport, invite.sport)));
  const refusal = joinRefusal(invite, own?.level, ctx.now) ?? changedRefusal(invite, seenVersion);
  if (refusal) throw refusal;
  await takePlace(ctx, viewer, row);
}
