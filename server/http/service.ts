import { serviceApi } from '@core/api/service';
import { sql } from 'drizzle-orm';
import { memoize, withTimeout } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import type { Area } from '../area';
import { Unavailable } from '../queues';
import { appLinkRoutes } from './appLinks';
import { route } from './route';

const HEALTH_TIMEOUT_MS = 5000;

const openApiText = memoize((app: FastifyInstance) => Buffer.from(JSON.stringify(app.swagger())));

export const serviceArea: Area = {
  routes: [
    route(serviceApi.health, async ({ db }) => {
      await withTimeout(() => db.execute(sql`select 1`), HEALTH_TIMEOUT_MS).catch((cause) => {
        throw new Unavailable('The database didn’t answer', { cause });
      });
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
    route(serviceApi.openApi, async (_, { request }) => openApiText(request.server)),
    ...appLinkRoutes,
  ],
};
