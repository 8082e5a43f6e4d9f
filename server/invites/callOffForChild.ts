import { isImminent } from '@core/schedule';
import type { Context } from '../context';
import { notify } from '../notices/notify';
import type { ViewerRef } from '../visibility/reach';
import { whenOf } from './news';
import { withdrawFromInvite } from './withdraw';

/** A guardian takes their child out of one match. To the other players it is the child's own withdrawal. */
export async function callOffForChild(
  ctx: Context,
  child: ViewerRef,
  inviteId: string,
): Promise<void> {
  const row = await withdrawFromInvite(ctx, child, inviteId);
  if (!row) return;
  await notify(ctx, [child.id], {
    kind: 'calledOffByGuardian',
    when: whenOf(row),
    link: '/schedule',
    isUrgent: isImminent(row, ctx.now),
  });
}
