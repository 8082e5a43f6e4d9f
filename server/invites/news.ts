/** How a change to an invite reaches its players. */
import { inviteLink, stillIn } from '@core/invites';
import type { LocalInstant } from '@core/notices';
import { isImminent } from '@core/schedule';
import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { KindAbout } from '../notices/kinds';
import { notify } from '../notices/notify';
import { markLinksSeen } from '../notices/seen';
import type { InviteRow } from './read';
import { seats } from './tables';

export const isParticipantRow = (inviteId: string, userId: string): SQL | undefined =>
  and(eq(seats.inviteId, inviteId), eq(seats.userId, userId));

export const whenOf = ({ startsAt, city }: InviteRow): LocalInstant => ({
  at: startsAt.toISOString(),
  timeZone: city.timeZone,
});

export type InviteNoticeKind = KindAbout<'when', 'actorId'>;

interface Delivery {
  /** All who are still in, unless given. */
  toIds?: string[];
  isUrgent?: boolean;
  link?: string;
}

/** Leaves a notice for the actor's fellow players, and refreshes everyone's apps. */
export async function announce(
  ctx: Context,
  row: InviteRow,
  actorId: string,
  kind: InviteNoticeKind,
  {
    toIds = stillIn(row.players).map(({ id }) => id),
    isUrgent = isImminent(row, ctx.now),
    link = inviteLink(row.id),
  }: Delivery = {},
): Promise<void> {
  await markLinksSeen(ctx, actorId, [inviteLink(row.id)]);
  await notify(
    ctx,
    toIds.filter((id) => id !== actorId),
    {
      kind,
      actorId,
      link,
      // A block calls off a match, and the other player must not be left waiting at the court.
      crossesBlocks: true,
      when: whenOf(row),
      isUrgent,
    },
  );
  ctx.tell([actorId], { type: 'changed' });
}

/** Puts the invite at the top of the proposer's Sent list, as new. */
export async function flagAnswer(
  { db, now }: Context,
  inviteId: string,
  actorId: string,
): Promise<void> {
  await db
    .update(seats)
    .set({ listedAt: now, isSeen: false })
    .where(and(eq(seats.inviteId, inviteId), eq(seats.box, 'sent'), ne(seats.userId, actorId)));
}
