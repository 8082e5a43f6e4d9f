import type { Pace, Style } from '@core/profile';
import { sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { listings } from './tables';

/** A `PlayerSummary`, from `listings` joined to `users`. */
export const summaryColumns = {
  id: users.id,
  name: users.name,
  photoId: users.photoId,
  level: listings.level,
  style: sql<Style | null>`nullif(${listings.style}, 'unset')`,
  pace: sql<Pace | null>`nullif(${listings.pace}, 'unset')`,
};
