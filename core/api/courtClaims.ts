import { z } from 'zod';
import { tError } from '../language';
import { endpoint } from './endpoint';
import { done, id, idParams, instant, pageOf, pageQuery, requiredText } from './fields';
import { accountSummary, operatorRead, operatorWrite } from './moderation';

export const claimForm = z.object({
  details: requiredText(1000, tError('Say how we can check that you manage it.')),
});

const courtClaim = z.object({
  id,
  court: z.object({ id, name: z.string(), address: z.string() }),
  sender: accountSummary,
  details: z.string(),
  sentAt: instant,
});
export type CourtClaim = z.infer<typeof courtClaim>;

export const courtClaimsApi = {
  send: endpoint({
    method: 'POST',
    path: '/api/courts/:id/claims',
    summary: 'Ask to become the manager of a court that has none',
    access: 'adult',
    topics: ['courts', 'moderation'],
    params: idParams,
    body: claimForm,
    reply: done,
  }),
  queue: endpoint({
    ...operatorRead,
    path: '/api/operator/court-claims',
    summary: 'Claims to manage a court, oldest first',
    topics: ['courts'],
    query: pageQuery,
    reply: pageOf(courtClaim),
  }),
  approve: endpoint({
    ...operatorWrite,
    path: '/api/operator/court-claims/:id/approval',
    summary: 'Make a claim’s sender the court’s manager, and decline its other claims',
    topics: ['everything'],
  }),
  decline: endpoint({
    ...operatorWrite,
    path: '/api/operator/court-claims/:id/refusal',
    summary: 'Decline a claim to manage a court',
    topics: ['everything'],
  }),
};
