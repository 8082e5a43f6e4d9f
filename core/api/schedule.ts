import { z } from 'zod';
import { endpoint } from './endpoint';
import { invite } from './invites';

export const scheduleApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/schedule',
    summary: 'My agreed matches that aren’t over, soonest first',
    access: 'active',
    reply: z.object({ items: z.array(invite) }),
  }),
};
