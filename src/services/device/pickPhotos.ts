import { Refusal } from '@core/api/errors';
import { PHOTO_SIDES } from '@core/api/photos';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

export interface PickedPhoto {
  uri: string;
  base64: string;
}

function refuseUnreadable(): never {
  throw new Refusal('invalid', 'That file isn’t a photo we can read.', 'photo');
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
export async function shrinkPhoto({ uri, width, height }: ImagePickerAsset): Promise<PickedPhoto> {
  const edit = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_SIDES.large) {
    edit.resize(width > height ? { width: PHOTO_SIDES.large } : { height: PHOTO_SIDES.large });
  }
  const image = await edit.renderAsync().catch(refuseUnreadable);
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85, base64: true });
  return { uri: saved.uri, base64: saved.base64 ?? refuseUnreadable() };
}
