import type { z } from 'zod';
import { tError } from '../language';
import { endpoint } from './endpoint';
import { idParams, requiredLine } from './fields';
import { adultChange } from './tournaments';
import { categorySettings, checkCategory, LONGEST_CATEGORY_NAME } from './tournamentShapes';

export const MOST_CATEGORIES = 16;

const categoryName = requiredLine(LONGEST_CATEGORY_NAME, tError('Give the category a name.'));

export const categoryForm = categorySettings
  .extend({
    categoryName,
    /** For the category that the event has already. Needed, and used, only while that has no name. */
    firstCategoryName: categoryName.optional(),
  })
  .superRefine(checkCategory);
export type CategoryForm = z.output<typeof categoryForm>;

export const categoriesApi = {
  add: endpoint({
    method: 'POST',
    path: '/api/tournaments/:id/categories',
    summary: 'Add a category to my event. Its id works in every route of an event.',
    topics: ['tournaments'],
    ...adultChange,
    body: categoryForm,
    reply: idParams,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/api/tournaments/:id/category',
    summary: 'Remove this category from my event, until its first result',
    topics: ['tournaments', 'invites'],
    ...adultChange,
  }),
};
