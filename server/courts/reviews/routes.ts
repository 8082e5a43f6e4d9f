import { reviewsApi } from '@core/api/reviews';
import { finished } from '../../http/finished';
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
  route(reviewsApi.write, (ctx, { viewer, params, body }) =>
    finished(rateCourt(ctx, viewer, params.id, body)),
  ),
  route(reviewsApi.withdraw, async (ctx, { viewer, params }) =>
    finished(withdrawReview(ctx, await lockCourt(ctx, viewer, params.id), viewer.id)),
  ),
  route(reviewsApi.reply, (ctx, { viewer, params, body }) =>
    finished(replyToReview(ctx, viewer, params.id, body)),
  ),
  route(reviewsApi.report, (ctx, { viewer, params, body }) =>
    finished(reportReview(ctx, viewer, params.id, body)),
  ),
];
