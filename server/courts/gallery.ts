/** A court's photos: uploaded one by one, then named in order when the court is saved. */
import { notFound, Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { subDays } from 'date-fns/subDays';
import { and, eq, inArray, isNull, lt, or, sql } from 'drizzle-orm';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import type { EncodedPhoto } from '../photos/encode';
import { storePhoto } from '../photos/storage';
import { photos } from '../photos/tables';
import { courtVisibleTo } from './lookup';
import { courtPhotos, courts } from './tables';

const UNSAVED_PHOTO_DAYS = 2;

export async function uploadCourtPhoto(
  ctx: Context,
  viewer: Viewer,
  photo: EncodedPhoto,
): Promise<string> {
  const photoId = await storePhoto(ctx, viewer.id, photo);
  await ctx.db.insert(courtPhotos).values({ photoId });
  return photoId;
}

/** Makes these the court's photos, and deletes those it had besides. */
export async function arrangePhotos(
  { db }: Context,
  manager: Viewer,
  courtId: string,
  photoIds: string[],
): Promise<void> {
  const isNewUpload = and(isNull(courtPhotos.courtId), eq(photos.ownerId, manager.id));
  const usable = await db
    .select({ id: photos.id, courtId: courtPhotos.courtId })
    .from(courtPhotos)
    .innerJoin(photos, eq(photos.id, courtPhotos.photoId))
    .where(or(eq(courtPhotos.courtId, courtId), isNewUpload))
    .for('update');
  const missing = photoIds.findIndex((photoId) => !usable.some(({ id }) => id === photoId));
  if (missing >= 0) {
    const reason = t('We no longer have photo {number}. Remove it, and add it again.', {
      number: missing + 1,
    });
    throw new Refusal('invalid', reason, 'photoIds');
  }
  const dropped = usable.filter((photo) => photo.courtId && !photoIds.includes(photo.id));
  await db.delete(photos).where(
    inArray(
      photos.id,
      dropped.map(({ id }) => id),
    ),
  );
  await db
    .update(courtPhotos)
    .set({ courtId, position: sql`array_position(${sql.param(photoIds)}::uuid[], photo_id)` })
    .where(inArray(courtPhotos.photoId, photoIds));
}

export async function requireCourtPhoto(
  { db }: Context,
  viewer: Viewer | null,
  photoId: string,
): Promise<void> {
  const [photo] = await db
    .select({ ownerId: photos.ownerId, isShown: sql<boolean>`${courtVisibleTo(viewer)}` })
    .from(courtPhotos)
    .innerJoin(photos, eq(photos.id, courtPhotos.photoId))
    .leftJoin(courts, eq(courts.id, courtPhotos.courtId))
    .where(eq(courtPhotos.photoId, photoId));
  if (!photo || !(photo.isShown || photo.ownerId === viewer?.id)) throw notFound('photo');
}

export function deleteUnsavedPhotos({ db, now }: Context): Promise<unknown> {
  const unsaved = db
    .select({ id: courtPhotos.photoId })
    .from(courtPhotos)
    .where(isNull(courtPhotos.courtId));
  return db
    .delete(photos)
    .where(
      and(inArray(photos.id, unsaved), lt(photos.createdAt, subDays(now, UNSAVED_PHOTO_DAYS))),
    );
}
