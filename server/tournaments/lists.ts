import { day, id, type Page } from '@core/api/fields';
import type { MyTournament, TournamentSearch } from '@core/api/tournaments';
import type { TournamentSummary } from '@core/api/tournamentShapes';
import { dayIn } from '@core/time';
import { ownEntryState, OWN_ENTRY_STATES } from '@core/tournament';
import { and, asc, desc, eq, gte, ne, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import type { Database } from '../db/connect';
import { PAGE_LIMIT, readCursor, toPage } from '../db/paging';
import { preparedOnce } from '../db/prepared';
import { VIEWER_PLACEHOLDER, unblocked } from '../visibility/reach';
import { isInvitedTo, seesPool } from './access';
import { audiencesOf, showsTo } from './audience';
import { ENTRY, stateOf, type StoredEntry } from './stored';
import { summaryColumns } from './summary';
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
          showsTo(placeholder('audiences'), placeholder('now')),
          unblocked(VIEWER_PLACEHOLDER, tournaments.organiserId),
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
  { status, sport, pool = viewer.pool, cursor }: TournamentSearch,
): Promise<Page<TournamentSummary>> {
  if (!(await seesPool(ctx, viewer, pool))) return { items: [], next: null };
  const [query, order] =
    status === 'open' ? [openInCity, ORDERS.soonest] : [drawnInCity, ORDERS.latest];
  const rows = await query(ctx.db).execute({
    ...cursorValues(order, cursor),
    id: viewer.id,
    cityId: viewer.city.id,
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
const IS_OF_MY_FAMILY = sql`entry_players.user_id = any(
  array(select id from users where guardian_id = ${ME} and users.pool = 'youth') || ${ME})`;

const IS_WANTED = and(
  or(eq(tournaments.pool, 'youth'), eq(tournaments.pool, placeholder('pool'))),
  or(ne(tournaments.status, 'finished'), sql`not ${placeholder('unfinished')}`),
  pastCursor(ORDERS.latest),
);

const pageOfOrganised = (db: Database) =>
  db
    .select({ id: tournaments.id })
    .from(tournaments)
    .where(and(eq(tournaments.organiserId, ME), IS_WANTED))
    .orderBy(...sorted(ORDERS.latest))
    .limit(PAGE_LIMIT);

const mine = preparedOnce((db) =>
  db
    .select({
      ...summaryColumns(placeholder('now')),
      isOrganiser: sql<boolean>`organiser_id = ${ME}`,
      ownEntries: sql<StoredEntry[]>`(
        select coalesce(json_agg(${ENTRY}), '[]') from entries where entries.id = any(array(
          select entry_id from entry_players
          where entry_players.tournament_id = tournaments.id and ${IS_OF_MY_FAMILY})))`,
    })
    .from(tournaments)
    .where(
      and(
        sql`tournaments.id = any(array(${pageOfOrganised(db)}
          union all select tournament_id from entry_players where ${IS_OF_MY_FAMILY}))`,
        IS_WANTED,
      ),
    )
    .orderBy(...sorted(ORDERS.latest))
    .limit(PAGE_LIMIT)
    .prepare('my_tournaments'),
);

export async function listMyTournaments(
  { db, now }: Context,
  viewer: Viewer,
  { unfinished, cursor }: { unfinished: boolean; cursor?: string },
): Promise<Page<MyTournament>> {
  const values = { viewerId: viewer.id, pool: viewer.pool, unfinished, now };
  const rows = await mine(db).execute({ ...values, ...cursorValues(ORDERS.latest, cursor) });
  const events = rows.map(({ ownEntries, ...event }) => {
    const states = ownEntries.map((entry) =>
      ownEntryState(event, { state: stateOf(entry), awaitsMe: isInvitedTo(viewer, entry) }),
    );
    return { ...event, entryState: OWN_ENTRY_STATES.find((one) => states.includes(one)) ?? null };
  });
  return toPage(events, sortKey);
}
