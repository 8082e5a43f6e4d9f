import type { Pace, Style } from '@core/profile';
import { sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { townRefOf } from '../cities/columns';
import { listings } from './tables';

/** A `PlayerSummary`, from `listings` joined to `users`. */
export const summaryColumns = {
  id: users.id,
  name: users.name,
  photoId: users.photoId,
  town: townRefOf(sql`listings.town_id`),
  level: listings.level,
  style: sql<Style | null>`nullif(${listings.style}, 'unset')`,
  pace: sql<Pace | null>`nullif(${listings.pace}, 'unset')`,
};
