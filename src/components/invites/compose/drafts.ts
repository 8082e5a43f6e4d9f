/** A planned match's forms as people fill them in: a day and a time on the city's clock, and a court. */
import { courtRef, day } from '@core/api/fields';
import { inviteForm, type TimeAndCourt } from '@core/api/invites';
import { tError } from '@core/language';
import { instantAt, type WallTime } from '@core/time';
import { z } from 'zod';

export const wallTime = z.object({ day, time: z.iso.time(tError('Choose a time.')) });
export const NO_TIME: WallTime = { day: '', time: '' };

export const whenAndWhere = z.object({
  startsAt: wallTime,
  court: courtRef.extend({ isListed: z.boolean().optional() }).nullable(),
});
export type WhenAndWhere = z.infer<typeof whenAndWhere>;

export const planDraft = inviteForm
  .pick({ sport: true, discipline: true, note: true })
  .extend(whenAndWhere.shape);
export type PlanDraft = z.infer<typeof planDraft>;

export function instantOf(wall: WallTime, timeZone: string): string {
  return instantAt(timeZone, wall.day, wall.time).toISOString();
}

export function timeAndCourtOf({ startsAt, court }: WhenAndWhere, timeZone: string): TimeAndCourt {
  return { startsAt: instantOf(startsAt, timeZone), courtId: court?.id ?? null };
}
