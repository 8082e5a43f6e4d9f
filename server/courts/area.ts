import { courtsApi } from '@core/api/courts';
import type { Area } from '../area';
import { route } from '../http/route';
import { courtForecast } from './forecast/courtForecast';
import { searchCourts } from './search';

export const courtsArea: Area = {
  routes: [
    route(courtsApi.list, (ctx, { viewer, query }) => searchCourts(ctx, viewer, query)),
    route(courtsApi.forecast, async (ctx, { viewer, params }) => ({
      days: await courtForecast(ctx, viewer, params.id),
    })),
  ],
};
