/** Players with one level, style and pace form a bucket, and differ on the radar only by schedule. */
import { LEVELS, PACES, STYLES, type Slot } from '@core/profile';
import { RADAR_WEIGHTS, traitScore, type Traits } from '@core/radar';
import { memoize, range } from 'es-toolkit';

export interface Bucket {
  /** The end of `listings.bucket`. */
  traits: string;
  /** Its players' score before their schedule. */
  base: number;
}

/** The ranges of `listings.freeDays` that are worth reading in a bucket. */
export type BucketPart = Bucket & { firsts: number[]; lasts: number[] };

const EVERY_SET_OF_DAYS = range(2 ** 7);

export const bucketsBestFirst = memoize(
  (me: Traits): Bucket[] =>
    LEVELS.flatMap((level) =>
      [...STYLES, null].flatMap((style) =>
        [...PACES, null].map((pace) => ({
          traits: `${2 * level} ${style ?? 'unset'} ${pace ?? 'unset'}`,
          base: traitScore(me, { level, style, pace }),
        })),
      ),
    ).sort((a, b) => b.base - a.base),
  { getCacheKey: ({ level, style, pace }) => `${level} ${style} ${pace}` },
);

/** Narrows buckets to those who could score this much: a slot is only shared by someone free on its day. */
export function ableToReach(
  score: number,
  slots: readonly Slot[],
  buckets: Bucket[],
): BucketPart[] {
  const mostFromSchedule = EVERY_SET_OF_DAYS.map((days) => {
    const shared = slots.filter(({ weekday }) => days & (1 << weekday)).length;
    return (RADAR_WEIGHTS.schedule * shared) / Math.max(slots.length, 1);
  });
  return buckets
    .filter(({ base }) => base + mostFromSchedule.at(-1)! >= score)
    .map(({ traits, base }) => {
      const isAble = mostFromSchedule.map((most) => base + most >= score);
      const firsts = EVERY_SET_OF_DAYS.filter((days) => isAble[days] && !isAble[days - 1]);
      const lasts = EVERY_SET_OF_DAYS.filter((days) => isAble[days] && !isAble[days + 1]);
      return { traits, base, firsts, lasts };
    });
}
