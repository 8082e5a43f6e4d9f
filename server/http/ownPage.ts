import { SOCKET_PROOF_COOKIE } from '@core/api/live';
import type { FastifyRequest } from 'fastify';

/** Whether a request that a proxy or an extension stripped of its `Origin` is from our web app. */
export function isFromOwnPage(request: FastifyRequest, ourOrigins: string[]): boolean {
  const { upgrade, referer, 'sec-fetch-site': site } = request.headers;
  if (site === 'same-origin') return true;
  if (!upgrade) return ourOrigins.some((origin) => referer?.startsWith(`${origin}/`));
  const { proof } = request.query as { proof?: unknown };
  return Boolean(proof) && proof === request.cookies[SOCKET_PROOF_COOKIE];
}
