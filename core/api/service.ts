import { z } from 'zod';
import { endpoint } from './endpoint';
import { appText } from './texts';

export const serviceApi = {
  health: endpoint({
    method: 'GET',
    path: '/api/health',
    summary: 'Answers when the database does',
    access: 'public',
    topics: [],
    reply: z.object({ healthy: z.literal(true) }),
  }),
  about: endpoint({
    method: 'GET',
    path: '/api/about',
    summary: 'Who runs this server, and what it offers',
    access: 'public',
    topics: [],
    reply: z.object({
      publicUrl: appText,
      sendsSms: z.boolean(),
      operator: z.object({ name: appText, address: appText, email: appText }),
      mapTiles: z.object({ url: appText, credit: appText }).nullable(),
    }),
  }),
  openApi: endpoint({
    method: 'GET',
    path: '/api/openapi.json',
    summary: 'This API as an OpenAPI document',
    access: 'public',
    topics: [],
    produces: 'application/json',
  }),
};
