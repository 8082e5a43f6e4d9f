import { notFound } from '@core/api/errors';
import { and, eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../context';
import { photos } from '../photos/tables';
import { reachable, type ViewerRef } from '../visibility/reach';

/** Points the profile at a stored photo, or at none, and deletes the one it had. */
export async function replacePortrait(
  { db }: Context,
  userId: string,
  photoId: string | null,
): Promise<void> {
  const [old] = await db
    .select({ photoId: users.photoId })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  await db.update(users).set({ photoId }).where(eq(users.id, userId));
  if (old.photoId) await db.delete(photos).where(eq(photos.id, old.photoId));
}

/** A portrait shows wherever its owner's name does, results and rankings included. */
export async function requirePortrait(
  { db }: Context,
  viewer: ViewerRef,
  photoId: string,
): Promise<void> {
  const [owner] = await db
    .select({ id: users.id })
    .from(photos)
    .innerJoin(users, and(eq(users.id, photos.ownerId), eq(users.photoId, photos.id)))
    .where(and(eq(photos.id, photoId), reachable(viewer, 'record')));
  if (!owner) throw notFound('photo');
}
