import type { Pool } from '@core/age';
import type { Sport } from '@core/profile';
import type { AmericanoRound, PointTotal, RotatingFormat } from '@core/tournament/americano';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, smallint, text, unique, uuid } from 'drizzle-orm/pg-core';
import { userReference, users } from '../accounts/tables';
import { instant } from '../db/columns';
import { invites } from '../invites/tables';

export const americanos = pgTable(
  'americanos',
  {
    id: uuid().primaryKey(),
    starterId: userReference(),
    gameId: uuid().references(() => invites.id, { onDelete: 'set null' }),
    pool: text().$type<Pool>().notNull(),
    sport: text().$type<Sport>().notNull(),
    format: text().$type<RotatingFormat>().notNull(),
    pointTotal: smallint().$type<PointTotal>().notNull(),
    courts: smallint().notNull(),
    roundCount: smallint().notNull(),
    rounds: jsonb().$type<AmericanoRound[]>().notNull(),
    isCutShort: boolean().notNull(),
    publicSlug: text().unique('americanos_by_link'),
    startedAt: instant().notNull(),
    changedAt: instant().notNull(),
  },
  (table) => [
    index('americanos_of_starter').on(table.starterId, table.startedAt, table.id),
    index('americanos_of_game')
      .on(table.gameId)
      .where(sql`game_id is not null`),
  ],
);

export const americanoPlayers = pgTable(
  'americano_players',
  {
    id: uuid().primaryKey(),
    americanoId: uuid()
      .notNull()
      .references(() => americanos.id, { onDelete: 'cascade' }),
    /** The order of arrival. */
    position: smallint().notNull(),
    /** Null for a guest. */
    userId: uuid().references(() => users.id),
    /** A guest's; empty for an account. */
    name: text().notNull(),
    addedById: userReference(),
    hasLeft: boolean().notNull(),
    /** The Americano's, so that a player's list is one range of an index. */
    startedAt: instant().notNull(),
  },
  (table) => [
    unique('americano_players_in_order').on(table.americanoId, table.position),
    unique('americano_players_once').on(table.userId, table.americanoId),
    index('americano_players_latest')
      .on(table.userId, table.startedAt, table.americanoId)
      .where(sql`user_id is not null`),
    index('americano_players_added_by').on(table.addedById),
  ],
);
