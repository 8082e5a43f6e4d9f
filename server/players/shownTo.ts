/** The parts of a profile that only some may see. Whatever reads them for another player goes through here. */
import type { Gender, Slot } from '@core/profile';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { connectedTo, type ViewerRef } from '../visibility/reach';
import { profiles } from './tables';

function isSelfOrConnection(viewer: ViewerRef, userId: SQLWrapper): SQL {
  return sql`(${userId} = ${viewer.id} or ${connectedTo(viewer, userId)})`;
}

/** A condition on `profiles` or `listings`. */
export function showsHoursTo(
  viewer: ViewerRef,
  row: Record<'userId' | 'onlyConnectionsSeeHours', SQLWrapper>,
): SQL<boolean> {
  return sql`(not ${row.onlyConnectionsSeeHours} or ${isSelfOrConnection(viewer, row.userId)})`;
}

interface ShownColumns {
  gender: SQL<Gender | null>;
  availability: SQL<Slot[]>;
  hidesHours: SQL<boolean>;
}

/** Select these from a join on `profiles`. What the viewer may not see reads as if it were not set. */
export function shownTo(viewer: ViewerRef): ShownColumns {
  const showsHours = showsHoursTo(viewer, profiles);
  const showsGender = sql`${viewer.pool} = 'adult' or ${isSelfOrConnection(viewer, profiles.userId)}`;
  return {
    gender: sql`case when ${showsGender} then ${profiles.gender} end`,
    availability: sql`case when ${showsHours} then ${profiles.availability} else '[]' end`,
    hidesHours: sql`not ${showsHours}`,
  };
}
