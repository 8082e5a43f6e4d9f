-- Drizzle's migrations describe tables only, so these are replaced after them at every start.
-- Each table's are in a transaction of their own: holding two table locks could deadlock with a running server.

begin;

-- Takes a row that no other transaction holds, or adds one, so confirmations never wait on a tally.
create or replace function shift_rank_tally(
  in_city integer, in_band text, in_sport text, in_discipline text, in_season integer, at_points integer, change bigint
) returns void language plpgsql as $$
begin
  update rank_tallies set players = players + change where id = (
    select id from rank_tallies
    where (city_id, band, sport, discipline, season, points) = (in_city, in_band, in_sport, in_discipline, in_season, at_points)
    limit 1 for update skip locked);
  if not found then
    insert into rank_tallies (city_id, band, sport, discipline, season, points, players)
    values (in_city, in_band, in_sport, in_discipline, in_season, at_points, change);
  end if;
end $$;

create or replace function tally_rank_entries() returns trigger language plpgsql as $$
begin
  if tg_op <> 'INSERT' then
    perform shift_rank_tally(city_id, band, sport, discipline, season, points, -count(*))
    from old_entries where band is not null group by city_id, band, sport, discipline, season, points;
  end if;
  if tg_op <> 'DELETE' then
    perform shift_rank_tally(city_id, band, sport, discipline, season, points, count(*))
    from new_entries where band is not null group by city_id, band, sport, discipline, season, points;
  end if;
  return null;
end $$;

create or replace trigger tally_inserts after insert on rank_entries
  referencing new table as new_entries execute function tally_rank_entries();
create or replace trigger tally_updates after update on rank_entries
  referencing old table as old_entries new table as new_entries execute function tally_rank_entries();
create or replace trigger tally_deletes after delete on rank_entries
  referencing old table as old_entries execute function tally_rank_entries();

commit;

begin;

create or replace trigger tally_inserts after insert on season_entries
  referencing new table as new_entries execute function tally_rank_entries();
create or replace trigger tally_updates after update on season_entries
  referencing old table as old_entries new table as new_entries execute function tally_rank_entries();
create or replace trigger tally_deletes after delete on season_entries
  referencing old table as old_entries execute function tally_rank_entries();

commit;

begin;

-- Points follow a player to a new town.
create or replace function move_rank_entries() returns trigger language plpgsql as $$
begin
  update rank_entries set city_id = new.city_id, town_id = new.town_id where user_id = new.id;
  update season_entries set city_id = new.city_id, town_id = new.town_id where user_id = new.id;
  return null;
end $$;

create or replace trigger rank_entries_follow_user after update of city_id, town_id on users
  for each row when ((old.city_id, old.town_id) <> (new.city_id, new.town_id)) execute function move_rank_entries();

create or replace function leave_old_channel() returns trigger language plpgsql as $$
begin
  delete from thread_members using city_channels
  where city_channels.city_id = old.city_id and thread_members.thread_id = city_channels.thread_id
    and thread_members.user_id = new.id;
  return null;
end $$;

create or replace trigger channel_follows_user after update of city_id on users
  for each row when (old.city_id <> new.city_id) execute function leave_old_channel();

create or replace function rename_in_connections() returns trigger language plpgsql as $$
begin
  update connections set from_name = new.search_name where from_id = new.id;
  update connections set to_name = new.search_name where to_id = new.id;
  return null;
end $$;

create or replace trigger connections_follow_user after update of search_name on users
  for each row when (old.search_name <> new.search_name) execute function rename_in_connections();

commit;

begin;

-- The lock waits for a change of name that is under way.
create or replace function name_connection() returns trigger language plpgsql as $$
begin
  select search_name into new.from_name from users where id = new.from_id for key share;
  select search_name into new.to_name from users where id = new.to_id for key share;
  return new;
end $$;

create or replace trigger connections_are_named before insert or update of from_id, to_id on connections
  for each row execute function name_connection();

commit;

begin;

create or replace function renew_draw_id() returns trigger language plpgsql as $$
begin
  new.draw_id = gen_random_uuid();
  return new;
end $$;

create or replace trigger draw_id_follows_plan before update of plan on tournaments
  for each row execute function renew_draw_id();

commit;

begin;

create or replace function number_fixture_change() returns trigger language plpgsql as $$
begin
  new.change_no = nextval('fixtures_change_no_seq');
  return new;
end $$;

create or replace trigger fixture_changes_are_numbered before update on fixtures
  for each row execute function number_fixture_change();

commit;

begin;

create or replace function list_in_town() returns trigger language plpgsql as $$
begin
  new.listed_town_id = coalesce(
    (select town_id from courts where id = new.court_id and status <> 'unlisted'),
    (select town_id from users where id = new.host_id and city_id = new.city_id),
    new.city_id);
  return new;
end $$;

create or replace trigger open_matches_are_listed_in_town
  before insert or update of listed_town_id, court_id, host_id, city_id on invites
  for each row when (new.places_left is not null) execute function list_in_town();

-- For a row of users or of courts. The trigger above fills in the town.
create or replace function relist_open_matches() returns trigger language plpgsql as $$
begin
  update invites set listed_town_id = null where new.id in (host_id, court_id) and places_left is not null;
  return null;
end $$;

commit;

begin;

create or replace trigger open_matches_follow_host after update of city_id, town_id on users
  for each row when ((old.city_id, old.town_id) <> (new.city_id, new.town_id)) execute function relist_open_matches();

commit;

begin;

create or replace trigger open_matches_follow_court after update of status, town_id on courts
  for each row when ((old.status, old.town_id) <> (new.status, new.town_id)) execute function relist_open_matches();

commit;
