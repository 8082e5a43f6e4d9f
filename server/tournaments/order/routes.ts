import { orderOfPlayApi } from '@core/api/orderOfPlay';
import { route } from '../../http/route';
import { changeOrder } from './change';
import { planOrder } from './plan';
import { showOrder } from './show';

export const orderRoutes = [
  route(orderOfPlayApi.get, (ctx, { viewer, params }) => showOrder(ctx, viewer, params.id)),
  route(orderOfPlayApi.plan, async (ctx, { viewer, params, body }) => ({
    shortfall: await planOrder(ctx, viewer, params.id, body),
  })),
  route(orderOfPlayApi.change, (ctx, { viewer, params, body }) =>
    changeOrder(ctx, viewer, params.id, body),
  ),
];
