/** Adding a category to an event, and removing one. */
import { Refusal } from '@core/api/errors';
import { MOST_CATEGORIES, type CategoryForm } from '@core/api/tournamentCategories';
import { t } from '@core/language';
import { sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { MINUTES_IN_DAY, spendAllowance, type Allowance } from '../../accounts/throttle';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { lockOwn } from '../access';
import { saveEvent, SHARED_COLUMNS } from '../announce';
import { feeFor } from '../leagueFee';
import { removeCategory } from '../lifecycle';
import { requireNoResult } from '../phases';
import { tournaments } from '../tables';
import { requireFitsBeside } from './rules';

const NEW_CATEGORIES: Allowance = {
  name: 'categories',
  uses: 100,
  minutes: MINUTES_IN_DAY,
  reason: () => t('You’ve added many categories today. Try again tomorrow.'),
};

export async function addCategory(
  ctx: Context,
  viewer: Viewer,
  id: string,
  { firstCategoryName, ...form }: CategoryForm,
): Promise<{ id: string }> {
  const event = await lockOwn(ctx, viewer, id);
  if (event.categories.length >= MOST_CATEGORIES) {
    const reason = t('An event takes at most {max} categories.', { max: MOST_CATEGORIES });
    throw new Refusal('conflict', reason);
  }
  const categoryName = event.categoryName || firstCategoryName;
  if (!categoryName) {
    throw new Refusal('invalid', t('Give the category a name.'), 'firstCategoryName');
  }
  requireFitsBeside([{ ...event, categoryName }, ...event.categories], form);
  await spendAllowance(ctx, NEW_CATEGORIES, viewer.id);
  await saveEvent(ctx, event, { categoryName });
  const [added] = await ctx.db
    .insert(tournaments)
    .values({
      ...form,
      ...pick(event, [...SHARED_COLUMNS, 'organiserId', 'cityId']),
      firstCategoryId: event.eventId,
      categoryNo: sql`(select max(category_no) + 1 from tournaments where event_id = ${event.eventId})`,
      status: event.status === 'draft' ? 'draft' : 'open',
      leagueFee: await feeFor(ctx, viewer, form),
      createdAt: ctx.now,
    })
    .returning({ id: tournaments.id });
  return added;
}

export async function deleteCategory(ctx: Context, viewer: Viewer, id: string): Promise<void> {
  const category = await lockOwn(ctx, viewer, id);
  if (category.categories.length === 1) {
    throw new Refusal('conflict', t('This is the only category. Delete the event instead.'));
  }
  requireNoResult(category, t('A category with results can’t be removed. End it early instead.'));
  await removeCategory(ctx, category);
}
