import { endpoint } from './endpoint';
import { done, id, idParams, pageOf, pageQuery, person } from './fields';

export const blocksApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/blocks',
    summary: 'The players I have blocked, the latest first',
    access: 'active',
    topics: ['contacts'],
    query: pageQuery,
    reply: pageOf(person.extend({ id })),
  }),
  block: endpoint({
    method: 'PUT',
    path: '/api/blocks/:id',
    summary: 'Block a player, who isn’t told',
    access: 'active',
    topics: ['everything'],
    params: idParams,
    reply: done,
  }),
  unblock: endpoint({
    method: 'DELETE',
    path: '/api/blocks/:id',
    summary: 'Lift my block of a player',
    access: 'active',
    topics: ['everything'],
    params: idParams,
    reply: done,
  }),
};
