import { z } from 'zod';
import { MEMBERSHIP_STATES, PLANS } from '../../club';
import { tError } from '../../language';
import { address } from '../accounts';
import { endpoint } from '../endpoint';
import { done, id, idParams, instant, pageOf, pageQuery, requiredText, text } from '../fields';
import { appText, ownText } from '../texts';

const membership = z.object({
  state: z.enum(MEMBERSHIP_STATES),
  /** Null while it rests on an operator's grant. */
  plan: z.enum(PLANS).nullable(),
  /** The end of the paid time, when a grant waits behind it. */
  giftStartsAt: instant.nullable(),
  expiresAt: instant,
  graceEndsAt: instant,
  number: z.int(),
  joinedAt: instant,
});
export type Membership = z.infer<typeof membership>;

const memberCard = membership.extend({ checkUrl: appText });
export type MemberCard = z.infer<typeof memberCard>;

export const grantForm = z.object({ address, months: z.int().min(1).max(24) });

const grant = z.object({
  userId: id,
  name: ownText,
  until: instant,
  /** It starts when their paid time ends, so each renewal moves `until`. */
  isWaiting: z.boolean(),
});
export type Grant = z.infer<typeof grant>;

export const clubApi = {
  standing: endpoint({
    method: 'GET',
    path: '/api/club/membership',
    summary: 'My membership, if I ever had one, and whether this server can check a purchase',
    access: 'adult',
    topics: ['club', 'health'],
    reply: z.object({
      membership: membership.nullable(),
      checksPurchases: z.boolean(),
      keepsHealthData: z.boolean(),
    }),
  }),
  redeem: endpoint({
    method: 'POST',
    path: '/api/club/purchases',
    summary: 'Hand in a store’s proof of a purchase or renewal',
    access: 'adult',
    topics: ['everything'],
    body: z.object({ proof: requiredText(32_000, tError('The store sent no receipt.')) }),
    reply: membership,
  }),
  card: endpoint({
    method: 'GET',
    path: '/api/club/card',
    summary: 'My membership card',
    access: 'member',
    topics: ['club'],
    reply: memberCard,
  }),
  checkCard: endpoint({
    method: 'GET',
    path: '/card/:code',
    summary: 'The page that tells a partner whether a card is valid now',
    access: 'public',
    topics: ['club'],
    params: z.object({ code: text(100) }),
    produces: 'text/html',
  }),
  grants: endpoint({
    method: 'GET',
    path: '/api/operator/club/grants',
    summary: 'Granted memberships that still give benefits, those that end soonest first',
    access: 'operator',
    topics: ['club'],
    query: pageQuery,
    reply: pageOf(grant),
  }),
  grant: endpoint({
    method: 'POST',
    path: '/api/operator/club/grants',
    summary: 'Give an adult months of membership, on top of what they have',
    access: 'operator',
    topics: ['everything'],
    body: grantForm,
    reply: grant,
  }),
  withdrawGrant: endpoint({
    method: 'DELETE',
    path: '/api/operator/club/grants/:id',
    summary: 'Take back an account’s grant at once; what they paid for stays',
    access: 'operator',
    topics: ['everything'],
    params: idParams,
    reply: done,
  }),
};
