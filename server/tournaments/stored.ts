/** An event with everything that belongs to it, read in one query. */
import type { TownRef } from '@core/api/cities';
import { notFound } from '@core/api/errors';
import { tournamentSettings, type Category, type EntryState } from '@core/api/tournamentShapes';
import { drawRulesOf, type Booking, type Result, type ScheduledDraw } from '@core/tournament';
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { users } from '../accounts/tables';
import { townRefOf } from '../cities/columns';
import { cities } from '../cities/tables';
import type { Context } from '../context';
import { preparedOnce } from '../db/prepared';
import { versionOf } from '../repeats/versions';
import { personColumns, type PersonRow } from '../visibility/people';
import { audienceAt, type Audience } from './audience';
import { CATEGORIES, EVENT_TOWN_ID, isEarly } from './summary';
import { tournaments, type entries } from './tables';

export interface StoredPlayer {
  personId: string;
  name: string;
  hasAgreed: boolean;
  account: (PersonRow & { guardianId: string | null; isHidden: boolean }) | null;
}

export interface StoredEntry extends Omit<
  typeof entries.$inferSelect,
  'tournamentId' | 'position'
> {
  players: StoredPlayer[];
}

export type StoredEvent = typeof tournaments.$inferSelect & {
  timeZone: string;
  country: string;
  cityName: string;
  town: TownRef;
  audience: Audience;
  isEarly: boolean;
  version: number;
  stamp: string;
  organiser: PersonRow;
  /** All of the event's, this one included, in the order they were added. */
  categories: Category[];
  /** In the order of arrival. */
  entries: StoredEntry[];
  fixtures: (Booking & { no: number; result: Result | null; isPinned: boolean })[];
};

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

const FIXTURES = sql<StoredEvent['fixtures']>`(
  select coalesce(json_agg(json_build_object('no', no, 'result', result, 'version', version,
    'court', court, 'startsAt', starts_at, 'plannedOn', planned_on, 'playedOn', played_on,
    'isPinned', is_pinned, 'bookingVersion', ${BOOKING_VERSION}, 'isStruckOut', ${IS_STRUCK_OUT})), '[]')
  from fixtures where fixtures.tournament_id = tournaments.id)`;

/** Differs whenever a `StoredEvent` would: with its revision, its struck-out matches and the accounts that it names. */
export const STAMP = sql<string>`(
  select revision::text from tournaments whole where whole.id = tournaments.event_id) || (
  select count(*)::text from fixtures where tournament_id = tournaments.id and ${IS_STRUCK_OUT}) || (
  select md5(string_agg((id, name, photo_id, pool, standing, guardian_id, is_hidden)::text, '' order by id))
  from users where id = any(tournaments.organiser_id || array(
    select user_id from entry_players where tournament_id = tournaments.id and user_id is not null)))`;

const eventById = preparedOnce((db) =>
  db
    .select({
      ...getTableColumns(tournaments),
      timeZone: cities.timeZone,
      country: cities.country,
      cityName: cities.name,
      town: townRefOf(EVENT_TOWN_ID),
      isEarly: isEarly(sql.placeholder('now')),
      audience: audienceAt(sql.placeholder('now')),
      version: SETTINGS_VERSION,
      stamp: STAMP,
      organiser: personColumns,
      categories: CATEGORIES,
      entries: ENTRIES,
      fixtures: FIXTURES,
    })
    .from(tournaments)
    .innerJoin(cities, eq(cities.id, tournaments.cityId))
    .innerJoin(users, eq(users.id, tournaments.organiserId))
    .where(eq(tournaments.id, sql.placeholder('id')))
    .prepare('tournament'),
);

/** Whoever asks: the caller decides what they may see. */
export async function loadEvent({ db, now }: Context, id: string): Promise<StoredEvent> {
  const [event] = await eventById(db).execute({ id, now });
  if (!event) throw notFound('event');
  return event;
}

export const eventIdOf = (categoryId: string): SQL =>
  sql`(select event_id from tournaments where id = ${categoryId})`;

/** Every change of an event, its entries or its fixtures starts here, so they run one at a time, in all its categories. */
export async function lockEvent(ctx: Context, id: string): Promise<StoredEvent> {
  const [locked] = await ctx.db
    .update(tournaments)
    .set({ revision: randomUUID() })
    .where(eq(tournaments.id, eventIdOf(id)))
    .returning({ id: tournaments.id });
  const event = await loadEvent(ctx, id);
  // The first category can be removed while this waits for its row.
  return locked?.id === event.eventId ? event : lockEvent(ctx, id);
}

export function stateOf({ isAccepted, withdrawalOrder, players }: StoredEntry): EntryState {
  if (withdrawalOrder !== null) return 'withdrawn';
  if (!isAccepted) return 'asked';
  return players.every(({ hasAgreed }) => hasAgreed) ? 'in' : 'invited';
}

export function drawOf({ plan, fixtures, roundDays, ...event }: StoredEvent): ScheduledDraw | null {
  if (!plan) return null;
  const results = plan.fixtures.map((): Result | null => null);
  for (const { no, result } of fixtures) results[no] = result;
  const gone = event.entries.filter(({ withdrawalOrder }) => withdrawalOrder !== null);
  const withdrawn = sortBy(gone, ['withdrawalOrder']).map(({ id }) => id);
  const keptPlace = gone.filter((entry) => entry.keptPlace).map(({ id }) => id);
  return {
    ...plan,
    rules: drawRulesOf(event),
    results,
    withdrawn,
    keptPlace,
    bookings: fixtures,
    roundDays,
  };
}

export function accountIdsOf(listed: StoredEntry[]): string[] {
  return listed.flatMap(({ players }) => players.flatMap(({ account }) => account?.id ?? []));
}
