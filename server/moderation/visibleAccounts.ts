/** Whom an operator may see, and under what name. */
import { notFound } from '@core/api/errors';
import type { AccountSummary } from '@core/api/moderation';
import { readName } from '@core/api/texts';
import { and, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { compact, uniq } from 'es-toolkit';
import { users } from '../accounts/tables';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { pseudonymFor } from '../privacy/pseudonym';
import { versionOf } from '../repeats/versions';
import { appeals, operatorActions, reports } from '../reports/tables';
import { personColumns } from '../visibility/people';

/** A youth stays out of an operator's sight until there is a reason to look. */
const IS_VISIBLE = sql`${users.standing} <> 'deleted' and (
  ${users.pool} = 'adult' or ${users.standing} in ('revoked', 'age_mismatch')
  or exists (select from ${reports} where accused_id = users.id or reporter_id = users.id)
  or exists (select from ${appeals} where user_id = users.id)
  or exists (select from ${operatorActions} where user_id = users.id))`;

/** A case about an operator or their child is for another operator: they neither read nor decide it. */
export function isOthersCase(operator: Viewer, concerned: PgColumn): SQL {
  return sql`(${concerned} = any(${operator.id}::uuid
    || array(select id from users where guardian_id = ${operator.id}))) is not true`;
}

/** In a transaction the row stays locked, so two operators' decisions run one after the other. */
export async function requireVisibleAccount(
  { db }: Context,
  userId: string,
): Promise<typeof users.$inferSelect & { version: number }> {
  const [user] = await db
    .select({ ...getTableColumns(users), version: versionOf(users.birthDate) })
    .from(users)
    .where(and(eq(users.id, userId), IS_VISIBLE))
    .for('no key update');
  if (!user) throw notFound('account');
  return user;
}

/** Loads many accounts in one query, and returns them by id. */
export async function describeAccounts(
  { db }: Context,
  userIds: (string | null)[],
): Promise<Record<string, AccountSummary>> {
  const rows = await db
    .select(personColumns)
    .from(users)
    .where(inArray(users.id, uniq(compact(userIds))));
  return Object.fromEntries(
    rows.map((row) => [
      row.id,
      {
        ...row,
        name: row.standing === 'deleted' ? pseudonymFor(row.id) : readName('player', row.name),
      },
    ]),
  );
}
