import { notFound } from '@core/api/errors';
import { tournamentsApi } from '@core/api/tournaments';
import { updatesApi } from '@core/api/tournamentUpdates';
import type { Area } from '../area';
import { finished } from '../http/finished';
import { route } from '../http/route';
import { fileReport } from '../reports/fileReport';
import { isGuardian, isPaused, loadVisible } from './access';
import { createTournament, updateTournament } from './builder';
import { categoryRoutes } from './categories/routes';
import { remindOfDeadlines } from './draws/remindOfDeadlines';
import { drawRoutes } from './draws/routes';
import { entryRoutes } from './entries/routes';
import { quoteLeagueFee } from './leagueFee';
import { cutShort, deleteTournament, publishTournament, setPublicLink } from './lifecycle';
import { listMyTournaments, listTournaments } from './lists';
import { orderRoutes } from './order/routes';
import { renderEventPage } from './page/renderEventPage';
import { showTournament } from './present';
import { withReadableText } from './readText';
import { readLinkedEvent } from './recent';
import { resultsSheet } from './resultsSheet';
import { showUpdate } from './updates';

export const tournamentsArea: Area = {
  sweeps: [remindOfDeadlines],
  routes: [
    ...categoryRoutes,
    ...entryRoutes,
    ...drawRoutes,
    ...orderRoutes,
    route(tournamentsApi.list, (ctx, { viewer, query }) => listTournaments(ctx, viewer, query)),
    route(tournamentsApi.mine, async (ctx, { viewer, query }) => ({
      ...(await listMyTournaments(ctx, viewer, query)),
      isGuardian: await isGuardian(ctx, viewer),
    })),
    route(tournamentsApi.get, async (ctx, { viewer, params }) =>
      showTournament(ctx, viewer, await loadVisible(ctx, viewer, params.id)),
    ),
    route(
      updatesApi.get,
      async (ctx, { viewer, params, query }) =>
        showUpdate(ctx, viewer, await loadVisible(ctx, viewer, params.id), query.since),
      { isTextLimited: true },
    ),
    route(tournamentsApi.leagueFee, async (ctx, { viewer }) => ({
      quote: await quoteLeagueFee(ctx, viewer),
    })),
    route(tournamentsApi.create, (ctx, { viewer, body }) => createTournament(ctx, viewer, body)),
    route(tournamentsApi.update, (ctx, { viewer, params, body }) =>
      finished(updateTournament(ctx, viewer, params.id, body)),
    ),
    route(tournamentsApi.remove, (ctx, { viewer, params }) =>
      finished(deleteTournament(ctx, viewer, params.id)),
    ),
    route(tournamentsApi.publish, (ctx, { viewer, params }) =>
      finished(publishTournament(ctx, viewer, params.id)),
    ),
    route(tournamentsApi.cutShort, (ctx, { viewer, params, body }) =>
      finished(cutShort(ctx, viewer, params.id, body.isCutShort)),
    ),
    route(tournamentsApi.setLink, (ctx, { viewer, params, body }) =>
      finished(setPublicLink(ctx, viewer, params.id, body.isOn)),
    ),
    route(tournamentsApi.report, async (ctx, { viewer, params, body }) => {
      const { eventId, organiserId } = await loadVisible(ctx, viewer, params.id);
      const reported = { subjectId: eventId, accusedId: organiserId };
      return finished(fileReport(ctx, viewer, { subject: 'tournament', ...reported }, body));
    }),
    route(tournamentsApi.resultsSheet, async (ctx, { viewer, params, reply }) => {
      const event = await loadVisible(ctx, viewer, params.id);
      return resultsSheet(reply, await withReadableText(ctx, viewer, event));
    }),
    route(tournamentsApi.publicPage, async (ctx, { viewer, params, query, reply }) => {
      // Only those who were given the link should find the page.
      reply.header('x-robots-tag', 'noindex');
      const event = await readLinkedEvent(ctx, params.slug);
      const isAcrossLine = viewer?.pool === 'youth' && event.pool === 'adult';
      if (isPaused(event) || isAcrossLine) throw notFound('event');
      return renderEventPage(ctx, viewer, event, query);
    }),
  ],
};
