import type { Pool } from '@core/age';
import type { MatchFields } from '@core/api/matchShapes';
import {
  isOpen,
  MATCH_STATUSES,
  PLAYED_ENDINGS,
  stands,
  type DisputeReason,
  type LineUp,
  type MatchStatus,
} from '@core/matches';
import type { Discipline, Sport } from '@core/profile';
import type { MatchScore, SetFormat, Side } from '@core/scoring';
import type { Day } from '@core/time';
import { sql, type SQL } from 'drizzle-orm';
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

const listed = (words: string[]): SQL => sql.raw(words.map((word) => `'${word}'`).join(', '));

export const IS_OPEN = sql`matches.status in (${listed(MATCH_STATUSES.filter(isOpen))})`;

/** `counts` of core/matches, as a condition on `matches`. */
export const MATCH_COUNTS = sql`(matches.status in (${listed(MATCH_STATUSES.filter(stands))})
  and matches.score ->> 'ending' in (${listed(PLAYED_ENDINGS)}))`;

export interface LoggedResult {
  reporterId: string;
  lineUp: LineUp;
  score: MatchScore;
  format: SetFormat;
  isFriendly: boolean;
  playedOn: Day;
  wasConfirmed: boolean;
}

export const matches = pgTable(
  'matches',
  {
    id: uuid().primaryKey().defaultRandom(),
    pool: text().$type<Pool>().notNull(),
    sport: text().$type<Sport>().notNull(),
    discipline: text().$type<Discipline>().notNull(),
    /** Where it was played: the city of its event, court or plan, or where its reporter was that day. */
    cityId: integer().notNull(),
    playedOn: date().notNull(),
    courtId: uuid().references(() => courts.id, { onDelete: 'set null' }),
    lineUp: jsonb().$type<LineUp>().notNull(),
    score: jsonb().$type<MatchScore>().notNull(),
    format: text().$type<SetFormat>().notNull(),
    isFriendly: boolean().notNull(),
    isRematch: boolean().notNull(),
    /** The match plan that it is the result of. */
    inviteId: uuid(),
    fixtureId: uuid().unique(),
    event: jsonb().$type<{ name: string; link: string }>(),
    /** Set while its event holds the result. It is then corrected there, and a dispute goes there. */
    organiserId: uuid(),
    /** The players' own log that the event's result took over, which they get back if it is undone. */
    logged: jsonb().$type<LoggedResult>(),
    /** Who entered this version: a player, or an organiser. */
    reporterId: userReference(),
    version: integer().notNull().default(1),
    /** Read it through `statusAt`, which knows of an expiry that no sweep has written yet. */
    status: text().$type<MatchStatus>().notNull(),
    confirmedById: uuid(),
    /** Also set on a confirmed result of an event that a player has flagged. */
    disputeReason: text().$type<DisputeReason>(),
    expiresAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index()
      .on(table.inviteId)
      .where(sql`invite_id is not null`),
    index('matches_struck_out')
      .on(table.fixtureId)
      .where(sql`status = 'void'`),
    index().on(table.cityId, table.playedOn),
    index().on(table.expiresAt).where(IS_OPEN),
  ],
);
export type Match = typeof matches.$inferSelect;

/** A match as its reporter tells it. */
export type ReportedResult = Omit<LoggedResult, 'wasConfirmed'> &
  MatchFields &
  Pick<Match, 'pool' | 'cityId' | 'courtId'> &
  Pick<Match, 'inviteId' | 'fixtureId' | 'event' | 'organiserId'>;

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
    /** Null unless the match counts and has a winner. */
    hasWon: boolean(),
    isAwaited: boolean().notNull(),
    /** Out of this player's history. A withdrawn match stays in it for as long as it holds their note. */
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

/** What results say of a player's level in a sport: `mu` is the level, and `sigma` its doubt. */
export const strengths = pgTable(
  'strengths',
  {
    userId: userReference(),
    sport: text().$type<Sport>().notNull(),
    mu: doublePrecision().notNull(),
    sigma: doublePrecision().notNull(),
    matches: integer().notNull(),
    opponents: integer().notNull(),
    lastDay: date().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.sport] })],
);
