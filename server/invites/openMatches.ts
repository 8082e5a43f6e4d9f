import { Refusal } from '@core/api/errors';
import type { Page } from '@core/api/fields';
import type { Invite } from '@core/api/invites';
import type { OpenMatchForm, OpenMatchQuery } from '@core/api/openMatches';
import {
  changedRefusal,
  closedRefusal,
  isGroupGame,
  joinRefusal,
  takesPlayers,
  usualAdmission,
  type Answer,
} from '@core/invites';
import { t } from '@core/language';
import { SPORTS } from '@core/profile';
import { and, eq, gt, isNotNull, not, or, sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { spendAllowance } from '../accounts/throttle';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { lastRowOf, PAGE_LIMIT, toPage, type LastRow } from '../db/paging';
import { preparedQuery, type Given } from '../db/prepared';
import { listings, profiles } from '../players/tables';
import {
  connectedTo,
  reachable,
  unblocked,
  VIEWER_PLACEHOLDER,
  type ViewerRef,
} from '../visibility/reach';
import { createPlan, INVITE_ALLOWANCE } from './createPlan';
import { isTurnedAway, requireGender } from './games/admission';
import { askToJoin } from './games/requests';
import { startSeries } from './games/series';
import { takePlace } from './places';
import { loadInviteRow, lockInvite, requireInvite } from './load';
import { isParticipant } from './participation';
import { inviteColumns, toInvite } from './read';
import { HAS_FREE_PLACE, invites, seats } from './tables';

/** A condition on `invites`: an open match that is, or was, offered to the viewer. */
function isOfferedTo(viewer: ViewerRef, cityId: number | SQL): SQL {
  return sql`(invites.places_left is not null and invites.city_id = ${cityId} and invites.pool = ${viewer.pool}
    and invites.admission <> 'invited' and not ${isTurnedAway(viewer.id)}
    and (invites.gender_rule <> 'women' or (select gender from ${profiles} where user_id = ${viewer.id}) = 'woman')
    and (invites.pool = 'adult' or invites.host_id = ${viewer.id} or ${connectedTo(viewer, invites.hostId)})
    and (select ${reachable(viewer, 'approach')} from ${users} where ${users.id} = invites.host_id)
    and (select bool_and(${unblocked(viewer, sql`participant.user_id`)}) from ${seats} participant
      where participant.invite_id = invites.id))`;
}

const isOwnOrOffered = (viewer: Viewer): SQL =>
  sql`(${isParticipant(viewer)} or ${isOfferedTo(viewer, viewer.city.id)})`;

/** Once it stops taking players, an open match is as private as any other. */
export async function loadInvite(ctx: Context, viewer: Viewer, inviteId: string): Promise<Invite> {
  const invite = toInvite(viewer, await loadInviteRow(ctx, inviteId), ctx.now);
  if (invite.me) return invite;
  await requireInvite(ctx, inviteId, isOfferedTo(viewer, viewer.city.id));
  if (!takesPlayers(invite.opening!) || closedRefusal(invite, ctx.now))
    throw new Refusal('not_found', t('This match is no longer looking for players.'));
  return invite;
}

/** A condition on `invites`. A host's own match always fits. */
function fitsLevelOf(viewer: ViewerRef): SQL | undefined {
  return or(
    eq(invites.hostId, viewer.id),
    // One test per sport, so that each level is read once rather than for every match.
    ...SPORTS.map(
      (sport) => sql`(invites.sport = ${sport} and (select level from ${listings}
        where user_id = ${viewer.id} and sport = ${sport}) between invites.min_level and invites.max_level)`,
    ),
  );
}

type Filters = Omit<OpenMatchQuery, 'cursor'> & { cityId: number; townId: number; now: Date };

const findOffered = preparedQuery((db, given: Given<ViewerRef & LastRow & Filters>) =>
  db
    .select(inviteColumns)
    .from(invites)
    .where(
      and(
        HAS_FREE_PLACE,
        gt(invites.startsAt, given.now),
        given.lastId &&
          sql`(${invites.startsAt}, ${invites.id}) > (${given.lastAt}, ${given.lastId})`,
        given.sport && eq(invites.sport, given.sport),
        given.genderRule && eq(invites.genderRule, given.genderRule),
        given.onlyMyTown && eq(invites.listedTownId, given.townId),
        given.fitsMe && fitsLevelOf(VIEWER_PLACEHOLDER),
        isOfferedTo(VIEWER_PLACEHOLDER, given.cityId),
      ),
    )
    .orderBy(invites.startsAt, invites.id)
    .limit(PAGE_LIMIT),
);

export async function listOpenMatches(
  { db, now }: Context,
  viewer: Viewer,
  { cursor, ...filters }: OpenMatchQuery,
): Promise<Page<Invite>> {
  const { id, pool, city, town } = viewer;
  const asker = { id, pool, cityId: city.id, townId: town.id };
  const rows = await findOffered(db, { ...filters, ...asker, ...lastRowOf(cursor), now });
  return toPage(
    rows.map((row) => toInvite(viewer, row, now)),
    (match) => [match.startsAt, match.id],
  );
}

/** Returns the new match's id. It is always in the host's own city. */
export async function postOpenMatch(
  ctx: Context,
  host: Viewer,
  form: OpenMatchForm,
): Promise<string> {
  const { minLevel, maxLevel, admission = usualAdmission(form), genderRule = 'any' } = form;
  await requireGender(ctx, { genderRule }, host.id);
  const row = await createPlan(ctx, host, form, {
    minLevel,
    maxLevel,
    admission,
    genderRule,
    placesLeft: form.playersWanted,
    isGroup: isGroupGame(form),
  });
  if (form.isWeekly) await startSeries(ctx, row);
  return row.id;
}

const LONGEST_OWN_LIST = 100;

export async function listOwnOpenMatches({ db, now }: Context, viewer: Viewer): Promise<Invite[]> {
  const rows = await db
    .select(inviteColumns)
    .from(seats)
    .innerJoin(invites, eq(invites.id, seats.inviteId))
    .where(
      and(
        eq(seats.userId, viewer.id),
        gt(seats.startsAt, now),
        isNotNull(invites.placesLeft),
        not(invites.isCancelled),
      ),
    )
    .orderBy(seats.startsAt, seats.inviteId)
    .limit(LONGEST_OWN_LIST);
  return rows.map((row) => toInvite(viewer, row, now));
}

const JOINED: Answer[] = ['accepted', 'queued', 'requested'];

/** Returns where the player then stands. */
export async function joinOpenMatch(
  ctx: Context,
  viewer: Viewer,
  inviteId: string,
  seenVersion: number,
): Promise<Answer> {
  await spendAllowance(ctx, INVITE_ALLOWANCE, viewer.id);
  const { row, invite } = await lockInvite(ctx, viewer, inviteId, isOwnOrOffered(viewer));
  const { me } = invite;
  if (me) {
    // A second try whose first got through.
    if (!me.isHost && !row.isCancelled && JOINED.includes(me.answer)) return me.answer;
    throw new Refusal('conflict', t('You already have a place in this match.'));
  }
  const [own] = await ctx.db
    .select({ level: listings.level })
    .from(listings)
    .where(and(eq(listings.userId, viewer.id), eq(listings.sport, invite.sport)));
  const refusal = joinRefusal(invite, own?.level, ctx.now) ?? changedRefusal(invite, seenVersion);
  if (refusal) throw refusal;
  const enter = row.opening?.admission === 'approved' ? askToJoin : takePlace;
  return enter(ctx, row, viewer.id);
}
