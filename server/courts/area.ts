import { courtClaimsApi } from '@core/api/courtClaims';
import { courtsApi } from '@core/api/courts';
import { courtDetail } from '@core/api/courtShapes';
import type { Area } from '../area';
import { finished } from '../http/finished';
import { route } from '../http/route';
import { receivePhoto } from '../photos/receive';
import { servePhoto } from '../photos/storage';
import { limitText, pageReader } from '../visibility/text/limitText';
import { claimCourt } from './claims';
import { renderCourtPage } from './courtPage';
import { loadCourt } from './detail';
import { courtForecast } from './forecast/courtForecast';
import { forecastCredit } from './forecast/credit';
import { deleteUnsavedPhotos, requireCourtPhoto, uploadCourtPhoto } from './gallery';
import { addPublicCourt, correctPublicCourt, createCourt, updateCourt } from './manage';
import { findLandmarks, findLookalikes } from './nearby';
import { findPins } from './pins';
import { reportCourt } from './reports';
import { reviewRoutes } from './reviews/routes';
import { courtsEditedBy, searchCourts } from './search';
import { namePlace } from './unlistedPlaces';

export const courtsArea: Area = {
  routes: [
    route(courtsApi.list, (ctx, { viewer, query }) => searchCourts(ctx, viewer, query)),
    route(courtsApi.pins, async (ctx, { viewer, query }) => ({
      items: await findPins(ctx, viewer, query),
    })),
    route(courtsApi.landmarks, async (ctx, { query }) => ({
      items: await findLandmarks(ctx, query.cityId),
    })),
    route(courtsApi.mine, async (ctx, { viewer }) => ({
      items: await courtsEditedBy(ctx, viewer.id),
    })),
    route(courtsApi.lookalikes, async (ctx, { viewer, query: { name, ...pin } }) => ({
      items: await findLookalikes(ctx, viewer, { name, pin }),
    })),
    route(courtsApi.get, (ctx, { viewer, params }) => loadCourt(ctx, viewer, params.id)),
    route(courtsApi.forecast, async (ctx, { viewer, params }) => ({
      days: await courtForecast(ctx, viewer, params.id),
      credit: forecastCredit(ctx.settings),
    })),
    route(courtsApi.create, async (ctx, { viewer, body }) => ({
      id: await createCourt(ctx, viewer, body),
    })),
    route(courtsApi.update, (ctx, { viewer, params, body }) =>
      finished(updateCourt(ctx, viewer, params.id, body)),
    ),
    route(courtsApi.addPublic, async (ctx, { viewer, body }) => ({
      id: await addPublicCourt(ctx, viewer, body),
    })),
    route(courtsApi.correctPublic, (ctx, { viewer, params, body }) =>
      finished(correctPublicCourt(ctx, viewer, params.id, body)),
    ),
    route(courtsApi.namePlace, async (ctx, { viewer, body }) => ({
      id: await namePlace(ctx, viewer, body.name),
    })),
    route(courtClaimsApi.send, (ctx, { viewer, params, body }) =>
      finished(claimCourt(ctx, viewer, params.id, body.details)),
    ),
    route(courtsApi.report, (ctx, { viewer, params, body }) =>
      finished(reportCourt(ctx, viewer, params.id, body)),
    ),
    route(
      courtsApi.uploadPhoto,
      async (ctx, { viewer, prepared }) => ({ id: await uploadCourtPhoto(ctx, viewer, prepared) }),
      { prepare: receivePhoto },
    ),
    route(courtsApi.photo, async (ctx, { viewer, params, query, reply }) => {
      await requireCourtPhoto(ctx, viewer, params.id);
      return servePhoto(ctx, reply, params.id, query.size);
    }),
    route(courtsApi.publicPage, async (ctx, { viewer, params }) => {
      const court = await loadCourt(ctx, null, params.id);
      const reader = pageReader(viewer, 'youth', court.city.country);
      return renderCourtPage(
        await limitText(ctx, reader, courtDetail, court),
        ctx.settings.PUBLIC_URL,
      );
    }),
    ...reviewRoutes,
  ],
  sweeps: [deleteUnsavedPhotos],
};
