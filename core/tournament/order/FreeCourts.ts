import { range } from 'es-toolkit/math';
import type { Period, Slot, Venue } from './types';

/** Each court's gaps that are long enough for a match, in order. The last has no end. */
export class FreeCourts {
  private constructor(
    private readonly gaps: Period[][],
    private readonly matchMinutes: number,
  ) {}

  static of({ courts, matchMinutes, days = [], closed = [], earliest = 0 }: Venue): FreeCourts {
    const hours = [...days.slice(0, -1), { from: days.at(-1)?.from ?? 0, to: Infinity }]
      .map(({ from, to }) => ({ from: Math.max(from, earliest), to }))
      .filter(({ from, to }) => to - from >= matchMinutes);
    const free = new FreeCourts(
      range(courts).map(() => [...hours]),
      matchMinutes,
    );
    for (const { court, from, to } of closed) free.remove(court, from, to);
    return free;
  }

  copy(): FreeCourts {
    return new FreeCourts(
      this.gaps.map((own) => own.slice()),
      this.matchMinutes,
    );
  }

  take({ court, start }: Slot): void {
    this.remove(court, start, start + this.matchMinutes);
  }

  /** The first slot from this time on: on the preferred court, or else the one that stood idle least. */
  first(time: number, preferred: number = -1): Slot {
    const slot = { court: -1, start: Infinity };
    let leastIdle = Infinity;
    for (let court = 0; court < this.gaps.length; court++) {
      for (const { from, to } of this.gaps[court]) {
        if (to < time + this.matchMinutes) continue;
        const start = Math.max(from, time);
        const idle = court === preferred ? -1 : start - from;
        if (start < slot.start || (start === slot.start && idle < leastIdle)) {
          slot.court = court;
          slot.start = start;
          leastIdle = idle;
        }
        break;
      }
    }
    return slot;
  }

  private remove(court: number, from: number, to: number): void {
    const gaps = this.gaps[court] ?? [];
    for (let at = gaps.length - 1; at >= 0 && gaps[at].to > from; at--) {
      const gap = gaps[at];
      if (gap.from >= to) continue;
      if (gap.to - to >= this.matchMinutes) gaps[at] = { from: to, to: gap.to };
      else gaps.splice(at, 1);
      if (from - gap.from >= this.matchMinutes) gaps.splice(at, 0, { from: gap.from, to: from });
    }
  }
}
