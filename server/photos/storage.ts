import { notFound } from '@core/api/errors';
import type { PhotoSize } from '@core/api/photos';
import { eq } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import type { Context } from '../context';
import type { EncodedPhoto } from './encode';
import { photos } from './tables';

/** Returns the photo's id. */
export async function storePhoto(
  { db, now }: Context,
  ownerId: string,
  photo: EncodedPhoto,
): Promise<string> {
  const [{ id }] = await db
    .insert(photos)
    .values({ ...photo, ownerId, createdAt: now })
    .returning({ id: photos.id });
  return id;
}

/** The WebP bytes for a route that has already checked who is asking. */
export async function servePhoto(
  { db }: Context,
  reply: FastifyReply,
  id: string,
  size: PhotoSize,
): Promise<Buffer> {
  const [photo] = await db.select({ bytes: photos[size] }).from(photos).where(eq(photos.id, id));
  if (!photo) throw notFound('photo');
  reply
    .header('cache-control', 'private, max-age=86400')
    // The web app may be on another origin. Other sites send no cookie, so get only public photos.
    .header('cross-origin-resource-policy', 'cross-origin')
    .header('vary', 'Origin, Cookie, Authorization');
  return photo.bytes;
}
