import { linkFixtures } from './linkFixtures';
import type { FixtureToPlace, Slot, Venue } from './types';

/** The ids of fixtures that share a court, leave someone without rest, or come before a feeder. */
export function findBreaches(
  fixtures: FixtureToPlace[],
  { matchMinutes, restMinutes }: Venue,
  slots: (Slot | undefined)[],
): string[] {
  const turnaround = matchMinutes + restMinutes;
  const links = linkFixtures(fixtures);
  return fixtures.flatMap(({ id, hasStarted }, at) => {
    const slot = slots[at];
    if (!slot || hasStarted) return [];
    const since = (other: number): number => slot.start - (slots[other]?.start ?? -Infinity);
    const sharesCourt = (other: Slot | undefined, index: number): boolean =>
      other?.court === slot.court && index !== at && Math.abs(since(index)) < matchMinutes;
    const isBreach =
      (slot.court >= 0 && slots.some(sharesCourt)) ||
      links[at].clashes.some((other) => Math.abs(since(other)) < turnaround) ||
      links[at].feeders.some((other) => since(other) < turnaround);
    return isBreach ? id : [];
  });
}
