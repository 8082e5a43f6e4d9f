import { notFound } from '@core/api/errors';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { extname, resolve } from 'node:path';

// The bundler puts a hash of the content in these files' names.
const NEVER_CHANGES = /^(_expo\/static|assets)\//;

/** Serves the web build: its files by name, and its page for every screen's address. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, { root: resolve(root), serve: false, preCompressed: true });
  app.get<{ Params: { '*': string } }>(
    '/*',
    { config: { access: 'public' }, schema: { hide: true } },
    (request, reply) => {
      const path = request.params['*'];
      if (path.startsWith('api/')) throw notFound('route');
      if (NEVER_CHANGES.test(path)) return reply.sendFile(path, { maxAge: '1y', immutable: true });
      return reply.sendFile(extname(path) ? path : 'index.html');
    },
  );
}
