import { citiesApi } from '@core/api/cities';
import type { Area } from '../area';
import { route } from '../http/route';
import { nearestTown, searchCities } from './lookup';

export const citiesArea: Area = {
  routes: [
    route(citiesApi.search, async (ctx, { query }) => ({
      items: await searchCities(ctx, query.name),
    })),
    route(citiesApi.nearest, (ctx, { query }) => nearestTown(ctx, query.lat, query.lng)),
  ],
};
