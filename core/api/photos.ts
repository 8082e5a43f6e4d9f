import { z } from 'zod';
import { tError } from '../language';

const PHOTO_MAX_MEGABYTES = 8;
export const PHOTO_MAX_MEGAPIXELS = 50;

/** The longest side of each stored size, in pixels. */
export const PHOTO_SIDES = { small: 192, medium: 720, large: 1440 } as const;
export type PhotoSize = keyof typeof PHOTO_SIDES;

export const photoQuery = z.object({
  size: z.enum(['small', 'medium', 'large']).default('medium'),
});

/** The parts of a contract that takes one picture. */
export const photoUpload = {
  body: z.object({ base64: z.string().min(1, tError('Choose a photo.')) }),
  bodyLimit: Math.ceil((PHOTO_MAX_MEGABYTES * 2 ** 20 * 4) / 3),
};
