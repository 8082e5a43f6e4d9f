import type { Invite } from '@core/api/invites';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { preparedOnce } from '../db/prepared';
import { VIEWER_PLACEHOLDER, type ViewerRef } from '../visibility/reach';
import { isListedFor } from './participation';
import { inviteColumns, toInvite } from './read';
import { invites, IS_AGREED, seats } from './tables';

/** The first so many matches that start at an instant or later. */
export interface ScheduleRange {
  since: Date;
  limit: number;
}

/** A condition on `seats` joined to `invites`: the viewer's own agreed matches. */
export function isAgreedBy(viewer: ViewerRef): SQL {
  return sql`(${seats.userId} = ${viewer.id} and ${IS_AGREED} and ${isListedFor(viewer)})`;
}

const agreedQuery = preparedOnce((db) =>
  db
    .select(inviteColumns)
    .from(seats)
    .innerJoin(invites, eq(invites.id, seats.inviteId))
    .where(
      and(isAgreedBy(VIEWER_PLACEHOLDER), sql`${seats.startsAt} >= ${sql.placeholder('since')}`),
    )
    .orderBy(seats.startsAt, seats.inviteId)
    .limit(sql.placeholder('limit'))
    .prepare('agreed_invites'),
);

export async function loadAgreed(
  { db, now }: Context,
  player: ViewerRef,
  range: ScheduleRange,
): Promise<Invite[]> {
  const rows = await agreedQuery(db).execute({ ...player, ...range });
  return rows.map((row) => toInvite(player, row, now));
}
