-- Moves what was stored under a town to its area. It runs once, in the transaction that groups the towns.

-- An area's channels become one, in the room of its largest town.
create temporary table merged_rooms on commit drop as
select * from (
  select thread_id, first_value(thread_id) over area as kept_id, count(*) over (partition by hub_id) as rooms
  from city_channels join cities on cities.id = city_id
  window area as (partition by hub_id order by population desc, cities.id)
) as channels where rooms > 1;

create temporary table merged_messages on commit drop as
select id, thread_id, number, kept_id, row_number() over (partition by kept_id order by sent_at, number, id) as new_number
from messages join merged_rooms using (thread_id);
create index on merged_messages (thread_id, number);

-- By way of negative numbers, since no two messages of a room may share one even for a moment.
update messages set thread_id = kept_id, number = -new_number from merged_messages merged where merged.id = messages.id;
update messages set number = -number where thread_id in (select kept_id from merged_rooms);
update threads set last_number = greatest(last_number, (select max(number) from messages where thread_id = threads.id))
where id in (select kept_id from merged_rooms);

-- Each member has read up to the first message of their own town that they hadn't.
insert into thread_members (thread_id, user_id, joined_at, read_number)
select kept_id, user_id, min(joined_at), min(coalesce(
  (select new_number - 1 from merged_messages merged
    where merged.thread_id = thread_members.thread_id and number > read_number order by number limit 1),
  (select last_number from threads where id = kept_id)))
from thread_members join merged_rooms using (thread_id) group by kept_id, user_id
on conflict (thread_id, user_id) do update set read_number = excluded.read_number;

delete from city_channels where thread_id in (select thread_id from merged_rooms where thread_id <> kept_id);
delete from thread_members where thread_id in (select thread_id from merged_rooms where thread_id <> kept_id);
update threads set merged_into_id = kept_id from merged_rooms where thread_id = threads.id and thread_id <> kept_id;

-- Users come last, so that their triggers find the points moved and no old channel to leave. Listings follow them.
do $$
declare
  moved text;
begin
  foreach moved in array '{city_channels, club_groups, club_events, trips, courts, invites, matches, tournaments,
    rank_entries, season_entries, users}'::text[] loop
    execute format('update %I set city_id = hub_id from cities where cities.id = city_id and hub_id <> city_id', moved);
  end loop;
end $$;

delete from rank_tallies using cities where cities.id = city_id and hub_id <> city_id;
