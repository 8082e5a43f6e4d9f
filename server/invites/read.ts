/** Reads invites as one player sees them. */
import type { Pool } from '@core/age';
import type { Invite } from '@core/api/invites';
import {
  inviteStatus,
  liveProposal,
  skippedDaysToCome,
  stillIn,
  type InvitePlayer,
  type InviteStatus,
} from '@core/invites';
import { t } from '@core/language';
import type { Gender } from '@core/profile';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { pick, sortBy } from 'es-toolkit';
import { users } from '../accounts/tables';
import { townIdOfPlan, townRefOf } from '../cities/columns';
import { cities } from '../cities/tables';
import { courts, IS_PUBLISHED } from '../courts/tables';
import { planHasResult } from '../matches/ofPlan';
import { toPerson, type PersonRow } from '../visibility/people';
import type { ViewerRef } from '../visibility/reach';
import { OPENING } from './opening';
import { invites, IS_AGREED, seats } from './tables';

export interface PlayerRow extends PersonRow, InvitePlayer {
  isAgreed: boolean;
  isRegular: boolean;
  turn: number;
  /** Read only where the match has a rule about it. */
  gender: Gender | null;
}

export type InviteRow = Omit<Invite, 'startsAt' | 'status' | 'me' | 'others'> & {
  startsAt: Date;
  pool: Pool;
  players: PlayerRow[];
};

// Only a court that an operator took down loses its address.
const courtOf = (courtId: SQL): SQL<Invite['court']> => sql`(select json_build_object(
    'id', id, 'name', name, 'isListed', ${IS_PUBLISHED},
    'address', case when status = 'removed' then '' else address end)
  from ${courts} where id = ${courtId})`;

/** A condition on `fixtures`: it has been entered, or its players' log waits for the organiser. */
export const FIXTURE_HAS_RESULT = sql<boolean>`(fixtures.result is not null or (
  select matches.status <> 'withdrawn' from matches where matches.fixture_id = fixtures.id) is true)`;

/** A condition on `invites`: a player has logged it, or its fixture has a result. */
export const HAS_RESULT = sql<boolean>`(${planHasResult(sql`invites.id`)}
  or (select ${FIXTURE_HAS_RESULT} from fixtures where fixtures.id = invites.fixture_id) is true)`;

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
    'pool',
  ]),
  city: sql<Invite['city']>`(select json_build_object('id', id, 'name', name, 'timeZone', time_zone)
    from ${cities} where id = invites.city_id)`,
  town: townRefOf(townIdOfPlan(sql`invites`, sql`invites.host_id`)),
  court: courtOf(sql`invites.court_id`),
  proposal: sql<
    Invite['proposal']
  >`case when invites.proposed_starts_at is not null then json_build_object(
    'startsAt', invites.proposed_starts_at, 'court', ${courtOf(sql`invites.proposed_court_id`)}) end`,
  fixture: sql<
    Invite['fixture']
  >`(select json_build_object('tournamentId', event.id, 'no', fixtures.no,
      'eventName', event.full_name, 'takesResult', event.players_enter_results,
      'isBooked', false,
      'venue', case when fixtures.starts_at = invites.starts_at then event.venue else '' end,
      'court', case when fixtures.starts_at = invites.starts_at then fixtures.court else '' end)
    from fixtures join tournaments event on event.id = fixtures.tournament_id
    where fixtures.id = invites.fixture_id)`,
  hasResult: HAS_RESULT,
  opening: OPENING,
  players: sql<PlayerRow[]>`(select coalesce(json_agg(json_build_object(
      'id', player.id, 'name', player.name, 'photoId', player.photo_id, 'pool', player.pool,
      'standing', player.standing, 'side', seats.side, 'answer', seats.answer,
      'wantsMove', seats.wants_move, 'isAgreed', ${IS_AGREED}, 'isHost', player.id = invites.host_id,
      'isRegular', invites.series_id is not null and (select true from regulars
        where regulars.game_id = invites.series_id and regulars.user_id = player.id) is true,
      'turn', seats.turn, 'gender', case when invites.gender_rule <> 'any'
        then (select gender from profiles where profiles.user_id = player.id) end)
      order by player.id <> invites.host_id, player.search_name), '[]')
    from ${seats} join ${users} player on player.id = seats.user_id
    where seats.invite_id = invites.id)`,
};

/** The waiting list, the next first. */
export function queueOf({ players }: InviteRow): PlayerRow[] {
  return sortBy(
    players.filter(({ answer }) => answer === 'queued'),
    ['turn'],
  );
}

function toParticipant(player: PlayerRow, row: InviteRow): NonNullable<Invite['me']> {
  const { side, answer, isHost, wantsMove, isRegular } = player;
  const queueNo = answer === 'queued' ? queueOf(row).indexOf(player) + 1 : null;
  return { side, answer, isHost, wantsMove, isRegular, queueNo };
}

export const isAdmitted = ({ answer }: InvitePlayer): boolean => answer !== 'requested';

function statusFor(me: PlayerRow | undefined, row: InviteRow): InviteStatus {
  if (row.isCancelled) return 'cancelled';
  if (me?.isAgreed) return 'accepted';
  const isLeftAlone = !row.opening && stillIn(row.players).length < 2;
  return me?.answer === 'declined' || isLeftAlone ? 'declined' : 'sent';
}

/** An earlier date doesn't tell someone who has left the game when it is played now. */
function weeklyFor(
  me: PlayerRow | undefined,
  { id, city, opening }: InviteRow,
  now: Date,
): NonNullable<Invite['opening']>['weekly'] {
  const weekly = opening?.weekly;
  if (!weekly || (weekly.comingId !== id && !me?.isRegular)) return null;
  return { ...weekly, skippedDays: skippedDaysToCome(city.timeZone, weekly, now) };
}

export function toInvite(viewer: ViewerRef, row: InviteRow, now: Date): Invite {
  const { players, opening, ...plan } = row;
  const me = players.find(({ id }) => id === viewer.id);
  const isInside = me !== undefined && isAdmitted(me);
  const isShown = (other: PlayerRow): boolean =>
    isInside ? other !== me && (me.isHost || isAdmitted(other)) : other.isHost;
  const guests = isInside ? (opening?.guests ?? []) : [];
  const invite = {
    ...plan,
    status: inviteStatus({ status: statusFor(me, row), startsAt: row.startsAt }, now),
    startsAt: row.startsAt.toISOString(),
    me: me ? toParticipant(me, row) : null,
    others: players
      .filter(isShown)
      .map((player) => ({ ...toPerson(viewer, player), ...toParticipant(player, row) })),
    opening: opening && {
      ...opening,
      weekly: weeklyFor(me, row, now),
      guests: guests.map((guest) => ({ ...guest, name: guest.name || t('Guest') })),
    },
  };
  const proposal = isInside ? liveProposal(invite, now) : null;
  return {
    ...invite,
    proposal: proposal && { ...proposal, startsAt: new Date(proposal.startsAt).toISOString() },
  };
}
