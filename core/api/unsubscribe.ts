import { z } from 'zod';
import { tError } from '../language';
import { endpoint } from './endpoint';
import { id } from './fields';

export const signature = z.string().regex(/^[\w-]{43}$/, tError('We can’t find that link.'));

const signedLink = {
  path: '/unsubscribe/:id/:signature',
  access: 'public',
  params: z.object({ id, signature }),
  produces: 'text/html',
} as const;

export const unsubscribeApi = {
  ask: endpoint({
    ...signedLink,
    method: 'GET',
    summary: 'The page that a notice mail links to. Opening it changes nothing.',
    topics: ['account'],
  }),
  confirm: endpoint({
    ...signedLink,
    method: 'POST',
    summary: 'Turn off notice mail without signing in, as a mail program does (RFC 8058)',
    topics: ['account'],
  }),
};
