import { dayIn, type Day } from '../time';
import type { Booking } from './viewFixture';

/** The day that a fixture was played, unless someone says otherwise: as planned, but never after today. */
export function likelyDay(
  { playedOn, startsAt, day }: Pick<Booking, 'playedOn' | 'startsAt'> & { day: Day | null },
  { timeZone, endDay }: { timeZone: string; endDay: Day },
  now: Date,
): Day {
  const planned = startsAt ? dayIn(timeZone, startsAt) : (day ?? endDay);
  const today = dayIn(timeZone, now);
  return playedOn ?? (planned < today ? planned : today);
}
