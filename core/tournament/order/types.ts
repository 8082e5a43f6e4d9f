/** All times here are minutes from the first, and courts count from 0. */
export interface Slot {
  court: number;
  start: number;
}

export interface Period {
  from: number;
  to: number;
}

export interface FixtureToPlace {
  id: string;
  category: string;
  /** Everyone who may yet play it. */
  players: string[];
  /** The fixtures that feed it. */
  after: string[];
  /** It stays here unless a rule forbids that. A court outside the venue holds only its players. */
  pinned?: Slot;
  /** Its pin holds whatever the rules say. */
  hasStarted?: boolean;
  /** What its players were told. It never starts earlier, and stays there if it can. */
  announced?: Slot;
}

export interface Venue {
  courts: number;
  matchMinutes: number;
  restMinutes: number;
  /** Each day's hours, in order. What doesn't fit runs on past the end of the last. */
  days?: Period[];
  closed?: (Period & { court: number })[];
  /** Only a pinned match starts before this. */
  earliest?: number;
}

export interface PlacedFixture extends Slot {
  id: string;
}
