import { linksApi } from '@core/api/links';
import type { Area } from '../area';
import { finished } from '../http/finished';
import { route } from '../http/route';
import { inviteToClaim, listGuests } from './guests';
import { acceptLink, openLink, previewOf } from './open';
import { chooseWhatShows, loadOwnLink, replaceLink } from './own';
import { linkPage } from './page';

export const linksArea: Area = {
  routes: [
    route(linksApi.own, (ctx, { viewer, params: { kind, id }, query: { position = 0 } }) =>
      loadOwnLink(ctx, viewer, { kind, subjectId: id, position }),
    ),
    route(linksApi.choose, (ctx, { viewer, params, body }) =>
      finished(chooseWhatShows(ctx, viewer, params.code, body)),
    ),
    route(linksApi.replace, (ctx, { viewer, params }) =>
      finished(replaceLink(ctx, viewer, params.code)),
    ),
    route(linksApi.send, (ctx, { viewer, params, body }) =>
      finished(inviteToClaim(ctx, viewer, params.code, body)),
    ),
    route(linksApi.guests, (ctx, { viewer, params }) => listGuests(ctx, viewer, params.id)),
    route(linksApi.preview, async (ctx, { viewer, params }) =>
      previewOf(await openLink(ctx, viewer, params.code)),
    ),
    route(linksApi.accept, async (ctx, { viewer, params, body }) => ({
      opensId: await acceptLink(ctx, viewer, params.code, body),
    })),
    route(linksApi.page, (ctx, { viewer, params, reply }) => {
      reply.headers({ 'x-robots-tag': 'noindex', 'cache-control': 'no-store' });
      return linkPage(ctx, viewer, params.code);
    }),
  ],
};
