import { z } from 'zod';
import { MOST_STARS } from '../courts';
import { tError } from '../language';
import { endpoint } from './endpoint';
import {
  done,
  editVersion,
  id,
  idParams,
  instant,
  pageOf,
  pageQuery,
  person,
  seenVersion,
  text,
} from './fields';
import { reportForm } from './reports';
import { prose } from './texts';

const stars = z
  .int(tError('Choose your stars.'))
  .min(1, tError('Choose your stars.'))
  .max(MOST_STARS);

export const reviewForm = z.object({ stars, text: text(1000) });
export type ReviewForm = z.output<typeof reviewForm>;

/** An empty reply takes the old one back. */
export const replyForm = z.object({ reply: text(1000), version: seenVersion });
export type ReplyForm = z.output<typeof replyForm>;

const review = z.object({
  id,
  author: person,
  stars,
  text: prose('review'),
  reply: prose('reviewReply'),
  writtenAt: instant,
  isMine: z.boolean(),
  /** Of the review and its reply, so that no reply lands under words that it didn't answer. */
  version: editVersion,
});
export type Review = z.infer<typeof review>;

export const reviewsApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/courts/:id/reviews',
    summary: 'A court’s reviews, the newest first',
    access: 'adult',
    topics: ['courts'],
    params: idParams,
    query: pageQuery,
    reply: pageOf(review),
  }),
  write: endpoint({
    method: 'PUT',
    path: '/api/courts/:id/my-review',
    summary: 'Rate a court, or change my rating',
    access: 'active',
    topics: ['courts'],
    params: idParams,
    body: reviewForm,
    reply: done,
  }),
  withdraw: endpoint({
    method: 'DELETE',
    path: '/api/courts/:id/my-review',
    summary: 'Take my review back',
    access: 'active',
    topics: ['courts'],
    params: idParams,
    reply: done,
  }),
  reply: endpoint({
    method: 'PUT',
    path: '/api/reviews/:id/reply',
    summary: 'Answer a review of a court that I manage',
    access: 'adult',
    topics: ['courts'],
    params: idParams,
    body: replyForm,
    reply: done,
  }),
  report: endpoint({
    method: 'POST',
    path: '/api/reviews/:id/reports',
    summary: 'Report a review',
    access: 'adult',
    topics: ['moderation'],
    params: idParams,
    body: reportForm,
    reply: done,
  }),
};
