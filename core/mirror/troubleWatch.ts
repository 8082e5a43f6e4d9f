/** Judges from the latest frames whether strokes are being missed. */
import type { Trouble } from './trouble';

const RATE_WINDOW_MS = 3000;
const UNSEEN_MS = 3000;
const NO_PICTURE_MS = 6000;
/** Frames a second. Each state ends at a higher rate than it starts at, so that it doesn't flicker. */
const SLOW = { below: 10, until: 12 };
const NO_TRAIL = { below: 16, until: 22 };
/** A long trouble is reported in parts, so that a crash loses little of it. */
const REPORT_EVERY_MS = 10_000;

export interface TroubleWatch {
  /** The camera was turned on, so its first frame is due. */
  start: (now: number) => void;
  note: (t: number, isPlayerSeen: boolean) => void;
  /** False once the ball's trail would cost frames that the count needs. */
  hasTimeToSpare: () => boolean;
  /** Asked by the clock and not by frame, since a stalled camera gives none. */
  troubleAt: (now: number) => Trouble | null;
  /** The camera has stopped: nothing is judged until it starts again. */
  stop: () => void;
}

interface Watching {
  since: number;
  frames: number[];
  seenAt: number;
  isUnseen: boolean;
}

export function troubleWatch(onTrouble: (trouble: Trouble, ms: number) => void): TroubleWatch {
  let watching: Watching | undefined;
  let waitingSince: number | undefined;
  let spell: { trouble: Trouble; from: number; to: number } | undefined;
  let isShortOfTime = false;

  function start(now: number): void {
    waitingSince = now;
  }

  function isUnder({ below, until }: typeof SLOW, was: boolean, now: number): boolean {
    if (!watching || now - watching.since < RATE_WINDOW_MS) return was;
    watching.frames = watching.frames.filter((t) => Math.abs(now - t) < RATE_WINDOW_MS);
    return (1000 * watching.frames.length) / RATE_WINDOW_MS < (was ? until : below);
  }

  function note(t: number, isPlayerSeen: boolean): void {
    watching ??= { since: t, frames: [], seenAt: t, isUnseen: false };
    watching.frames.push(t);
    waitingSince = t;
    if (isPlayerSeen) watching.seenAt = t;
    watching.isUnseen = t - watching.seenAt >= UNSEEN_MS;
    isShortOfTime = isUnder(NO_TRAIL, isShortOfTime, t);
  }

  function report(): void {
    if (!spell) return;
    const { trouble, from, to } = spell;
    spell = undefined;
    if (to > from) onTrouble(trouble, to - from);
  }

  function judge(now: number): Trouble | null {
    if (waitingSince === undefined) return null;
    if (now - waitingSince >= NO_PICTURE_MS) return 'noPicture';
    if (watching?.isUnseen) return 'unseen';
    return isUnder(SLOW, spell?.trouble === 'slow', now) ? 'slow' : null;
  }

  function troubleAt(now: number): Trouble | null {
    const trouble = judge(now);
    if (spell) spell.to = now;
    if (spell && (spell.trouble !== trouble || now - spell.from >= REPORT_EVERY_MS)) report();
    if (trouble) spell ??= { trouble, from: now, to: now };
    return trouble;
  }

  function stop(): void {
    report();
    watching = waitingSince = undefined;
  }

  return { start, note, hasTimeToSpare: () => !isShortOfTime, troubleAt, stop };
}
