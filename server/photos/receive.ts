import { t } from '@core/language';
import { MINUTES_IN_DAY, spendAllowance, type Allowance } from '../accounts/throttle';
import type { Context } from '../context';
import { queuePerCaller, sharedQueue, THREADS_PER_KIND } from '../queues';
import { encodePhoto, type EncodedPhoto } from './encode';

const UPLOADS: Allowance = {
  name: 'photos',
  uses: 200,
  minutes: MINUTES_IN_DAY,
  reason: () => t('That’s all the photos we take in a day. Try again tomorrow.'),
};

const ENCODING = { name: 'photo-encoding', longestWaitMs: 45_000 };
const amongOwnPhotos = queuePerCaller({ ...ENCODING, atOnce: 1 });
const amongAllPhotos = sharedQueue({ ...ENCODING, atOnce: THREADS_PER_KIND });

/** The `prepare` step of a route that takes a picture. */
export function receivePhoto(
  ctx: Context,
  { viewer, body }: { viewer: { id: string }; body: { base64: string } },
): Promise<EncodedPhoto> {
  return amongOwnPhotos(viewer.id, async () => {
    await spendAllowance(ctx, UPLOADS, viewer.id);
    return amongAllPhotos(() => encodePhoto(Buffer.from(body.base64, 'base64')));
  });
}
