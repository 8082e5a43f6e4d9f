import { serviceApi } from '@core/api/service';
import { sql } from 'drizzle-orm';
import type { Area } from '../area';
import { route } from './route';

export const serviceArea: Area = {
  routes: [
    route(serviceApi.health, async ({ db }) => {
      await db.execute(sql`select 1`);
      return { healthy: true as const };
    }),
    route(serviceApi.about, async ({ settings, parts }) => ({
      publicUrl: settings.PUBLIC_URL,
      sendsSms: parts.sms !== undefined,
      operator: {
        name: settings.OPERATOR_NAME,
        address: settings.OPERATOR_ADDRESS,
        email: settings.OPERATOR_EMAIL,
      },
      mapTiles: settings.MAP_TILES_URL
        ? { url: settings.MAP_TILES_URL, credit: settings.MAP_TILES_CREDIT }
        : null,
    })),
    route(serviceApi.openApi, async (_, { request }) => JSON.stringify(request.server.swagger())),
  ],
};
