/** Turns away floods. Each process counts for itself; limits that protect an account are in the database. */
import { Refusal } from '@core/api/errors';
import { t } from '@core/language';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

export type FloodGuard = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

/** Signing up or in hashes a password or sends a message, so it gets a smaller share. */
const SIGN_IN_SHARE = 1 / 4;

const isSigningIn = ({ method, routeOptions }: FastifyRequest): boolean =>
  method === 'POST' && routeOptions.config.access === 'public';

/** Accounts count apart, so that a club behind one address never shares an allowance. */
function callerOf(request: FastifyRequest): string {
  if (isSigningIn(request)) return `sign-in:${normalizeIP(request.ip)}`;
  return request.viewer?.id ?? normalizeIP(request.ip);
}

export async function createFloodGuard(
  app: FastifyInstance,
  requestsPerMinute: number,
): Promise<FloodGuard> {
  await app.register(rateLimit, {
    global: false,
    timeWindow: 60_000,
    cache: 50_000,
    keyGenerator: callerOf,
    max: (request) => Math.ceil(requestsPerMinute * (isSigningIn(request) ? SIGN_IN_SHARE : 1)),
    allowList: (request) => request.routeOptions.url === '/*',
  });
  const count = app.createRateLimit();
  return async (request, reply) => {
    const usage = await count(request);
    if (usage.isAllowed || !usage.isExceeded) return;
    reply.header('retry-after', usage.ttlInSeconds);
    throw new Refusal('too_many', t('That’s a lot of requests at once. Try again in a minute.'));
  };
}
