/** Who wrote the text of each kind of thing. Plain SQL, since these tables belong to later areas. */
import type { Pool } from '@core/age';
import type { WrittenIn } from '@core/api/texts';
import { or, sql, type SQL } from 'drizzle-orm';
import { groupBy, isEmptyObject } from 'es-toolkit';
import type { Context } from '../../context';
import { preparedQuery, type Given } from '../../db/prepared';
import { unblocked, VIEWER_PLACEHOLDER } from '../reach';

const NIL_ID = sql`'00000000-0000-0000-0000-000000000000'::uuid`;

/** Whoever wrote an imported file: taken for an adult, whom nobody has blocked. */
const OUTSIDER = NIL_ID;

/** Each gives the author of the `thing` with that id. One that several may write in has a row for each. */
const AUTHORS: Record<WrittenIn, SQL> = {
  // In a notice from 1.0.0, the nil id stands for the organiser of an event that is gone.
  profile: sql`select nullif(thing, ${NIL_ID})`,
  court: sql`select coalesce(manager_id, added_by_id, ${OUTSIDER}) from courts where id = thing`,
  review: sql`select author_id from reviews where id = thing`,
  reviewReply: sql`
    select manager_id from reviews join courts on courts.id = court_id where reviews.id = thing`,
  tournament: sql`select organiser_id from tournaments where id = thing`,
  entry: sql`
    select unnest(array[organiser_id, user_id]) from entry_players
      join tournaments on tournaments.id = tournament_id where entry_id = thing`,
  americanoPlayer: sql`select added_by_id from americano_players where id = thing`,
  match: sql`
    select case when event is null then reporter_id
      else (select organiser_id from tournaments where id = right(event->>'link', 36)::uuid) end
    from matches where id = thing`,
  invite: sql`select coalesce(note_by_id, host_id) from invites where id = thing`,
  group: sql`select coalesce(writer_id, host_id) from club_groups where id = thing`,
  trip: sql`select user_id from trips where id = thing`,
};

/** A thing that is gone has one, an adult without an id. */
export type Author = { id: string | null; pool: Pool };

type ThingIds = Partial<Record<WrittenIn, string[]>>;

const AUTHOR_POOL = sql<Pool>`coalesce((select pool from users where users.id = author), 'adult')`;

const findLimitedAuthors = preparedQuery(
  (db, given: Given<ThingIds & { id: string | null; isYouth: boolean }>) => {
    const written = Object.entries(AUTHORS).flatMap(([writtenIn, authors]) => {
      const ids = given[writtenIn as WrittenIn];
      if (!ids) return [];
      // The subquery hides the number of ids, so that PostgreSQL settles on one plan.
      return sql`select ${writtenIn}::text as written_in, thing, author
        from unnest((select ${ids}::uuid[])) as thing
        left join lateral (${authors}) as authors (author) on author is not null`;
    });
    return db
      .select({
        writtenIn: sql<WrittenIn>`written_in`,
        thing: sql<string>`thing`,
        id: sql<string | null>`author`,
        pool: AUTHOR_POOL,
      })
      .from(sql`(${sql.join(written, sql` union all `)}) as written`)
      .where(
        or(
          sql`author is null or not ${unblocked(VIEWER_PLACEHOLDER, sql`author`)}`,
          given.isYouth && sql`${AUTHOR_POOL} = 'adult'`,
        ),
      );
  },
);

/** A look-up of each thing's authors who are across a block or the youth line from the reader. Most have none. */
export async function limitedAuthorsOf(
  { db }: Context,
  { id, pool }: { id: string | null; pool: Pool },
  things: ThingIds,
): Promise<(writtenIn: WrittenIn, id: string) => Author[]> {
  const rows = isEmptyObject(things)
    ? []
    : await findLimitedAuthors(db, { ...things, id, isYouth: pool === 'youth' });
  const authors = new Map(Object.entries(groupBy(rows, ({ thing }) => thing)));
  return (writtenIn, thing) =>
    authors.get(thing)?.filter((row) => row.writtenIn === writtenIn) ?? [];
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
