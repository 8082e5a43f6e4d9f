import { Refusal } from '@core/api/errors';
import { PHOTO_SIDES } from '@core/api/photos';
import { t } from '@core/language';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

export interface PickedPhoto {
  uri: string;
  base64: string;
}

/** Room for a 108-megapixel camera. Decoding much more would exhaust a phone's memory. */
const MOST_PICKED = { megapixels: 110, megabytes: 40 };

/** JPEG would turn their clear parts black. */
const MAY_BE_TRANSPARENT = /^image\/(png|webp|gif|avif|svg)/;

function refuseUnreadable(): never {
  throw new Refusal('invalid', t('That file isn’t a photo we can read.'), 'photo');
}

/** Empty when the user cancels. */
export async function pickPhotos(most: number): Promise<ImagePickerAsset[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: most > 1,
    selectionLimit: most,
  }).catch(refuseUnreadable);
  return assets ?? [];
}

/** Shrinks a photo to the largest size that the server keeps. */
export async function shrinkPhoto({
  uri,
  width,
  height,
  fileSize = 0,
  mimeType = '',
}: ImagePickerAsset): Promise<PickedPhoto> {
  const { megapixels, megabytes } = MOST_PICKED;
  if (width * height > megapixels * 1e6 || fileSize > megabytes * 2 ** 20) {
    const reason = t(
      'That photo is too large. Use one under {megapixels} megapixels and {megabytes} MB.',
      { megapixels, megabytes },
    );
    throw new Refusal('too_large', reason, 'photo');
  }
  const edit = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_SIDES.large) {
    edit.resize(width > height ? { width: PHOTO_SIDES.large } : { height: PHOTO_SIDES.large });
  }
  const image = await edit.renderAsync().catch(refuseUnreadable);
  const format = MAY_BE_TRANSPARENT.test(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
  const saved = await image.saveAsync({ format, compress: 0.85, base64: true });
  return { uri: saved.uri, base64: saved.base64 ?? refuseUnreadable() };
}
