import { isLate } from '@core/schedule';
import { without } from 'es-toolkit';
import type { Context } from '../context';
import { notifyGuardians } from '../notices/notifyGuardians';
import type { ViewerRef } from '../visibility/reach';
import { whenOf } from './news';
import { loadInviteRow } from './read';

/** After a yes or a move: each guardian learns at once whom their child will meet, when and where. */
export async function tellGuardians(
  ctx: Context,
  actor: ViewerRef,
  inviteId: string,
): Promise<void> {
  if (actor.pool !== 'youth') return;
  const row = await loadInviteRow(ctx, inviteId);
  const agreedIds = row.players.filter(({ isAgreed }) => isAgreed).map(({ id }) => id);
  const { court } = row;
  const values = { isLate: isLate(row, row.city.timeZone) };
  for (const childId of agreedIds) {
    const match = {
      others: without(agreedIds, childId),
      when: whenOf(row),
      values,
      isUrgent: true,
    };
    await notifyGuardians(
      ctx,
      [childId],
      court
        ? { ...match, kind: 'childAgreedMatchAtCourt', court }
        : { ...match, kind: 'childAgreedMatch' },
    );
  }
}
