import { day, id, type Page } from '@core/api/fields';
import type { MyTournament, TournamentSearch } from '@core/api/tournaments';
import type { EntryState, TournamentSummary } from '@core/api/tournamentShapes';
import { dayIn } from '@core/time';
import { and, asc, desc, eq, gte, ne, not, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import type { Database } from '../db/connect';
import { PAGE_LIMIT, readCursor, toPage } from '../db/paging';
import { preparedOnce } from '../db/prepared';
import { isGuardian } from './access';
import { HAS_ACTIVE_ORGANISER, isEarly, summaryColumns } from './summary';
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
          pastCursor(ORDERS[name]),
          condition,
        ),
      )
      .orderBy(...sorted(ORDERS[name]))
      .limit(PAGE_LIMIT)
      .prepare(`tournaments_${name}`),
  );

const drawnInCity = inCity('latest');
const openInCity = inCity(
  'soonest',
  and(
    gte(tournaments.endDay, placeholder('today')),
    or(sql`${placeholder('isMember')}`, not(isEarly(placeholder('now')))),
    HAS_ACTIVE_ORGANISER,
  ),
);

export async function listTournaments(
  ctx: Context,
  viewer: Viewer,
  { status, sport, pool = viewer.pool, cursor }: TournamentSearch,
): Promise<Page<TournamentSummary>> {
  const seesPool = pool === viewer.pool || (pool === 'youth' && (await isGuardian(ctx, viewer)));
  if (!seesPool) return { items: [], next: null };
  const [query, order] =
    status === 'open' ? [openInCity, ORDERS.soonest] : [drawnInCity, ORDERS.latest];
  const rows = await query(ctx.db).execute({
    ...cursorValues(order, cursor),
    cityId: viewer.city.id,
    pool,
    status,
    sport: sport ?? null,
    now: ctx.now,
    today: dayIn(viewer.city.timeZone, ctx.now),
    isMember: viewer.isMember,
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
      entryState: sql<EntryState | null>`(
        select case when withdrawal_order is not null then 'withdrawn'
          when tournaments.plan->'entrants' ? entries.id::text then 'in'
          when tournaments.plan is not null then null
          when not has_agreed then 'invited' when is_accepted then 'in' else 'asked' end
        from entry_players join entries on entries.id = entry_id
        where entry_players.tournament_id = tournaments.id and ${IS_OF_MY_FAMILY} limit 1)`,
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
  return toPage(rows, sortKey);
}
