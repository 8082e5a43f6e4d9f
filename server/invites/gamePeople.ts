/** Who belongs to an open match, for the areas that build on it. */
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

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

export function isOfGame(gameId: Given<string>, userId: Given<string>, now: Given<Date>): SQL {
  return sql`(${userId}::uuid in ${peopleOfGame(gameId, now)})`;
}
