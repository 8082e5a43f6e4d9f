/** How someone is named in a result, list or notice, whatever has become of their account. */
import { type Person } from '@core/api/fields';
import { formerUser, readName, STAND_INS } from '@core/api/texts';
import { t } from '@core/language';
import { getTableColumns, sql } from 'drizzle-orm';
import { pick, uniq } from 'es-toolkit';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { preparedOnce } from '../db/prepared';
import type { ViewerRef } from './reach';

/** Select these from a join on `users`, and pass the row to `toPerson`. */
export const personColumns = pick(getTableColumns(users), [
  'id',
  'name',
  'photoId',
  'pool',
  'standing',
]);

export type PersonRow = Pick<typeof users.$inferSelect, keyof typeof personColumns>;

/** A name with no profile behind it. */
export const nameOnly = (name: string): Person => ({ id: null, name, photoId: null });

export function toPerson(
  viewer: ViewerRef,
  { id, name, photoId, pool, standing }: PersonRow,
): Person {
  if (standing === 'deleted') return nameOnly(formerUser());
  // Old results mix the pools once one of their players has turned 18.
  if (pool !== viewer.pool)
    return nameOnly(pool === 'youth' ? t('Youth player') : t('Former youth player'));
  if (standing !== 'active' && id !== viewer.id) return nameOnly(STAND_INS.player);
  return { id, name: readName('player', name), photoId };
}

const peopleQuery = preparedOnce((db) =>
  db
    .select(personColumns)
    .from(users)
    .where(sql`${users.id} = any(${sql.placeholder('ids')})`)
    .prepare('people'),
);

/** Loads many people in one query, and returns a look-up by id. */
export async function describePeople(
  { db }: Context,
  viewer: ViewerRef,
  userIds: string[],
): Promise<(userId: string) => Person> {
  const rows = userIds.length > 0 ? await peopleQuery(db).execute({ ids: uniq(userIds) }) : [];
  const people = new Map(rows.map((row) => [row.id, toPerson(viewer, row)]));
  return (userId) => people.get(userId) ?? nameOnly(formerUser());
}
