/** How a change to an invite reaches its players. */
import { stillIn } from '@core/invites';
import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { notify } from '../notices/notify';
import { notifyGuardians } from '../notices/notifyGuardians';
import { markLinksSeen } from '../notices/seen';
import type { InviteRow } from './read';
import { seats } from './tables';

export const inviteLink = (inviteId: string): string => `/invites/${inviteId}`;

export const seatIs = (inviteId: string, userId: string): SQL | undefined =>
  and(eq(seats.inviteId, inviteId), eq(seats.userId, userId));

/** Leaves a notice for the actor's fellow players, or for those given, and refreshes everyone's apps. */
export async function announce(
  ctx: Context,
  row: InviteRow,
  actorId: string,
  wording: string,
  toIds: string[] = stillIn(row.players).map(({ id }) => id),
): Promise<void> {
  const link = inviteLink(row.id);
  await markLinksSeen(ctx, actorId, [link]);
  await notify(
    ctx,
    toIds.filter((id) => id !== actorId),
    {
      wording,
      actorId,
      link,
      // A block calls off a match, and the other player must not be left waiting at the court.
      crossesBlocks: true,
      when: { at: row.startsAt.toISOString(), timeZone: row.city.timeZone },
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

/** `before` is the invite as it was before this player's yes. The first yes commits the proposer too. */
export async function tellGuardiansOfYes(
  ctx: Context,
  before: InviteRow,
  playerId: string,
): Promise<void> {
  const agreedIds = before.players
    .filter(({ answer }) => answer === 'accepted')
    .map(({ id }) => id);
  await notifyGuardians(
    ctx,
    agreedIds.length === 1 ? [playerId, ...agreedIds] : [playerId],
    '{name} has agreed to meet someone for a match.',
  );
}
