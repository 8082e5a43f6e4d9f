import { notFound, Refusal } from '@core/api/errors';
import { PHOTO_MAX_MEGAPIXELS, PHOTO_SIDES, type PhotoSize } from '@core/api/photos';
import { eq } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import sharp from 'sharp';
import { MINUTES_IN_DAY, spendAllowance, type Allowance } from '../accounts/throttle';
import type { Context } from '../context';
import { photos } from './tables';

const UPLOADS: Allowance = {
  name: 'photos',
  uses: 200,
  minutes: MINUTES_IN_DAY,
  reason: 'That’s all the photos we take in a day. Try again tomorrow.',
};

const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];

// Each upload is read once, so a cache would only hold memory.
sharp.cache(false);

function refuseUnreadable(): never {
  throw new Refusal(
    'invalid',
    'That file isn’t a photo we can read. Use JPEG, PNG or WebP.',
    'photo',
  );
}

function encode(image: Buffer, size: PhotoSize): Promise<Buffer> {
  const side = PHOTO_SIDES[size];
  return sharp(image)
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .webp()
    .toBuffer();
}

/** Stores a picture upright, in three sizes and without its metadata, and returns its id. */
export async function storePhoto(ctx: Context, ownerId: string, upload: Buffer): Promise<string> {
  if (upload.length === 0) refuseUnreadable();
  await spendAllowance(ctx, UPLOADS, ownerId);
  const { format, width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(refuseUnreadable);
  if (!PHOTO_FORMATS.includes(format)) refuseUnreadable();
  if (width * height > PHOTO_MAX_MEGAPIXELS * 1e6) {
    throw new Refusal(
      'too_large',
      `A photo can have at most ${PHOTO_MAX_MEGAPIXELS} megapixels.`,
      'photo',
    );
  }
  const large = await encode(upload, 'large').catch(refuseUnreadable);
  const [small, medium] = await Promise.all([encode(large, 'small'), encode(large, 'medium')]);
  const [{ id }] = await ctx.db
    .insert(photos)
    .values({ ownerId, small, medium, large, createdAt: ctx.now })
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
