/** What the lock screen and the watch show of a live session. */
export interface LockScreenCard {
  /** Rises with every change, such as the time of it. A card never replaces one with a higher number. */
  sequence: number;
  phase: 'live' | 'paused' | 'ended';
  strokeCount: number;
  /** One line, such as "21 forehands · 14 backhands · 12 min". */
  detail: string;
}

/** A card with its wording, ready for the system to draw. */
export interface WordedCard extends LockScreenCard {
  status: string;
  headline: string;
}

/** One session's place on the system's screens. */
export type LockScreenSurface = (card: WordedCard) => Promise<void>;
