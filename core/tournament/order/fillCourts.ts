import { FreeCourts } from './FreeCourts';
import type { Links } from './linkFixtures';
import type { FixtureToPlace, Slot, Venue } from './types';

export interface Problem {
  fixtures: FixtureToPlace[];
  links: Links[];
  venue: Venue;
}

/** Gives each fixture in turn the first slot that it fits, after placing any that feed it. */
export type Fill = (order: number[], sparesOnTime?: boolean) => Slot[];

/** With `sparesOnTime`, all that can keep their announced slot get it before any other is placed. */
export function courtFiller({ fixtures, links, venue }: Problem): Fill {
  const turnaround = venue.matchMinutes + venue.restMinutes;
  const pins = fixtures.map(({ pinned }) => pinned);
  const announced = fixtures.map((fixture) => fixture.announced);
  const unpinnedCourts = FreeCourts.of(venue);
  for (const pin of pins) if (pin) unpinnedCourts.take(pin);
  const pinnedStarts = pins.map((pin) => pin?.start ?? Infinity);

  return (order, sparesOnTime = false) => {
    const courts = unpinnedCourts.copy();
    const slots = pins.slice();
    const starts = pinnedStarts.slice();

    function firstSlot(at: number): Slot {
      let time = announced[at]?.start ?? 0;
      for (const feeder of links[at].feeders) time = Math.max(time, starts[feeder] + turnaround);
      for (;;) {
        const slot = courts.first(time, announced[at]?.court);
        time = slot.start;
        for (const other of links[at].clashes) {
          const rested = starts[other] + turnaround;
          if (time < rested && starts[other] < time + turnaround) time = rested;
        }
        if (time === slot.start) return slot;
      }
    }

    function book(at: number, slot: Slot): void {
      slots[at] = slot;
      starts[at] = slot.start;
      courts.take(slot);
    }

    function place(at: number): void {
      if (slots[at]) return;
      for (const feeder of links[at].feeders) place(feeder);
      book(at, firstSlot(at));
    }

    for (const at of sparesOnTime ? order : []) {
      const [own, slot] = [announced[at], firstSlot(at)];
      if (!slots[at] && own?.start === slot.start && own.court === slot.court) book(at, slot);
    }
    for (const at of order) place(at);
    return slots as Slot[];
  };
}
