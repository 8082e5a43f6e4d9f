import { notFound } from '@core/api/errors';
import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { version } from '../../package.json';
import { compiled } from '../compiled';
import { answerInAcceptedLanguage } from '../language/requests';
import { socketOptions } from '../live/socketOptions';
import type { Settings } from '../settings';
import { answerError } from './errors';

const BODY_LIMIT_BYTES = 256 * 1024;
const FORM_TYPES = ['application/x-www-form-urlencoded', 'multipart/form-data'];

/** Fastify with the plumbing that every route shares. */
export async function createApp(settings: Settings): Promise<FastifyInstance> {
  const app = fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    trustProxy: settings.TRUSTED_PROXIES,
    frameworkErrors: answerError,
    logger: {
      level: settings.LOG_LEVEL,
      // The route's pattern, not its address: addresses hold search terms and secret links.
      serializers: {
        req: (request) => ({ method: request.method, url: request.routeOptions.url }),
      },
      redact: ['err.detail', 'err.where', 'err.client'],
    },
  });
  app.setValidatorCompiler(validatorCompiler);
  // Parsing drops whatever a contract doesn't name.
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (answer) =>
        JSON.stringify(compiled(schema).parse(answer)),
  );
  // A page's button, or a mail program's, posts a form. No route reads its fields.
  app.addContentTypeParser(FORM_TYPES, { parseAs: 'buffer' }, async () => undefined);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw notFound('page');
  });
  answerInAcceptedLanguage(app);
  // Before any hook that can refuse, or a refused upgrade's connection would be left open.
  await app.register(websocket, socketOptions);
  app.addHook('onRequest', async (_, reply) => {
    reply.header('cache-control', 'no-store');
  });

  const tileHosts = settings.MAP_TILES_URL?.replace('{s}', '*').match(/^https?:\/\/[^/]+/) ?? [];
  await app.register(helmet, {
    // Tile servers ask for the referring site.
    referrerPolicy: { policy: 'strict-origin' },
    contentSecurityPolicy: {
      directives: {
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        imgSrc: ["'self'", 'data:', 'blob:', ...tileHosts],
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:', 'https://notify.bugsnag.com'],
        upgradeInsecureRequests: null,
      },
    },
  });
  await app.register(cors, {
    origin: settings.OTHER_WEB_ORIGINS,
    credentials: true,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  });
  await app.register(cookie);
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    // Most answers are packed in less time than a stream takes to set up.
    zlibOptions: { level: 1 },
    syncThreshold: 1024 * 1024,
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Letcord', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  return app;
}
