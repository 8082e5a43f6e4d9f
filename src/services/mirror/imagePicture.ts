import type { Picture } from '@core/mirror/picture';
import type { Image } from 'react-native-nitro-image';

/** A frame from a phone's camera. Cropping and scaling run in native code, off the JavaScript thread. */
export function imagePicture(image: Image, t: number): Picture {
  return {
    t,
    width: image.width,
    height: image.height,
    async read({ x, y, width, height }, scaledTo) {
      // On Android even a crop of the whole copies it, which is 3.7 MB a frame.
      const isWhole = width === image.width && height === image.height;
      const part = isWhole ? image : await image.cropAsync(x, y, x + width, y + height);
      const scaled = await part.resizeAsync(scaledTo.width, scaledTo.height);
      const { buffer, pixelFormat } = await scaled.toRawPixelDataAsync();
      return { ...scaledTo, bytes: new Uint8Array(buffer), order: pixelFormat };
    },
  };
}
