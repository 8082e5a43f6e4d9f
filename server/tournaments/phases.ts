/** What an event must have reached, or not yet, for a change to make sense. */
import { Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { dayIn } from '@core/time';
import { datesPassedMessage, takesEntries, type ScheduledDraw } from '@core/tournament';
import type { Context } from '../context';
import { drawOf, type StoredEvent } from './stored';

export function requireDraw(event: StoredEvent): ScheduledDraw {
  const draw = drawOf(event);
  if (!draw) throw new Refusal('conflict', t('The draw hasn’t been made.'));
  return draw;
}

export function requireLiveDraw(event: StoredEvent): ScheduledDraw {
  if (event.isCutShort) throw new Refusal('conflict', t('This event was ended early.'));
  return requireDraw(event);
}

export function requireUndrawn(event: StoredEvent): void {
  if (event.plan) throw new Refusal('conflict', t('The draw is made, so entries can’t change.'));
}

export function requireTakingEntries(event: StoredEvent): void {
  if (!takesEntries(event)) requireUndrawn(event);
}

export function requireNoResult({ fixtures }: StoredEvent, reason: string): void {
  if (fixtures.some(({ result }) => result)) throw new Refusal('conflict', reason);
}

/** An open event is listed until its last day, so a past one would show to nobody. */
export function requireNotPast({ now }: Context, { endDay, timeZone }: StoredEvent): void {
  if (endDay < dayIn(timeZone, now)) throw new Refusal('invalid', datesPassedMessage(), 'endDay');
}
