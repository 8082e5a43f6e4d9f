import type { AgeBand, Pool } from '@core/age';
import type { Discipline, Sport } from '@core/profile';
import type { RankClass } from '@core/ranking';
import {
  bigint,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type ExtraConfigColumn,
  type IndexBuilder,
} from 'drizzle-orm/pg-core';
import { userReference } from '../accounts/tables';
import { instant } from '../db/columns';

/** Every award of points, and every reversal of one. No row goes, and only its days can be corrected. */
export const ledger = pgTable(
  'ledger',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    matchId: uuid().notNull(),
    version: integer().notNull(),
    userId: userReference(),
    kind: text().$type<'award' | 'reversal'>().notNull(),
    sport: text().$type<Sport>().notNull(),
    discipline: text().$type<Discipline>().notNull(),
    pool: text().$type<Pool>().notNull(),
    points: integer().notNull(),
    playedOn: date().notNull(),
    /** The same day, for the match's winners. */
    wonOn: date(),
    ownClass: integer().$type<RankClass>().notNull(),
    opposingClass: integer().$type<RankClass>().notNull(),
    totalAfter: integer().notNull(),
    positionBefore: integer(),
    positionAfter: integer(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('ledger_once').on(table.matchId, table.version, table.userId, table.kind),
    index('ledger_of_player').on(
      table.userId,
      table.pool,
      table.sport,
      table.discipline,
      table.playedOn,
      table.id,
      table.points,
    ),
  ],
);

/** Sorts below every day on which a match can be played. */
export const NEVER_WON = '1899-12-31';

/** Stands for a season in the ranking itself, which has none. */
export const ALL_TIME = 0;

const entryColumns = () => ({
  userId: userReference(),
  pool: text().$type<Pool>().notNull(),
  sport: text().$type<Sport>().notNull(),
  discipline: text().$type<Discipline>().notNull(),
  season: integer().notNull().default(ALL_TIME),
  /** `db/triggers.sql` keeps these two true to the account. */
  cityId: integer().notNull(),
  townId: integer(),
  /** Null while the player is in the other pool or plays no sport: the total stays, in no table. */
  band: text().$type<AgeBand>(),
  points: integer().notNull(),
  won: integer().notNull().default(0),
  lost: integer().notNull().default(0),
  lastWinOn: date().notNull(),
  /** Minus the account's creation time, so that in every column of the order more is better. */
  seniority: bigint({ mode: 'number' }).notNull(),
});

/** These name one list of players, and these order it. */
export const SCOPE_COLUMNS = ['cityId', 'band', 'sport', 'discipline', 'season'] as const;
export const ORDER_COLUMNS = ['points', 'lastWinOn', 'seniority', 'userId'] as const;
export type PlaceColumn = (typeof SCOPE_COLUMNS | typeof ORDER_COLUMNS)[number];

function orderIndexes(
  name: string,
  table: Record<PlaceColumn | 'townId', ExtraConfigColumn>,
): IndexBuilder[] {
  const [cityId, ...rest] = [...SCOPE_COLUMNS, ...ORDER_COLUMNS].map((column) => table[column]);
  return [
    index(`${name}_order`).on(cityId, ...rest),
    index(`${name}_town_order`).on(table.townId, ...rest),
  ];
}

/** A player's total in one ranking. */
export const rankEntries = pgTable('rank_entries', entryColumns(), (table) => [
  primaryKey({ columns: [table.userId, table.pool, table.sport, table.discipline] }),
  ...orderIndexes('rank_entries', table),
]);

/** The same for one calendar year, by the season's rule. */
export const seasonEntries = pgTable('season_entries', entryColumns(), (table) => [
  primaryKey({ columns: [table.userId, table.pool, table.sport, table.discipline, table.season] }),
  ...orderIndexes('season_entries', table),
]);

export type EntryTable = typeof rankEntries | typeof seasonEntries;

/** How many players of a ranking or season have each total; a total may take several rows. Written by triggers. */
export const rankTallies = pgTable(
  'rank_tallies',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    cityId: integer().notNull(),
    band: text().$type<AgeBand>().notNull(),
    sport: text().$type<Sport>().notNull(),
    discipline: text().$type<Discipline>().notNull(),
    season: integer().notNull().default(ALL_TIME),
    points: integer().notNull(),
    players: integer().notNull(),
  },
  (table) => [
    index('rank_tallies_order').on(
      table.cityId,
      table.band,
      table.sport,
      table.discipline,
      table.season,
      table.points,
    ),
  ],
);
