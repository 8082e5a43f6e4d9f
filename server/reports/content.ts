/** All the text and photos of each thing that can be reported. Plain SQL, since its tables belong to later areas. */
import type { ReportSubject } from '@core/api/reports';
import { sql, type SQL } from 'drizzle-orm';
import { compact, uniq } from 'es-toolkit';
import type { Context } from '../context';

type ContentRow = { texts: (string | null)[]; photo_ids?: (string | null)[]; pool?: string };

/** A condition on `invites`. */
const isReadBy = (userId: string | null): SQL => sql`(places_left is not null
  or exists (select from seats where invite_id = invites.id and seats.user_id = ${userId}))`;

/** A condition on `americanos`. */
const takesPart = (userId: string | null): SQL => sql`${userId}::uuid in (select starter_id
  union select user_id from americano_players player where player.americano_id = americanos.id
  union select user_id from seats where invite_id = americanos.game_id)`;

const CONTENT: Record<ReportSubject, (id: string, reporterId: string | null) => SQL> = {
  // Of their invites, only those that the reporter could read.
  player: (id, reporterId) => sql`
    select array[name, about]
        || array(select note from invites where note <> '' and ${isReadBy(reporterId)}
          and (note_by_id = users.id or (host_id = users.id and note_by_id is null))
          group by note order by max(starts_at) desc)
        || array(select distinct guest.name from game_guests guest where added_by_id = users.id
          and exists (select from seats where seats.invite_id = guest.invite_id and seats.user_id = ${reporterId}))
        || array(select courts.name from courts where added_by_id = users.id and courts.status = 'unlisted'
          and exists (select from invites where courts.id in (court_id, proposed_court_id) and ${isReadBy(reporterId)}))
        || array(select guest.name from americano_players guest join americanos on americanos.id = americano_id
          where guest.added_by_id = users.id and guest.name <> '' and ${takesPart(reporterId)})
        || array(select note from trips where trips.user_id = users.id) as texts,
      array[photo_id] as photo_ids
    from users left join profiles on user_id = id where id = ${id}`,
  message: (id) => sql`
    select array[text, note] as texts
    from messages left join invites on invites.id = invite_id where messages.id = ${id}`,
  court: (id) => sql`
    select array[name, address, offer->>'text', about, contact->>'phone', contact->>'email', booking_url] as texts,
      array(select photo_id from court_photos where court_id = courts.id order by position) as photo_ids
    from courts where id = ${id}`,
  review: (id) => sql`select array[text] as texts from reviews where id = ${id}`,
  reply: (id) => sql`select array[reply] as texts from reviews where id = ${id}`,
  match: (id) => sql`
    select pool, array(select jsonb_path_query(line_up, '$.*.guest') #>> '{}') || (event->>'name') as texts
    from matches where id = ${id}`,
  tournament: (id) => sql`
    select pool, array[name, venue, about, contact->>'phone', contact->>'email']
        || category_names
        || array(select court from fixtures where tournament_id = any(category_ids) order by tournament_id, no)
        || array(select name from entry_players where tournament_id = any(category_ids) order by name) as texts
    from tournaments, lateral (
      select array_agg(id) as category_ids,
        array_remove(array_agg(category_name order by category_no), '') as category_names
      from tournaments category where category.event_id = tournaments.event_id) as categories
    where id = ${id}`,
  group: (id) => sql`select array[name, about] as texts from club_groups where id = ${id}`,
};

export interface Content {
  /** A field to a line. */
  text: string;
  photoIds: string[];
  isForYouth: boolean;
}

/** Empty once the thing is gone. */
export async function contentOf(
  { db }: Context,
  {
    subject,
    subjectId,
    reporterId,
  }: { subject: ReportSubject; subjectId: string; reporterId: string | null },
): Promise<Content> {
  const { rows } = await db.execute<ContentRow>(CONTENT[subject](subjectId, reporterId));
  const { texts = [], photo_ids: photoIds = [], pool } = rows[0] ?? {};
  return {
    text: uniq(compact(texts)).join('\n'),
    photoIds: compact(photoIds),
    isForYouth: pool === 'youth',
  };
}
