/** Who wrote the text of each kind of thing. Plain SQL, since these tables belong to later areas. */
import type { Pool } from '@core/age';
import type { WrittenIn } from '@core/api/texts';
import { sql, type SQL } from 'drizzle-orm';
import { groupBy, mapValues } from 'es-toolkit';
import type { Context } from '../../context';
import { preparedQuery, type Given } from '../../db/prepared';

/** Whoever wrote an imported file: taken for an adult, whom nobody has blocked. */
const OUTSIDER = sql`'00000000-0000-0000-0000-000000000000'::uuid`;

/** Each gives a thing's id and an author. A thing that several may write in has a row for each. */
const AUTHORS: Record<WrittenIn, SQL> = {
  profile: sql`select id, id from users`,
  court: sql`select id, coalesce(manager_id, added_by_id, ${OUTSIDER}) from courts`,
  review: sql`select id, author_id from reviews`,
  reviewReply: sql`select reviews.id, manager_id from reviews join courts on courts.id = court_id`,
  tournament: sql`select id, organiser_id from tournaments`,
  entry: sql`
    select entries.id, organiser_id from entries join tournaments on tournaments.id = tournament_id
    union all select entry_id, user_id from entry_players`,
  americanoPlayer: sql`select id, added_by_id from americano_players`,
  match: sql`
    select id, reporter_id from matches where event is null
    union all select matches.id, tournaments.organiser_id from matches
      join tournaments on tournaments.id = right(event->>'link', 36)::uuid`,
  invite: sql`select id, coalesce(note_by_id, host_id) from invites`,
  group: sql`select id, coalesce(writer_id, host_id) from club_groups`,
  trip: sql`select id, user_id from trips`,
};

export type Author = { id: string; pool: Pool };

const FIND_AUTHORS = mapValues(AUTHORS, (written) =>
  preparedQuery((db, { ids }: Given<{ ids: string[] }>) =>
    db
      .select({
        thing: sql<string>`thing`,
        id: sql<string>`author`,
        pool: sql<Pool>`coalesce((select pool from users where users.id = author), 'adult')`,
      })
      .from(sql`(${written}) as written (thing, author)`)
      .where(sql`author is not null and thing = any(${ids}::uuid[])`),
  ),
);

/** By the id of each thing. One that is gone has none. */
export async function authorsOf(
  { db }: Context,
  writtenIn: WrittenIn,
  ids: string[],
): Promise<Partial<Record<string, Author[]>>> {
  return groupBy(await FIND_AUTHORS[writtenIn](db, { ids }), ({ thing }) => thing);
}

/** An array of every name, address and photo's id that these users have in print. */
export function namesWrittenBy(userIds: string[]): SQL<string[]> {
  return sql`array(
    select unnest(array_remove(array[name, photo_id::text], null)) from users where id in ${userIds}
    union select unnest(array[name, address]) from courts
      where manager_id in ${userIds} or added_by_id in ${userIds}
    union select photo_id::text from court_photos join courts on courts.id = court_id
      where manager_id in ${userIds}
    union select unnest(array[name, category_name, full_name, venue]) from tournaments
      where organiser_id in ${userIds} and status <> 'draft'
    union select name from club_groups where host_id in ${userIds} or writer_id in ${userIds})`;
}
