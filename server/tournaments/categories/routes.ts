import { categoriesApi } from '@core/api/tournamentCategories';
import { finished } from '../../http/finished';
import { route } from '../../http/route';
import { addCategory, deleteCategory } from './organise';

export const categoryRoutes = [
  route(categoriesApi.add, (ctx, { viewer, params, body }) =>
    addCategory(ctx, viewer, params.id, body),
  ),
  route(categoriesApi.remove, (ctx, { viewer, params }) =>
    finished(deleteCategory(ctx, viewer, params.id)),
  ),
];
