/** All the categories' matches and their venue, as the planner takes them. */
import { daysAfter, instantAt } from '@core/time';
import { formatOf, isUnplayed } from '@core/tournament';
import {
  courtIndexIn,
  fixturesToPlace,
  minuteOf,
  nextStartAfter,
  periodOf,
  type DrawnFixture,
  type Slot,
  type Venue,
} from '@core/tournament/order';
import { range, sortBy } from 'es-toolkit';
import { peopleByEntry } from '../categories/read';
import { drawOf, type StoredEvent } from '../stored';
import type { Order } from './storedOrder';

export interface BookedFixture extends DrawnFixture {
  event: StoredEvent;
  /** Where it is now. */
  booked: Slot | undefined;
  courtName: string;
  /** Its organiser chose its time. */
  isPinned: boolean;
}

export function venueOf(order: Order, timeZone: string, now: Date): Required<Venue> {
  return {
    courts: order.courts.length,
    matchMinutes: order.matchMinutes,
    restMinutes: order.restMinutes,
    earliest: nextStartAfter(now),
    days: order.days.map((hours) => periodOf(timeZone, hours)),
    closed: order.closed.map(({ day, court }) => ({
      court: order.courts.indexOf(court),
      from: minuteOf(instantAt(timeZone, day)),
      to: minuteOf(instantAt(timeZone, daysAfter(day, 1))),
    })),
  };
}

/** Booked by hand for a time alone. */
export const lacksCourt = ({ pinned, hasStarted, courtName }: BookedFixture): boolean =>
  pinned?.court === -1 && !hasStarted && courtName === '';

/** Pins each such match to a court too: an empty one if there is one, or else one whose match can give way. */
export function withCourtsForPins(fixtures: BookedFixture[], venue: Venue): BookedFixture[] {
  const { courts, matchMinutes, closed = [] } = venue;
  const all = [...fixtures];
  for (const [at, fixture] of fixtures.entries()) {
    if (!fixture.pinned || !lacksCourt(fixture)) continue;
    const { start } = fixture.pinned;
    const holds = (court: number, slot?: Slot): boolean =>
      slot?.court === court && Math.abs(slot.start - start) < matchMinutes;
    const [pinned] = sortBy(
      range(courts).map((court) => ({ court, start })),
      [
        ({ court }) =>
          closed.some((own) => own.court === court && own.from <= start && start < own.to),
        ({ court }) => all.some((other) => holds(court, other.pinned)),
        ({ court }) => all.some((other) => holds(court, other.booked)),
      ],
    );
    all[at] = { ...fixture, pinned };
  }
  return all;
}

/** A match has started once its time has come, unless one that feeds it hasn't. */
export function bookedFixtures(
  categories: StoredEvent[],
  order: Order,
  now: Date,
  replansOverdue: boolean = false,
): BookedFixture[] {
  const people = peopleByEntry(categories);
  return categories.flatMap((event) => {
    const draw = drawOf(event);
    if (!draw || event.isCutShort) return [];
    // What is booked in a league that was left out still holds its court and its players.
    const isLeftOut = formatOf(event).isLeague && !order.leagueIds?.includes(event.id);
    const rows = new Map(event.fixtures.map((row) => [row.no, row]));
    const started = new Set<string>();
    return fixturesToPlace(draw, event.id, (id) => people.get(id) ?? []).flatMap((fixture) => {
      const row = rows.get(fixture.no);
      const booked = row?.startsAt
        ? { court: courtIndexIn(order.courts, row.court), start: minuteOf(row.startsAt) }
        : undefined;
      const isDue = booked !== undefined && booked.start <= minuteOf(now);
      const isPlayed = !isUnplayed(fixture.outcome);
      if (isPlayed ? !isDue : isLeftOut && !booked) return [];
      const isOnCourt = isDue && !replansOverdue && fixture.after.every((id) => started.has(id));
      const hasStarted = isPlayed || isLeftOut || isOnCourt;
      if (hasStarted) started.add(fixture.id);
      const isPinned = Boolean(booked && row?.isPinned && !isDue);
      const pinned = hasStarted || isPinned ? booked : undefined;
      return {
        ...fixture,
        event,
        booked,
        courtName: row?.court ?? '',
        isPinned,
        pinned,
        hasStarted,
      };
    });
  });
}
