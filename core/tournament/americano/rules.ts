/** What the players choose about an Americano, and its limits. */

export const ROTATING_FORMATS = ['americano', 'mexicano'] as const;

/** A match ends when this many points have been played. */
export const POINT_TOTALS = [16, 24, 32] as const;
export type PointTotal = (typeof POINT_TOTALS)[number];
export const USUAL_POINT_TOTAL: PointTotal = 24;

export const PLAYERS_ON_COURT = 4;
/** With those who have left. */
export const MOST_PLAYERS = 32;
export const MOST_COURTS = MOST_PLAYERS / PLAYERS_ON_COURT;
export const MOST_ROUNDS = 40;
/** Untouched for this long, it counts as finished. */
export const IDLE_HOURS = 12;
/** Untouched for this long, it is only a record. */
export const DAYS_TO_CHANGE = 7;

export const courtsFor = (playerCount: number): number =>
  Math.max(1, Math.floor(playerCount / PLAYERS_ON_COURT));

/** Lengths that fit an evening, the best first. */
const EVENING_ROUNDS = [7, 6, 5, 8, 9];

/** An evening's rounds, after which all have sat out equally often if that can be. */
export function usualRoundCount(playerCount: number, courts: number): number {
  if (playerCount <= PLAYERS_ON_COURT) return PLAYERS_ON_COURT - 1;
  const sittingOut = playerCount - courts * PLAYERS_ON_COURT;
  const isEven = (rounds: number): boolean => (rounds * sittingOut) % playerCount === 0;
  return EVENING_ROUNDS.find(isEven) ?? EVENING_ROUNDS[0];
}
