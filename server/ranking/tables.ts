import type { AgeBand, Pool } from '@core/age';
import type { Discipline, Sport } from '@core/profile';
import type { RankClass } from '@core/ranking';
import { sql } from 'drizzle-orm';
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
      table.matchId,
      table.version,
    ),
  ],
);

/** Sorts below every day on which a match can be played. */
export const NEVER_WON = '1899-12-31';

/** A player's total in one ranking. `db/triggers.sql` keeps its city and band true to the account. */
export const rankEntries = pgTable(
  'rank_entries',
  {
    userId: userReference(),
    pool: text().$type<Pool>().notNull(),
    sport: text().$type<Sport>().notNull(),
    discipline: text().$type<Discipline>().notNull(),
    cityId: integer().notNull(),
    /** Null once the player has left this pool: the total stays, in no ranking. */
    band: text().$type<AgeBand>(),
    /** When a youth's band must be worked out again. */
    bandEndsAt: instant(),
    points: integer().notNull(),
    lastWinOn: date().notNull(),
    /** Minus the account's creation time, so that in every column of the order more is better. */
    seniority: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.pool, table.sport, table.discipline] }),
    index('rank_entries_order').on(
      table.cityId,
      table.band,
      table.sport,
      table.discipline,
      table.points,
      table.lastWinOn,
      table.seniority,
      table.userId,
    ),
    index()
      .on(table.bandEndsAt)
      .where(sql`band_ends_at is not null`),
  ],
);

/** How many players of a ranking have each total; a total may take several rows. Written by triggers. */
export const rankTallies = pgTable(
  'rank_tallies',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    cityId: integer().notNull(),
    band: text().$type<AgeBand>().notNull(),
    sport: text().$type<Sport>().notNull(),
    discipline: text().$type<Discipline>().notNull(),
    points: integer().notNull(),
    players: integer().notNull(),
  },
  (table) => [
    index('rank_tallies_order').on(
      table.cityId,
      table.band,
      table.sport,
      table.discipline,
      table.points,
    ),
  ],
);
