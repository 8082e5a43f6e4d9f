import { z } from 'zod';
import { endpoint } from './endpoint';
import { done, idParams } from './fields';
import { invite } from './invites';

export const scheduleApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/schedule',
    summary: 'My agreed matches that aren’t over, soonest first',
    access: 'active',
    reply: z.object({ items: z.array(invite) }),
  }),
  unscored: endpoint({
    method: 'GET',
    path: '/api/schedule/unscored',
    summary: 'My agreed matches, from a week ago to a day ahead, that have no result; latest first',
    access: 'active',
    reply: z.object({ items: z.array(invite) }),
  }),
  skipScore: endpoint({
    method: 'DELETE',
    path: '/api/schedule/unscored/:id',
    summary: 'Stop asking me for this match’s score',
    access: 'active',
    params: idParams,
    reply: done,
  }),
};
