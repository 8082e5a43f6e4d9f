import { reviewsApi } from '@core/api/reviews';
import { DONE } from '@core/api/fields';
import { route, type Route } from '../../http/route';
import { lockCourt } from '../lookup';
import { reportReview } from '../reports';
import { listReviews } from './list';
import { rateCourt, withdrawReview } from './rate';
import { replyToReview } from './reply';

export const reviewRoutes: Route[] = [
  route(reviewsApi.list, (ctx, { viewer, params, query }) =>
    listReviews(ctx, viewer, params.id, query.cursor),
  ),
  route(reviewsApi.write, async (ctx, { viewer, params, body }) => {
    await rateCourt(ctx, viewer, params.id, body);
    return DONE;
  }),
  route(reviewsApi.withdraw, async (ctx, { viewer, params }) => {
    await withdrawReview(ctx, await lockCourt(ctx, viewer, params.id), viewer.id);
    return DONE;
  }),
  route(reviewsApi.reply, async (ctx, { viewer, params, body }) => {
    await replyToReview(ctx, viewer, params.id, body.reply);
    return DONE;
  }),
  route(reviewsApi.report, async (ctx, { viewer, params, body }) => {
    await reportReview(ctx, viewer, params.id, body);
    return DONE;
  }),
];
