/** How a token travels: as a bearer from phones, in an HttpOnly cookie from browsers. */
import { accountBlocked } from '@core/api/access';
import type { SignedIn } from '@core/api/accounts';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import type { Exchange } from '../http/route';
import { isRevoked } from './guardianship';
import { openSession, SESSION_DAYS } from './sessions';
import { loadViewer, toAccount } from './viewer';

export const SESSION_COOKIE = 'letcord_session';

export function cookieToken(request: FastifyRequest): string | undefined {
  return request.cookies[SESSION_COOKIE];
}

export function presentedToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.replace(/^Bearer /i, '') ?? cookieToken(request);
}

/** Only a browser says where a request comes from, and it has three ways of saying so. */
export function isFromBrowser({ headers }: FastifyRequest): boolean {
  return Boolean(headers.origin ?? headers['sec-fetch-site'] ?? headers.referer);
}

/** Signs in a user who has just proved who they are. */
export async function grantSession(
  ctx: Context,
  { request, reply }: Exchange,
  userId: string,
): Promise<SignedIn> {
  const account = toAccount(await loadViewer(ctx, userId), ctx.now);
  if (await isRevoked(ctx, account)) throw accountBlocked('revoked');
  const token = await openSession(ctx, userId);
  if (!isFromBrowser(request)) return { account, token };
  reply.setCookie(SESSION_COOKIE, token, {
    path: '/api',
    httpOnly: true,
    sameSite: 'lax',
    secure: ctx.settings.PUBLIC_URL.startsWith('https:'),
    maxAge: SESSION_DAYS * 24 * 60 * 60,
  });
  return { account, token: null };
}

export function clearSessionCookie(reply: FastifyReply): void {
  reply.clearCookie(SESSION_COOKIE, { path: '/api' });
}
