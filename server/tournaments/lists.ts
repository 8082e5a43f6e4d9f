import { day, id, type Page } from '@core/api/fields';
import type { MyTournament, TournamentSearch } from '@core/api/tournaments';
import type { TournamentSummary } from '@core/api/tournamentShapes';
import { dayIn } from '@core/time';
import { OWN_ENTRY_STATES, ownEntryState, type Status } from '@core/tournament';
import { and, asc, desc, eq, gte, isNull, or, sql, type SQL } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import type { Database } from '../db/connect';
import { PAGE_LIMIT, readCursor, toPage } from '../db/paging';
import { preparedOnce } from '../db/prepared';
import { VIEWER_PLACEHOLDER, unblocked } from '../visibility/reach';
import { isInvitedTo, seesPool } from './access';
import { audiencesOf, showsTo } from './audience';
import { ENTRY } from './load';
import { stateOf, type StoredEntry } from './stored';
import { EVENT_TOWN_ID, STANDS_FOR_EVENT, summaryColumns } from './summary';
import { tournaments } from './tables';

const { placeholder } = sql;
const ANY_ID = '00000000-0000-0000-0000-000000000000';
const ORDERS = {
  soonest: { direction: asc, beyond: sql`>`, firstDay: '-infinity' },
  latest: { direction: desc, beyond: sql`<`, firstDay: 'infinity' },
};
type Order = (typeof ORDERS)[keyof typeof ORDERS];

const pastCursor = ({ beyond }: Order): SQL =>
  sql`(${tournaments.startDay}, ${tournaments.id}) ${beyond} (${placeholder('afterDay')}::date, ${placeholder('afterId')}::uuid)`;

const sorted = ({ direction }: Order): SQL[] => [
  direction(tournaments.startDay),
  direction(tournaments.id),
];

function cursorValues({ firstDay }: Order, cursor?: string): { afterDay: string; afterId: string } {
  const [afterDay, afterId] = readCursor(cursor, z.tuple([day, id])) ?? [firstDay, ANY_ID];
  return { afterDay, afterId };
}

const sortKey = (row: TournamentSummary): unknown => [row.startDay, row.id];

const inCity = (name: keyof typeof ORDERS, condition?: SQL) =>
  preparedOnce((db) =>
    db
      .select(summaryColumns(placeholder('now')))
      .from(tournaments)
      .where(
        and(
          eq(tournaments.cityId, placeholder('cityId')),
          eq(tournaments.pool, placeholder('pool')),
          eq(tournaments.status, placeholder('status')),
          sql`coalesce(${tournaments.sport} = ${placeholder('sport')}, true)`,
          sql`(${placeholder('townId')}::int is null or ${EVENT_TOWN_ID} = ${placeholder('townId')})`,
          showsTo(placeholder('audiences'), placeholder('now')),
          unblocked(VIEWER_PLACEHOLDER, tournaments.organiserId),
          STANDS_FOR_EVENT,
          pastCursor(ORDERS[name]),
          condition,
        ),
      )
      .orderBy(...sorted(ORDERS[name]))
      .limit(PAGE_LIMIT)
      .prepare(`tournaments_${name}`),
  );

const drawnInCity = inCity('latest');
const openInCity = inCity('soonest', gte(tournaments.endDay, placeholder('today')));

export async function listTournaments(
  ctx: Context,
  viewer: Viewer,
  { status, sport, pool = viewer.pool, onlyMyTown, cursor }: TournamentSearch,
): Promise<Page<TournamentSummary>> {
  if (!(await seesPool(ctx, viewer, pool))) return { items: [], next: null };
  const [query, order] =
    status === 'open' ? [openInCity, ORDERS.soonest] : [drawnInCity, ORDERS.latest];
  const rows = await query(ctx.db).execute({
    ...cursorValues(order, cursor),
    id: viewer.id,
    cityId: viewer.city.id,
    townId: onlyMyTown ? viewer.town.id : null,
    pool,
    status,
    sport: sport ?? null,
    now: ctx.now,
    today: dayIn(viewer.city.timeZone, ctx.now),
    audiences: audiencesOf(viewer),
  });
  return toPage(rows, sortKey);
}

const ME = sql`${placeholder('viewerId')}::uuid`;
const FAMILY_ENTRIES = sql`from entry_players
  join tournaments category on category.id = entry_players.tournament_id
  where entry_players.user_id = any(
    array(select id from users where guardian_id = ${ME} and users.pool = 'youth') || ${ME})`;

const IS_CATEGORY_WANTED = sql`(category.status <> 'finished' or not ${placeholder('unfinished')})`;

const IS_WANTED = and(
  or(eq(tournaments.pool, 'youth'), eq(tournaments.pool, placeholder('pool'))),
  pastCursor(ORDERS.latest),
);

const pageOfOrganised = (db: Database) =>
  db
    .select({ id: tournaments.id })
    .from(tournaments)
    .where(
      and(
        eq(tournaments.organiserId, ME),
        isNull(tournaments.firstCategoryId),
        IS_WANTED,
        sql`(tournaments.status <> 'finished' or not ${placeholder('unfinished')}
          or tournaments.category_name <> '' and (select bool_or(${IS_CATEGORY_WANTED})
            from tournaments category where category.event_id = tournaments.id))`,
      ),
    )
    .orderBy(...sorted(ORDERS.latest))
    .limit(PAGE_LIMIT);

interface OwnEntry {
  categoryId: string;
  entry: StoredEntry;
}

const mine = preparedOnce((db) =>
  db
    .select({
      ...summaryColumns(placeholder('now')),
      isOrganiser: sql<boolean>`organiser_id = ${ME}`,
      ownEntries: sql<OwnEntry[]>`(
        select coalesce(json_agg(json_build_object('categoryId', tournament_id, 'entry', ${ENTRY})), '[]')
        from entries where entries.id = any(array(
          select entry_id ${FAMILY_ENTRIES} and category.event_id = tournaments.id)))`,
    })
    .from(tournaments)
    .where(
      and(
        sql`tournaments.id = any(array(${pageOfOrganised(db)}
          union all select category.event_id ${FAMILY_ENTRIES} and ${IS_CATEGORY_WANTED}))`,
        IS_WANTED,
      ),
    )
    .orderBy(...sorted(ORDERS.latest))
    .limit(PAGE_LIMIT)
    .prepare('my_tournaments'),
);

const MOST_PRESSING_FIRST: Status[] = ['running', 'open', 'draft', 'finished'];

/** An event is shown as the category that most needs its reader: an invitation, then one that they play in. */
function toMyTournament(
  viewer: Viewer,
  { ownEntries, ...event }: TournamentSummary & { isOrganiser: boolean; ownEntries: OwnEntry[] },
): MyTournament {
  const categories = event.categories.map((category) => {
    const states = ownEntries
      .filter(({ categoryId }) => categoryId === category.id)
      .map(({ entry }) =>
        ownEntryState(category, { state: stateOf(entry), awaitsMe: isInvitedTo(viewer, entry) }),
      );
    const entryState = OWN_ENTRY_STATES.find((one) => states.includes(one)) ?? null;
    return { ...category, entryState, isMine: event.isOrganiser || states.length > 0 };
  });
  const [shown] = sortBy(categories, [
    ({ isMine }) => !isMine,
    ({ entryState }) => entryState !== 'invited',
    ({ status }) => MOST_PRESSING_FIRST.indexOf(status),
    ({ entryState }) => entryState !== 'in',
  ]);
  const playingIn = categories
    .filter(({ status, entryState }) => status === 'running' && entryState === 'in')
    .map((category) => category.id);
  return { ...event, ...shown, playingIn };
}

export async function listMyTournaments(
  { db, now }: Context,
  viewer: Viewer,
  { unfinished, cursor }: { unfinished: boolean; cursor?: string },
): Promise<Page<MyTournament>> {
  const values = { viewerId: viewer.id, pool: viewer.pool, unfinished, now };
  const rows = await mine(db).execute({ ...values, ...cursorValues(ORDERS.latest, cursor) });
  const { items, next } = toPage(rows, sortKey);
  return { items: items.map((row) => toMyTournament(viewer, row)), next };
}
