/** Who belongs to an open match, for the areas that build on it. */
import { notFound } from '@core/api/errors';
import type { GameGuest } from '@core/api/invites';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../context';
import type { ViewerRef } from '../visibility/reach';
import { idsOf } from './news';
import { isParticipant, loadInviteRow, toInvite, type InviteRow } from './read';

type Given<Value> = Value | SQLWrapper;

/** Hosts and those who are In, of each game's latest date and of one that began within a day. */
const seatedPeople = (now: Given<Date>): SQL => sql`seats game_seat
  join invites game_date on game_date.id = game_seat.invite_id and game_date.places_left is not null
    and (game_seat.answer = 'accepted' or game_seat.user_id = game_date.host_id)
    and (not game_date.has_next_date
      or (not game_date.is_cancelled and game_date.starts_at > ${now}::timestamptz - interval '1 day'
        and not exists (select from turned_away where turned_away.user_id = game_seat.user_id
          and turned_away.game_id = game_date.series_id and turned_away.invite_id is null)))`;

/** A subquery of `user_id`: the game's regulars, its host, and those who are In. */
export function peopleOfGame(gameId: Given<string>, now: Given<Date>): SQL {
  return sql`(select game_regular.user_id from regulars game_regular where game_regular.game_id = ${gameId}
    union select game_seat.user_id from ${seatedPeople(now)}
      where game_date.id = ${gameId} or game_date.series_id = ${gameId})`;
}

/** A subquery of `game_id`: the games that have this user among their people. */
export function gamesOf(userId: Given<string>, now: Given<Date>): SQL {
  return sql`(select game_regular.game_id from regulars game_regular where game_regular.user_id = ${userId}
    union select coalesce(game_date.series_id, game_date.id) from ${seatedPeople(now)}
      where game_seat.user_id = ${userId})`;
}

export function isOfGame(gameId: Given<string>, userId: Given<string>, now: Given<Date>): SQL {
  return sql`(${userId}::uuid in ${peopleOfGame(gameId, now)})`;
}

/** Those who are In one date, as its host or one of them may know. */
export async function listPlayersIn(
  ctx: Context,
  viewer: ViewerRef,
  inviteId: string,
): Promise<{ row: InviteRow; playerIds: string[]; guests: GameGuest[] }> {
  const row = await loadInviteRow(ctx, inviteId, isParticipant(viewer));
  const { me, opening } = toInvite(viewer, row, ctx.now);
  if (!me?.isHost && me?.answer !== 'accepted') throw notFound('match');
  const playerIds = idsOf(row.players.filter(({ answer }) => answer === 'accepted'));
  return { row, playerIds, guests: opening?.guests ?? [] };
}
