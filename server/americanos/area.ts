import { americanosApi } from '@core/api/americanos';
import type { Area } from '../area';
import { finished } from '../http/finished';
import { route } from '../http/route';
import { loadVisible } from './access';
import { deleteAmericano, saveChange, setAmericanoLink } from './change';
import { pageOfAmericanos, presentAmericano, showGame, toSummary } from './present';
import { renderAmericanoPage } from './renderAmericanoPage';
import { createAmericano } from './start';

export const americanosArea: Area = {
  routes: [
    route(americanosApi.start, async (ctx, { viewer, body }) =>
      presentAmericano(ctx, viewer, await createAmericano(ctx, viewer, body)),
    ),
    route(americanosApi.get, async (ctx, { viewer, params }) =>
      presentAmericano(ctx, viewer, await loadVisible(ctx, viewer, params.id)),
    ),
    route(americanosApi.change, async (ctx, { viewer, params, body }) =>
      presentAmericano(ctx, viewer, await saveChange(ctx, viewer, params.id, body.change)),
    ),
    route(americanosApi.setLink, (ctx, { viewer, params, body }) =>
      finished(setAmericanoLink(ctx, viewer, params.id, body.isOn)),
    ),
    route(americanosApi.remove, (ctx, { viewer, params }) =>
      finished(deleteAmericano(ctx, viewer, params.id)),
    ),
    route(americanosApi.mine, async (ctx, { viewer, query }) => {
      const { items, next } = await pageOfAmericanos(ctx, viewer, query);
      return { next, items: items.map((stored) => toSummary(viewer, stored)) };
    }),
    route(americanosApi.ofGame, (ctx, { viewer, params }) => showGame(ctx, viewer, params.id)),
    route(americanosApi.publicPage, (ctx, { viewer, params, query, reply }) => {
      // Only those who were given the link should find the page.
      reply.header('x-robots-tag', 'noindex');
      return renderAmericanoPage(ctx, viewer, params.slug, query.refresh);
    }),
  ],
};
