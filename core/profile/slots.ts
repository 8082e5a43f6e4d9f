/** Hours of a weekday in the city's time. Weekday 0 is Sunday; `endHour` is not included. */
export interface Slot {
  weekday: number;
  startHour: number;
  endHour: number;
}

export const HOURS_IN_WEEK = 7 * 24;

/** One character per hour of the week, "1" where free: the form PostgreSQL reads as bits. */
export function weekMask(slots: readonly Slot[]): string {
  const hours = Array<string>(HOURS_IN_WEEK).fill('0');
  for (const { weekday, startHour, endHour } of slots) {
    hours.fill('1', weekday * 24 + startHour, weekday * 24 + endHour);
  }
  return hours.join('');
}

/** Sorts slots and joins those of one weekday that touch or overlap. */
export function mergeSlots(slots: readonly Slot[]): Slot[] {
  const merged: Slot[] = [];
  const sorted = [...slots].sort((a, b) => a.weekday - b.weekday || a.startHour - b.startHour);
  for (const slot of sorted) {
    const last = merged.at(-1);
    if (last?.weekday === slot.weekday && slot.startHour <= last.endHour) {
      last.endHour = Math.max(last.endHour, slot.endHour);
    } else {
      merged.push({ ...slot });
    }
  }
  return merged;
}

/** The hours that two slots have in common, if any. */
export function slotOverlap(a: Slot, b: Slot): Slot | null {
  const startHour = Math.max(a.startHour, b.startHour);
  const endHour = Math.min(a.endHour, b.endHour);
  return a.weekday === b.weekday && startHour < endHour
    ? { weekday: a.weekday, startHour, endHour }
    : null;
}
