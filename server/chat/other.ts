/** The other player of a chat. */
import type { Person } from '@core/api/fields';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { personColumns, toPerson, type PersonRow } from '../visibility/people';
import { reachable, type Onlooker } from '../visibility/reach';
import { blocks } from '../visibility/tables';

export type OtherRow = PersonRow & { isInReach: boolean; isBlockedByMe: boolean };

export function blockedBy(viewer: Onlooker, userId: SQLWrapper): SQL<boolean> {
  return sql`(${userId} in (select blocked_id from ${blocks} where blocker_id = ${viewer.id}))`;
}

/** Select these from a join on `users`. */
export function otherColumns(
  viewer: Onlooker,
): typeof personColumns & Record<'isInReach' | 'isBlockedByMe', SQL<boolean>> {
  return {
    ...personColumns,
    isInReach: sql`${reachable(viewer, 'reply')}`,
    isBlockedByMe: blockedBy(viewer, users.id),
  };
}

/** Someone who blocked the viewer looks like a suspended account, so their words can still be reported. */
export function toOther(viewer: Onlooker, other: OtherRow): Person {
  const isShown = other.isInReach || other.isBlockedByMe;
  return toPerson(viewer, isShown ? other : { ...other, standing: 'suspended' });
}
