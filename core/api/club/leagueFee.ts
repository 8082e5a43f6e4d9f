import { z } from 'zod';
import { money } from '../../money';
import { endpoint } from '../endpoint';
import { done, id, idParams, instant, pageOf, pageQuery, person } from '../fields';
import { ownText } from '../texts';

/** Without a price, organising a league is free. */
export const leagueFeeForm = z.object({ price: money.nullable() });

const leagueCharge = z.object({
  id,
  name: ownText,
  organiser: person,
  owed: money,
  isPaid: z.boolean(),
  since: instant,
});

export const leagueFeeApi = {
  get: endpoint({
    method: 'GET',
    path: '/api/operator/league-fee',
    summary: 'The full price of organising a league',
    access: 'operator',
    topics: ['club'],
    reply: leagueFeeForm,
  }),
  set: endpoint({
    method: 'PUT',
    path: '/api/operator/league-fee',
    summary: 'Set the price for leagues made from now on',
    access: 'operator',
    topics: ['club'],
    body: leagueFeeForm,
    reply: done,
  }),
  charges: endpoint({
    method: 'GET',
    path: '/api/operator/league-fee/charges',
    summary: 'What published leagues owe, newest first',
    access: 'operator',
    topics: ['club', 'tournaments'],
    query: pageQuery,
    reply: pageOf(leagueCharge),
  }),
  markPaid: endpoint({
    method: 'PUT',
    path: '/api/operator/league-fee/charges/:id',
    summary: 'Record whether a league’s fee was paid',
    access: 'operator',
    topics: ['club', 'tournaments'],
    params: idParams,
    body: z.object({ isPaid: z.boolean() }),
    reply: done,
  }),
};
