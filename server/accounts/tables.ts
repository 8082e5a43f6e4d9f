import type { Pool } from '@core/age';
import type { Standing } from '@core/api/access';
import type { SignUpForm } from '@core/api/accounts';
import { currentLanguage, type Language } from '@core/language';
import type { Sport } from '@core/profile';
import { sql, type NotNull } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
  type AnyPgColumn,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';
import { cityReference } from '../cities/tables';
import { instant, searchText } from '../db/columns';

const STANDING = sql`case
  when deleted_at is not null then 'deleted'
  when suspended_at is not null then 'suspended'
  when pool = 'youth' and guardian_status = 'revoked' then 'revoked'
  when age_mismatch_at is not null then 'age_mismatch'
  when pool = 'youth' and guardian_status is distinct from 'approved' then 'awaiting_guardian'
  else 'active' end`;

/** `mailboxOf` the guardian's e-mail. */
export const GUARDIAN_MAILBOX = sql`regexp_replace(guardian_email, '[+][^@]*@', '@')`;

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    searchName: searchText().notNull(),
    photoId: uuid(),
    email: text().unique(),
    phone: text().unique(),
    passwordHash: text(),
    birthDate: date().notNull(),
    pool: text().$type<Pool>().notNull(),
    cityId: cityReference(),
    townId: cityReference(),
    /** Main sport first; empty for an adult who doesn't play. */
    sports: text().array().$type<Sport[]>().notNull(),
    /** Of its mail, texts and pushes. Null, which reads as English, until its app has sent one. */
    language: text().$type<Language>(),
    needsFirstRun: boolean().notNull().default(false),
    guardianEmail: text(),
    guardianId: uuid().references((): AnyPgColumn => users.id),
    guardianStatus: text().$type<'pending' | 'approved' | 'revoked'>(),
    /** The adult for whom a request waits, once they have left the address that it named. */
    askedGuardianId: uuid().references((): AnyPgColumn => users.id),
    /** The guardian from before either changed pool, who returns if that is undone. */
    formerGuardianId: uuid().references((): AnyPgColumn => users.id),
    /** The next day on which a youth's age band changes, or notice of that is due. */
    bandReviewOn: date(),
    isHidden: boolean().notNull().default(false),
    onlyConnectionsMessage: boolean().notNull().default(false),
    wantsNoticeMail: boolean().notNull().default(true),
    isOperator: boolean().notNull().default(false),
    /** When member features end, grace included; 1970 for someone who never joined. */
    memberUntil: instant()
      .notNull()
      .default(sql`'epoch'`),
    createdAt: instant().notNull(),
    ageMismatchAt: instant(),
    suspendedAt: instant(),
    deletedAt: instant(),
    standing: text().$type<Standing>().notNull().generatedAlwaysAs(STANDING),
    isFindable: boolean()
      .notNull()
      .generatedAlwaysAs(sql`${STANDING} = 'active' and not is_hidden`),
  },
  (table) => [
    // Search listings copy these columns through a cascading foreign key, so they can't drift.
    unique('users_listing_key').on(
      table.id,
      table.cityId,
      table.townId,
      table.pool,
      table.isFindable,
      table.memberUntil,
      table.searchName,
    ),
    index().on(table.townId),
    index()
      .on(table.guardianId)
      .where(sql`guardian_id is not null`),
    index()
      .on(table.askedGuardianId)
      .where(sql`asked_guardian_id is not null`),
    index()
      .on(table.formerGuardianId)
      .where(sql`former_guardian_id is not null`),
    index('users_awaiting_guardian')
      .on(GUARDIAN_MAILBOX)
      .where(sql`guardian_status = 'pending'`),
    index('users_growing_up')
      .on(table.bandReviewOn)
      .where(sql`pool = 'youth' and deleted_at is null`),
  ],
);

export function userReference(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => users.id);
}

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: userReference(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

export type PendingSignUp = Omit<SignUpForm, 'password' | 'address'> & { passwordHash: string };

/** A request to prove an address by a code. */
export const challenges = pgTable('challenges', {
  id: uuid().primaryKey().defaultRandom(),
  purpose: text().$type<'sign_up' | 'sign_in' | 'new_address'>().notNull(),
  address: text().notNull(),
  /** Who asked, for a change of address. */
  userId: uuid().references(() => users.id),
  /** Of the code, unless the address's own account has one. By default the request's. */
  language: text().$type<Language>().notNull().$defaultFn(currentLanguage),
  signUp: jsonb().$type<PendingSignUp>(),
  /** One for each process that has tried to send a code. */
  codeHashes: text().array().notNull().default([]),
  codeExpiresAt: instant(),
  tries: integer().notNull().default(0),
  createdAt: instant().notNull(),
});

/** An address that an account has left, for as long as it can undo the move. */
export const formerAddresses = pgTable(
  'former_addresses',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    userId: userReference(),
    address: text().notNull(),
    tokenHashes: text().array().notNull().default([]),
    leftAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const throttles = pgTable(
  'throttles',
  { keyHash: text().primaryKey(), uses: integer().notNull(), resetsAt: instant().notNull() },
  (table) => [index().on(table.resetsAt)],
);
