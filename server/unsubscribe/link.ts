import { requestFor, type ParsedInputOf } from '@core/api/endpoint';
import { notFound } from '@core/api/errors';
import { unsubscribeApi } from '@core/api/unsubscribe';
import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Context } from '../context';
import { unsubscribeKey } from './tables';

type SignedId = ParsedInputOf<typeof unsubscribeApi.ask>['params'];

/** For a link in a mail that acts without a sign-in. */
export async function signText({ db }: Context, text: string): Promise<string> {
  const [{ secret }] = await db.select().from(unsubscribeKey);
  return createHmac('sha256', secret).update(text).digest('base64url');
}

export async function requireSignature(ctx: Context, text: string, given: string): Promise<void> {
  if (!timingSafeEqual(Buffer.from(await signText(ctx, text)), Buffer.from(given)))
    throw notFound('link');
}

export async function signUserId(ctx: Context, id: string): Promise<SignedId> {
  return { id, signature: await signText(ctx, id) };
}

export async function unsubscribeUrlFor(ctx: Context, userId: string): Promise<string> {
  const params = await signUserId(ctx, userId);
  return ctx.settings.PUBLIC_URL + requestFor(unsubscribeApi.ask, { params }).url;
}
