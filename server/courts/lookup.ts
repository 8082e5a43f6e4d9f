/** What other areas need to know of a court. */
import { notFound, Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { and, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { courts, IS_PUBLISHED, IS_UNLISTED } from './tables';

/** A `CourtRef`, from a join on `courts`. */
export const courtRefColumns = { id: courts.id, name: courts.name };

/** A condition on `courts`: the user manages it, or added it and nobody manages it yet. */
export function isEditorOf(userId: string | Placeholder): SQL {
  return sql`(${courts.managerId} = ${userId}
    or (${courts.addedById} = ${userId} and ${courts.managerId} is null and not ${IS_UNLISTED}))`;
}

/** A condition on `courts`: one that isn't published shows to its editor and to operators. */
export function courtVisibleTo(
  viewer: { id: string | Placeholder; isOperator: boolean | Placeholder } | null,
): SQL {
  if (!viewer) return IS_PUBLISHED;
  return sql`(${IS_PUBLISHED} or ${isEditorOf(viewer.id)} 
    or (${viewer.isOperator} and not ${IS_UNLISTED}))`;
}

/** The address of a court's screen. */
export const courtLink = (courtId: string): string => `/courts/${courtId}`;

export type LockedCourt = typeof courts.$inferSelect;

/** Reads a court that the viewer can see, and holds off its other writers until the commit. */
export async function lockCourt(
  { db }: Context,
  viewer: Viewer,
  courtId: string,
): Promise<LockedCourt> {
  const [court] = await db
    .select()
    .from(courts)
    .where(and(eq(courts.id, courtId), courtVisibleTo(viewer)))
    .for('no key update');
  if (!court) throw notFound('court');
  return court;
}

/** Passes for no court, a published one, and the one that the edited thing already has. */
export async function requirePickableCourt(
  { db }: Context,
  courtId: string | null | undefined,
  currentId?: string | null,
): Promise<void> {
  if (!courtId || courtId === currentId) return;
  if ((await db.$count(courts, and(eq(courts.id, courtId), IS_PUBLISHED))) === 0) {
    throw new Refusal('invalid', t('That court is no longer listed. Choose another.'), 'courtId');
  }
}
