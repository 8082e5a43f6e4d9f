import { and, eq, isNull, or } from 'drizzle-orm';
import type { Context } from '../context';
import { gameGuests, invites } from './tables';

/** Takes down the notes and guests' names that a user wrote, also in games that they handed over. */
export async function eraseInviteTexts({ db }: Context, userId: string): Promise<void> {
  const { hostId, noteById } = invites;
  await db
    .update(invites)
    .set({ note: '', noteById: null })
    .where(or(eq(noteById, userId), and(eq(hostId, userId), isNull(noteById))));
  await db.update(gameGuests).set({ name: '' }).where(eq(gameGuests.addedById, userId));
}
