import { unsubscribeApi } from '@core/api/unsubscribe';
import { signUserId } from '@server/unsubscribe/link';
import type { AreaWalk } from '../world';

export const walk: AreaWalk = async ({ server, owner }) => {
  const params = await server.act((ctx) => signUserId(ctx, owner.id));
  return [unsubscribeApi.ask, unsubscribeApi.confirm].map((route) => ({
    route,
    input: { params },
    access: 'public',
    adult: 200,
    youth: 200,
    blocked: 200,
  }));
};
