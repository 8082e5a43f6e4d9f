import type { Invite } from '@core/api/invites';
import { sql } from 'drizzle-orm';
import { GAME_ID } from './tables';

const GUESTS = sql`(select coalesce(json_agg(json_build_object(
    'id', guest.id, 'name', guest.name, 'isGuest', true, 'addedById', guest.added_by_id,
    'isRegular', guest.is_regular) order by guest.name, guest.id), '[]')
  from game_guests guest where guest.invite_id = invites.id)`;

const PLACES = sql`invites.places_left
  + (select count(*) from seats held where held.invite_id = invites.id and held.answer in ('waiting', 'accepted'))
  + (select count(*) from game_guests guest where guest.invite_id = invites.id)`;

const QUEUE_LENGTH = sql`(select count(*) from seats queued
  where invites.is_group and queued.invite_id = invites.id and queued.answer = 'queued')`;

const WEEKLY = sql`(select json_build_object(
    'weekday', extract(dow from usual.day), 'time', usual.time, 'day', usual.day, 'skippedDays', usual.skipped_days,
    'comingId', (select latest.id from invites latest where latest.series_id = usual.id and not latest.has_next_date))
  from weekly_games usual where usual.id = invites.series_id)`;

/** Select it from `invites`: what an open match has that other invites don't. */
export const OPENING = sql<
  Invite['opening']
>`case when invites.places_left is not null then json_build_object(
  'gameId', ${GAME_ID}, 'minLevel', invites.min_level, 'maxLevel', invites.max_level,
  'places', ${PLACES}, 'placesLeft', invites.places_left, 'queueLength', ${QUEUE_LENGTH},
  'isGroup', invites.is_group, 'admission', invites.admission, 'genderRule', invites.gender_rule,
  'guests', ${GUESTS}, 'weekly', ${WEEKLY}) end`;
