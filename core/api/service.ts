import { z } from 'zod';
import { endpoint } from './endpoint';

export const serviceApi = {
  health: endpoint({
    method: 'GET',
    path: '/api/health',
    summary: 'Answers when the database does',
    access: 'public',
    reply: z.object({ healthy: z.literal(true) }),
  }),
  about: endpoint({
    method: 'GET',
    path: '/api/about',
    summary: 'Who runs this server, and what it offers',
    access: 'public',
    reply: z.object({
      publicUrl: z.string(),
      sendsSms: z.boolean(),
      operator: z.object({ name: z.string(), address: z.string(), email: z.string() }),
      mapTiles: z.object({ url: z.string(), credit: z.string() }).nullable(),
    }),
  }),
  openApi: endpoint({
    method: 'GET',
    path: '/api/openapi.json',
    summary: 'This API as an OpenAPI document',
    access: 'public',
    produces: 'application/json',
  }),
};
