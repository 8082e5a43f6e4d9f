import { t } from '../language';

export const LOWEST_LEVEL = 1;
export const HIGHEST_LEVEL = 7;
export const LEVEL_STEP = 0.5;
export const STARTING_LEVEL = 3;
export const LEVELS: number[] = Array.from(
  { length: (HIGHEST_LEVEL - LOWEST_LEVEL) / LEVEL_STEP + 1 },
  (_, step) => LOWEST_LEVEL + step * LEVEL_STEP,
);

export interface LevelRange {
  minLevel: number;
  maxLevel: number;
}

/** Players write a level with a point, also where other numbers take a comma. */
export function formatLevel(level: number): string {
  return level.toFixed(1);
}

/** "Level 3.5", or "Level 3.0–4.0". */
export function formatLevelRange({ minLevel, maxLevel }: LevelRange): string {
  const level = [...new Set([minLevel, maxLevel])].map(formatLevel).join('–');
  return t('Level {level}', { level });
}
