import { requestFor, type ParsedInputOf } from '@core/api/endpoint';
import { notFound } from '@core/api/errors';
import { unsubscribeApi } from '@core/api/unsubscribe';
import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Context } from '../context';
import { unsubscribeKey } from './tables';

type SignedId = ParsedInputOf<typeof unsubscribeApi.ask>['params'];

export async function signUserId({ db }: Context, id: string): Promise<SignedId> {
  const [{ secret }] = await db.select().from(unsubscribeKey);
  return { id, signature: createHmac('sha256', secret).update(id).digest('base64url') };
}

export async function unsubscribeUrlFor(ctx: Context, userId: string): Promise<string> {
  const params = await signUserId(ctx, userId);
  return ctx.settings.PUBLIC_URL + requestFor(unsubscribeApi.ask, { params }).url;
}

export async function requireSigned(ctx: Context, given: SignedId): Promise<void> {
  const { signature } = await signUserId(ctx, given.id);
  if (!timingSafeEqual(Buffer.from(signature), Buffer.from(given.signature)))
    throw notFound('link');
}
