import { t } from '../language';
import { dayIn, type Day } from '../time';
import { addsRounds, type Format } from './formats';
import { likelyDay } from './likelyDay';
import type { FixtureView } from './viewFixture';

/**
 * A result is from the event's dates, or from the day that its fixture has. Today is taken too, for
 * a match that was brought forward or put off.
 * Where rounds are added, the last stays open past its date.
 */
export function whyNotPlayedOn(
  day: Day,
  fixture: FixtureView,
  event: { format: Format; timeZone: string; startDay: Day; endDay: Day },
  now: Date,
): string | null {
  const today = dayIn(event.timeZone, now);
  if (day > today) return t('This date is in the future.');
  const isDuring = event.startDay <= day && (day <= event.endDay || addsRounds(event));
  return isDuring || day === today || day === likelyDay(fixture, event, now)
    ? null
    : t('This date is outside the event’s dates.');
}
