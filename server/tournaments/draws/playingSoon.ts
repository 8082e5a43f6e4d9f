import { isImminent } from '@core/schedule';
import { isUnplayed } from '@core/tournament';
import type { StoredEntry, StoredEvent } from '../stored';
import { lineUpOf } from './lineUpOf';

/** The entrants who are booked to play within 24 hours, and so must hear of a change at once. */
export function playingSoon(event: StoredEvent, now: Date): StoredEntry[] {
  return event.fixtures.flatMap(({ no, startsAt }) => {
    const lineUp = startsAt && isImminent({ startsAt }, now) && lineUpOf(event, no);
    return lineUp && isUnplayed(lineUp) ? Object.values(lineUp.sides) : [];
  });
}
