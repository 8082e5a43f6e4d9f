/** The other player of a chat. */
import { notFound } from '@core/api/errors';
import type { Person } from '@core/api/fields';
import { sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { nameOnly, personColumns, toPerson, type PersonRow } from '../visibility/people';
import { VIEWER_PLACEHOLDER, reachable, type ViewerRef } from '../visibility/reach';
import { blocks } from '../visibility/tables';
import type { ThreadGame } from './gameThreads';

/** Select these from a join on `users`, in a prepared query. */
export const otherColumns = {
  ...personColumns,
  isInReach: sql<boolean>`${reachable(VIEWER_PLACEHOLDER, 'reply')}`,
  isBlockedByMe: sql<boolean>`(${users.id} in (
    select blocked_id from ${blocks} where blocker_id = ${VIEWER_PLACEHOLDER.id}))`,
};

export type OtherRow = PersonRow & { isInReach: boolean; isBlockedByMe: boolean };

/** Someone who blocked the viewer looks like a suspended account, so their words can still be reported. */
export function toOther(viewer: ViewerRef, other: OtherRow): Person {
  const isShown = other.isInReach || other.isBlockedByMe;
  return toPerson(viewer, isShown ? other : { ...other, standing: 'suspended' });
}

/** A chat goes by its other player, or by its game. A room is no chat. */
export function nameChat(
  { other, game }: { other: OtherRow | null; game: ThreadGame | null },
  nameOther: (other: OtherRow) => Person,
): Person {
  if (other) return nameOther(other);
  if (!game) throw notFound('chat');
  return nameOnly(game.name);
}
