import type { Sport } from '@core/profile';
import type { Context } from '../context';
import { staleLevels } from './tables';

/** Has these measured levels, and those around them, worked out again within a minute. */
export async function markLevelsStale(
  { db }: Context,
  levels: { userId: string; sport: Sport }[],
): Promise<void> {
  if (levels.length > 0) await db.insert(staleLevels).values(levels);
}
