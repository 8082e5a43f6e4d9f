import { Refusal } from '@core/api/errors';
import { PHOTO_MAX_MEGAPIXELS, PHOTO_SIDES, type PhotoSize } from '@core/api/photos';
import { t } from '@core/language';
import sharp from 'sharp';

export type EncodedPhoto = Record<PhotoSize, Buffer>;

const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];

// Each upload is read once, so a cache would only hold memory.
sharp.cache(false);

function refuseUnreadable(): never {
  throw new Refusal(
    'invalid',
    t('That file isn’t a photo we can read. Use JPEG, PNG or WebP.'),
    'photo',
  );
}

function encode(image: Buffer, size: PhotoSize): Promise<Buffer> {
  const side = PHOTO_SIDES[size];
  return sharp(image)
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .webp()
    .toBuffer();
}

/** A picture upright, in three sizes and without its metadata. */
export async function encodePhoto(file: Buffer): Promise<EncodedPhoto> {
  if (file.length === 0) refuseUnreadable();
  const { format, width, height } = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(refuseUnreadable);
  if (!PHOTO_FORMATS.includes(format)) refuseUnreadable();
  if (width * height > PHOTO_MAX_MEGAPIXELS * 1e6) {
    throw new Refusal(
      'too_large',
      t('A photo can have at most {most} megapixels.', { most: PHOTO_MAX_MEGAPIXELS }),
      'photo',
    );
  }
  const large = await encode(file, 'large').catch(refuseUnreadable);
  return { large, medium: await encode(large, 'medium'), small: await encode(large, 'small') };
}
