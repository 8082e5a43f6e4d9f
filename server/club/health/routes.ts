import { DONE } from '@core/api/fields';
import { healthApi } from '@core/api/club/health';
import { route, type Route } from '../../http/route';
import { healthOnMatchDay, listHealthDays } from './days';
import { connectHealth, disconnectHealth, findHealthLink, saveHealthDays } from './link';

export const healthRoutes: Route[] = [
  route(healthApi.days, async (ctx, { viewer, query }) => {
    const [page, link] = await Promise.all([
      listHealthDays(ctx, viewer, query.cursor),
      findHealthLink(ctx, viewer.id),
    ]);
    return { ...page, link };
  }),
  route(healthApi.ofMatch, async (ctx, { viewer, params }) => ({
    day: await healthOnMatchDay(ctx, viewer, params.id),
  })),
  route(healthApi.connect, (ctx, { viewer, body }) =>
    connectHealth(ctx, viewer.id, body.storeName),
  ),
  route(healthApi.sync, async (ctx, { viewer, body }) => {
    await saveHealthDays(ctx, viewer, body.consentId, body.days);
    ctx.tell([viewer.id], { type: 'changed' });
    return DONE;
  }),
  route(healthApi.disconnect, async (ctx, { viewer }) => {
    await disconnectHealth(ctx, viewer.id);
    ctx.tell([viewer.id], { type: 'changed' });
    return DONE;
  }),
];
