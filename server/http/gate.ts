import { accessRefusal, type Access } from '@core/api/access';
import { Refusal } from '@core/api/errors';
import { t } from '@core/language';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { cookieToken, isFromBrowser, presentedToken } from '../accounts/credentials';
import { viewerForToken } from '../accounts/sessions';
import type { Viewer } from '../accounts/viewer';
import { contextOf, type Runtime } from '../context';
import { createFloodGuard } from './floodGuard';
import { isFromOwnPage } from './ownPage';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    viewer: Viewer | null;
  }
}

const onlyReads = ({ method, headers }: FastifyRequest): boolean =>
  (method === 'GET' || method === 'HEAD') && !headers.upgrade;

/** A browser attaches the cookie whichever site asks, so writes and sockets must come from ours. */
function isFromAnotherSite(request: FastifyRequest, ourOrigins: string[]): boolean {
  const { origin, authorization } = request.headers;
  if (onlyReads(request) || authorization) return false;
  if (origin) return !ourOrigins.includes(origin);
  return (
    (isFromBrowser(request) || cookieToken(request) !== undefined) &&
    !isFromOwnPage(request, ourOrigins)
  );
}

/** Every request passes here before its body is read. A route that states no access is closed. */
export async function addGate(app: FastifyInstance, runtime: Runtime): Promise<void> {
  const guardAgainstFloods = await createFloodGuard(app, runtime.settings.REQUESTS_PER_MINUTE);
  const ourOrigins = [runtime.settings.PUBLIC_URL, ...runtime.settings.OTHER_WEB_ORIGINS];
  app.decorateRequest('viewer', null);
  app.addHook('onRequest', async (request, reply) => {
    if (request.is404) return;
    if (isFromAnotherSite(request, ourOrigins)) {
      throw new Refusal('forbidden', t('This request came from another site.'));
    }
    const token = presentedToken(request);
    request.viewer = token
      ? await viewerForToken(contextOf(runtime), token, { isForOneRead: onlyReads(request) })
      : null;
    await guardAgainstFloods(request, reply);
    const refusal = accessRefusal(request.routeOptions.config.access ?? 'operator', request.viewer);
    if (refusal) throw refusal;
  });
}
