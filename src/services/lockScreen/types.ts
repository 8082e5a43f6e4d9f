/** Each has a card of its own, so they can show at once. */
export const CARD_KINDS = ['court-mirror', 'scoreboard'] as const;

/** What stays the same from a card's first showing to its last. */
export interface CardSettings {
  kind: (typeof CARD_KINDS)[number];
  /** In the system's notification settings. */
  name: string;
  /** A killed app can't take its card down, so each says how long it stays true without news. */
  freshMs: Record<'live' | 'paused', number>;
  /** Its status after that. */
  staleStatus: string;
  /** Said once if the system won't show it. */
  refusal: string;
}

/** What the lock screen and the watch show of something that is going on. */
export interface LockScreenCard {
  /** Rises with every change. A card never replaces one with a higher number. */
  sequence: number;
  /** An ended card stays as a summary, and a removed one is taken down. */
  phase: 'live' | 'paused' | 'ended' | 'removed';
  status: string;
  headline: string;
  /** One line, such as "21 forehands · 14 backhands · 12 min". */
  detail: string;
  /** A few characters, for where nothing else fits. */
  figure: string;
}

/** One card's place on the system's screens. */
export type LockScreenSurface = (card: LockScreenCard) => Promise<void>;
