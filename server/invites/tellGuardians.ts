import { isLate } from '@core/schedule';
import { without } from 'es-toolkit';
import type { Context } from '../context';
import { notifyGuardians } from '../notices/notifyGuardians';
import { whenOf } from './news';
import { loadInviteRow } from './load';
import type { InviteRow } from './read';

/**
 * After a yes or a move: each guardian learns at once whom their child will meet, when and where.
 * In a group's game, the mail about others' yeses waits to be sent as one.
 */
export async function tellGuardians(
  ctx: Context,
  { id: inviteId, pool }: InviteRow,
  newcomerIds?: string[],
): Promise<void> {
  if (pool !== 'youth') return;
  const row = await loadInviteRow(ctx, inviteId);
  const agreedIds = row.players.filter(({ isAgreed }) => isAgreed).map(({ id }) => id);
  const { court } = row;
  const values = { isLate: isLate(row, row.city.timeZone) };
  const hurriedIds = row.opening?.isGroup && agreedIds.length > 2 ? newcomerIds : undefined;
  for (const childId of agreedIds) {
    const match = {
      others: without(agreedIds, childId),
      when: whenOf(row),
      values,
      isUrgent: hurriedIds?.includes(childId) ?? true,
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
