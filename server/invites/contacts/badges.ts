/** A badge counts the entries that are unseen and newer than the last opening of their tab. */
import type { Box, ShownEntry } from '@core/api/contacts';
import { HIGHEST_BADGE } from '@core/api/fields';
import { inviteLink, playerLink } from '@core/invites';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { users } from '../../accounts/tables';
import type { Context } from '../../context';
import { preparedOnce } from '../../db/prepared';
import { markLinksSeen } from '../../seen';
import { VIEWER_PLACEHOLDER, reachable, type ViewerRef } from '../../visibility/reach';
import { connections } from '../../visibility/tables';
import { REQUESTS_IN } from './boxes';
import { isListedFor } from '../participation';
import { boxOpenings, invites, seats } from '../tables';

function countNew(box: Box): SQL<number> {
  const me = VIEWER_PLACEHOLDER;
  const { mine, theirs, at, isNew } = REQUESTS_IN[box];
  const lastOpening = sql`coalesce((select shown_up_to from ${boxOpenings}
    where user_id = ${me.id} and box = ${box}), 'epoch')`;
  return sql`(select count(*)::int from (
    select from ${connections} join ${users} on ${users.id} = ${theirs}
    where ${mine} = ${me.id} and ${at} >= ${lastOpening} and ${isNew} and ${reachable(me, 'reply')}
    union all
    select from ${seats} join ${invites} on invites.id = seats.invite_id
    where seats.user_id = ${me.id} and seats.box = ${box} and seats.listed_at >= ${lastOpening}
      and not seats.is_seen and ${isListedFor(me)}
    limit ${sql.raw(String(HIGHEST_BADGE))}) as new)`;
}

const badgesQuery = preparedOnce((db) =>
  db
    .select({ received: sql<number>`received`, sent: sql<number>`sent` })
    .from(sql`(select ${countNew('received')} as received, ${countNew('sent')} as sent) as badges`)
    .prepare('contact_badges'),
);

export async function loadBadges({ db }: Context, viewer: ViewerRef): Promise<Record<Box, number>> {
  const [badges] = await badgesQuery(db).execute(viewer);
  return badges;
}

/** An entry that changed after the tab showed it stays new. */
export async function markShown(
  ctx: Context,
  viewer: ViewerRef,
  box: Box,
  entries: ShownEntry[],
): Promise<void> {
  const { db } = ctx;
  const wasShown = (id: SQLWrapper, at: SQLWrapper): SQL =>
    sql`(${id}, ${at}) in ${entries.map((entry) => sql`(${entry.id}::uuid, ${entry.at}::timestamptz)`)}`;

  const { mine, theirs, at, isNew } = REQUESTS_IN[box];
  const requests = await db
    .select({ playerId: theirs })
    .from(connections)
    .where(and(eq(mine, viewer.id), isNew, wasShown(connections.id, at)))
    .for('no key update');
  const places = await db
    .select({ inviteId: seats.inviteId })
    .from(seats)
    .where(
      and(
        eq(seats.userId, viewer.id),
        eq(seats.box, box),
        wasShown(seats.inviteId, seats.listedAt),
      ),
    )
    .for('no key update');
  await markLinksSeen(ctx, viewer.id, [
    ...requests.map(({ playerId }) => playerLink(playerId)),
    ...places.map(({ inviteId }) => inviteLink(inviteId)),
  ]);

  // The opening is dated by its newest entry, so what arrived while the list travelled still counts.
  const shownUpTo = min([max(entries.map((entry) => entry.at)), ctx.now]);
  await db
    .insert(boxOpenings)
    .values({ userId: viewer.id, box, shownUpTo })
    .onConflictDoUpdate({
      target: [boxOpenings.userId, boxOpenings.box],
      set: { shownUpTo: sql`greatest(${boxOpenings.shownUpTo}, excluded.shown_up_to)` },
    });
  ctx.tell([viewer.id], { type: 'changed' });
}
