import type { Pool } from '@core/age';
import type { Strength } from '@core/level';
import type { DisputeReason, LineUp, MatchStatus } from '@core/matches';
import type { Discipline, Sport } from '@core/profile';
import type { Score, SetFormat, Side } from '@core/scoring';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { userReference } from '../accounts/tables';
import { courts } from '../courts/tables';
import { instant } from '../db/columns';

export const IS_OPEN = sql`matches.status in ('pending', 'disputed')`;

export const matches = pgTable(
  'matches',
  {
    id: uuid().primaryKey().defaultRandom(),
    pool: text().$type<Pool>().notNull(),
    sport: text().$type<Sport>().notNull(),
    discipline: text().$type<Discipline>().notNull(),
    /** The reporter's city, or the tournament's. */
    cityId: integer().notNull(),
    playedOn: date().notNull(),
    courtId: uuid().references(() => courts.id, { onDelete: 'set null' }),
    lineUp: jsonb().$type<LineUp>().notNull(),
    score: jsonb().$type<Score>().notNull(),
    format: text().$type<SetFormat>().notNull(),
    isFriendly: boolean().notNull(),
    isRematch: boolean().notNull(),
    /** A digest of players, sport, day and score. */
    identity: text().notNull(),
    fixtureId: uuid().unique(),
    event: jsonb().$type<{ name: string; link: string }>(),
    /** Who entered this version: a player, or an organiser. */
    reporterId: userReference(),
    version: integer().notNull().default(1),
    /** Read it through `statusAt`, which knows of an expiry that no sweep has written yet. */
    status: text().$type<MatchStatus>().notNull(),
    disputeReason: text().$type<DisputeReason>(),
    /** How it moved each player's strength, by user id, so that this can be taken back. */
    strengthShifts: jsonb().$type<Record<string, Strength>>(),
    expiresAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.identity),
    index().on(table.cityId, table.playedOn),
    index().on(table.expiresAt).where(IS_OPEN),
  ],
);
export type Match = typeof matches.$inferSelect;

const matchReference = () =>
  uuid()
    .notNull()
    .references(() => matches.id, { onDelete: 'cascade' });

/** An account holder's line in a match: their note, beside a copy of what their history sorts and filters on. */
export const matchPlayers = pgTable(
  'match_players',
  {
    matchId: matchReference(),
    userId: userReference(),
    side: text().$type<Side>().notNull(),
    opponentIds: uuid().array().notNull(),
    sport: text().$type<Sport>().notNull(),
    playedOn: date().notNull(),
    loggedAt: instant().notNull(),
    /** Null unless the result stands and a ball was struck. */
    hasWon: boolean(),
    isAwaited: boolean().notNull(),
    isWithdrawn: boolean().notNull().default(false),
    note: text().notNull().default(''),
  },
  (table) => [
    primaryKey({ columns: [table.matchId, table.userId] }),
    // The columns after the order let lists and records be read from the index alone.
    index('match_players_history').on(
      table.userId,
      table.playedOn,
      table.loggedAt,
      table.matchId,
      table.sport,
      table.hasWon,
      table.isWithdrawn,
      table.opponentIds,
    ),
    index('match_players_awaited')
      .on(table.userId)
      .where(sql`is_awaited`),
  ],
);

/** The match that each log became, so that a log sent twice is known again. */
export const matchLogs = pgTable(
  'match_logs',
  {
    userId: userReference(),
    logId: uuid().notNull(),
    matchId: matchReference(),
    hasJoined: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.logId] }), index().on(table.matchId)],
);

/** Wins and streaks, worked out when a result changes so that reading them costs one row. */
export const winRecords = pgTable(
  'win_records',
  {
    userId: userReference(),
    sport: text().$type<Sport | 'all'>().notNull(),
    played: integer().notNull(),
    won: integer().notNull(),
    streak: integer().notNull(),
    bestStreak: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.sport] })],
);

/** What results say of a player's level in a sport. */
export const strengths = pgTable(
  'strengths',
  {
    userId: userReference(),
    sport: text().$type<Sport>().notNull(),
    mu: doublePrecision().notNull(),
    sigma: doublePrecision().notNull(),
    matches: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.sport] })],
);
