/** Reads an event in one query or, given an earlier reading, only what has changed since. */
import { notFound } from '@core/api/errors';
import { tournamentSettings } from '@core/api/tournamentShapes';
import { eq, getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import { users } from '../accounts/tables';
import { townRefOf } from '../cities/columns';
import { cities } from '../cities/tables';
import type { Context } from '../context';
import { preparedOnce } from '../db/prepared';
import { versionOf } from '../repeats/versions';
import { personColumns } from '../visibility/people';
import { audienceAt } from './audience';
import { lastChangeOf, type StoredEntry, type StoredEvent, type StoredFixture } from './stored';
import { CATEGORIES, EVENT_TOWN_ID, isEarly } from './summary';
import { tournaments } from './tables';

/** A row of `entries`, with its players. */
export const ENTRY = sql<StoredEntry>`json_build_object(
  'id', entries.id, 'isAccepted', is_accepted, 'seed', seed,
  'withdrawalOrder', withdrawal_order, 'keptPlace', kept_place, 'isChampion', is_champion,
  'isLeaving', is_leaving,
  'players', (
    select json_agg(json_build_object('personId', person_id, 'name', entry_players.name,
      'hasAgreed', has_agreed, 'account', (
      select json_build_object('id', id, 'name', name, 'photoId', photo_id, 'pool', pool,
        'standing', standing, 'guardianId', guardian_id, 'isHidden', is_hidden)
      from users where users.id = entry_players.user_id
    )) order by seat)
    from entry_players where entry_id = entries.id))`;

const ENTRIES = sql<StoredEntry[]>`(
  select coalesce(json_agg(${ENTRY} order by position), '[]')
  from entries where entries.tournament_id = tournaments.id)`;

const SETTINGS_VERSION = versionOf(
  ...tournamentSettings.keyof().options.map((field) => tournaments[field]),
  tournaments.contact,
  tournaments.categoryName,
);

/** 0 while nothing is booked, as for a fixture without a row. */
const BOOKING_VERSION = sql`case when court = '' and starts_at is null and planned_on is null then 0
  else ${versionOf(sql`court, starts_at, planned_on`)} end`;

// Few matches are ever struck out, so this starts from them and not from the event's fixtures.
const IS_STRUCK_OUT = sql`fixtures.id = any(array(
  select fixture_id from matches where matches.status = 'void' and fixture_id is not null))`;

/** Those changed from `since` on. */
const fixturesFrom = (since: SQLWrapper): SQL<StoredFixture[]> => sql`(
  select coalesce(json_agg(json_build_object('no', no, 'result', result, 'version', version,
    'court', court, 'startsAt', starts_at, 'plannedOn', planned_on, 'playedOn', played_on,
    'isPinned', is_pinned, 'bookingVersion', ${BOOKING_VERSION}, 'isStruckOut', ${IS_STRUCK_OUT},
    'changeNo', change_no) order by no), '[]')
  from fixtures where fixtures.tournament_id = tournaments.id and change_no >= ${since})`;

/** While it holds, the plan is the same and no fixture differs without a higher `changeNo`. */
const DRAW_STAMP = sql<string>`tournaments.draw_id::text || array(
  select no from fixtures where tournament_id = tournaments.id and ${IS_STRUCK_OUT} order by no)::text`;

/** While it holds, only fixtures have changed: not the event, its entries or the accounts that it names. */
const STAMP = sql<string>`(
  select revision::text from tournaments whole where whole.id = tournaments.event_id) || ${DRAW_STAMP} || (
  select md5(string_agg((id, name, photo_id, pool, standing, guardian_id, is_hidden)::text, '' order by id))
  from users where id = any(tournaments.organiser_id || array(
    select user_id from entry_players where tournament_id = tournaments.id and user_id is not null)))`;

const eventById = preparedOnce((db) =>
  db
    .select({
      ...getTableColumns(tournaments),
      plan: sql<
        StoredEvent['plan']
      >`case when ${sql.placeholder('needsPlan')} then ${tournaments.plan} end`,
      timeZone: cities.timeZone,
      country: cities.country,
      cityName: cities.name,
      town: townRefOf(EVENT_TOWN_ID),
      isEarly: isEarly(sql.placeholder('now')),
      audience: audienceAt(sql.placeholder('now')),
      version: SETTINGS_VERSION,
      stamp: STAMP,
      drawStamp: DRAW_STAMP,
      organiser: personColumns,
      categories: CATEGORIES,
      entries: ENTRIES,
      fixtures: fixturesFrom(sql.placeholder('since')),
    })
    .from(tournaments)
    .innerJoin(cities, eq(cities.id, tournaments.cityId))
    .innerJoin(users, eq(users.id, tournaments.organiserId))
    .where(eq(tournaments.id, sql.placeholder('id')))
    .prepare('tournament'),
);

const changesByIds = preparedOnce((db) =>
  db
    .select({
      id: tournaments.id,
      stamp: STAMP,
      audience: audienceAt(sql.placeholder('now')),
      fixtures: fixturesFrom(sql`known.since`),
    })
    .from(tournaments)
    // The subqueries hide the number of ids, so that PostgreSQL settles on one plan.
    .innerJoin(
      sql`unnest((select ${sql.placeholder('ids')}::uuid[]), (select ${sql.placeholder('since')}::bigint[]))
        as known (category_id, since)`,
      eq(tournaments.id, sql`known.category_id`),
    )
    .prepare('tournament_changes'),
);

/** The last change that was known always comes again. If not, the database has lost it, as in a restore. */
function withChanged(earlier: StoredEvent, changed: StoredFixture[]): StoredFixture[] | undefined {
  const { fixtures } = earlier;
  const since = lastChangeOf(earlier);
  const nos = new Set(changed.map(({ no }) => no));
  if (fixtures.some(({ no, changeNo }) => changeNo === since && !nos.has(no))) return undefined;
  if (changed.every(({ changeNo }) => changeNo === since)) return fixtures;
  const kept = fixtures.filter(({ no }) => !nos.has(no));
  return kept.concat(changed).sort((one, other) => one.no - other.no);
}

/** Whoever asks: the caller decides what they may see. */
export async function loadEvent(
  ctx: Context,
  id: string,
  earlier?: StoredEvent,
): Promise<StoredEvent> {
  const since = earlier ? lastChangeOf(earlier) : 0;
  const [event] = await eventById(ctx.db).execute({ id, now: ctx.now, since, needsPlan: !earlier });
  if (!event) throw notFound('event');
  if (!earlier) return event;
  const fixtures = event.drawStamp === earlier.drawStamp && withChanged(earlier, event.fixtures);
  return fixtures ? { ...event, plan: earlier.plan, fixtures } : loadEvent(ctx, id);
}

/** Each event as it is now if at most its fixtures have changed, and otherwise nothing. */
export async function withNewFixtures(
  { db, now }: Context,
  readings: (StoredEvent | undefined)[],
): Promise<(StoredEvent | undefined)[]> {
  const known = compact(readings);
  if (known.length === 0) return readings;
  const ids = known.map(({ id }) => id);
  const changes = await changesByIds(db).execute({ ids, now, since: known.map(lastChangeOf) });
  return readings.map((earlier) => {
    if (!earlier) return undefined;
    const current = changes.find(({ id }) => id === earlier.id);
    if (current?.stamp !== earlier.stamp || current.audience !== earlier.audience) return undefined;
    const fixtures = withChanged(earlier, current.fixtures);
    return fixtures === earlier.fixtures ? earlier : fixtures && { ...earlier, fixtures };
  });
}
