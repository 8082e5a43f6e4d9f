export const RANK_CLASSES = [1, 2, 3, 4, 5] as const;
export type RankClass = (typeof RANK_CLASSES)[number];

/** The points at which each class begins. */
export const CLASS_FLOORS: Record<RankClass, number> = { 1: 600, 2: 400, 3: 250, 4: 100, 5: 0 };

export function classForPoints(points: number): RankClass {
  return RANK_CLASSES.find((rankClass) => points >= CLASS_FLOORS[rankClass]) ?? 5;
}

/** Null for Class 1. */
export function classAbove(rankClass: RankClass): RankClass | null {
  return RANK_CLASSES.findLast((other) => other < rankClass) ?? null;
}
