/** A place that a player names for a match. It is stored as a court that nobody can find or open. */
import { REMOVED_NAME } from '@core/api/texts';
import { t } from '@core/language';
import { and, eq } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { MINUTES_IN_DAY, spendAllowance, type Allowance } from '../accounts/throttle';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { removeQuotes } from '../notices/quotes';
import { courts, IS_UNLISTED } from './tables';
import { UNMANAGED } from './unmanaged';

const NEW_PLACES: Allowance = {
  name: 'unlisted-places',
  uses: 20,
  minutes: MINUTES_IN_DAY,
  reason: () => t('That’s all the courts we take in a day. Try again tomorrow.'),
};

/** The same name from the same player is the same place. */
export async function namePlace(ctx: Context, viewer: Viewer, name: string): Promise<string> {
  const [known] = await ctx.db
    .select({ id: courts.id })
    .from(courts)
    .where(and(eq(courts.addedById, viewer.id), IS_UNLISTED, eq(courts.name, name)));
  if (known) return known.id;
  await spendAllowance(ctx, NEW_PLACES, viewer.id);
  const [{ id }] = await ctx.db
    .insert(courts)
    .values({
      ...UNMANAGED,
      ...pick(viewer.city, ['lat', 'lng']),
      cityId: viewer.city.id,
      townId: viewer.town.id,
      status: 'unlisted',
      name,
      address: '',
      searchWords: '',
      sports: [],
      surfaces: [],
      isCovered: false,
      isLit: false,
      addedById: viewer.id,
      createdAt: ctx.now,
    })
    .returning({ id: courts.id });
  return id;
}

/** One may be somebody's home. */
export async function unnamePlaces(ctx: Context, userId: string): Promise<void> {
  const places = await ctx.db
    .update(courts)
    .set({ name: REMOVED_NAME })
    .where(and(eq(courts.addedById, userId), IS_UNLISTED))
    .returning({ id: courts.id });
  for (const { id } of places) await removeQuotes(ctx, 'court', id);
}
