/** One doubles match: the ids of the two players on each side. */
export interface Pairing {
  a: string[];
  b: string[];
}

/** A round that stays as it is. Anyone whom it doesn't name wasn't there. */
export interface PlayedRound {
  matches: Pairing[];
  sittingOut: string[];
}
