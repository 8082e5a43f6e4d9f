import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { isParticipantRow } from './news';
import type { InviteRow } from './read';
import { invites, seats } from './tables';

/** Only an open match counts its places. The caller holds the invite's lock. */
export async function changePlacesLeft({ db }: Context, row: InviteRow, by: number): Promise<void> {
  if (!row.opening) return;
  await db
    .update(invites)
    .set({ placesLeft: row.opening.placesLeft + by })
    .where(eq(invites.id, row.id));
}

export async function cancelInvite({ db }: Context, inviteId: string): Promise<void> {
  await db.update(invites).set({ isCancelled: true }).where(eq(invites.id, inviteId));
}

/** An open match forgets the player and offers the place again; any other invite keeps their no. */
export async function giveUpPlace(ctx: Context, row: InviteRow, userId: string): Promise<void> {
  const isPlayer = isParticipantRow(row.id, userId);
  if (row.opening) await ctx.db.delete(seats).where(isPlayer);
  else await ctx.db.update(seats).set({ answer: 'declined', isSeen: true }).where(isPlayer);
  await changePlacesLeft(ctx, row, 1);
}
