import { isLate } from '@core/schedule';
import { compact, without } from 'es-toolkit';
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
  const wording = compact([
    row.court
      ? '{name} has agreed a match with {others} on {when}, at {court}.'
      : '{name} has agreed a match with {others} on {when}. No place is set.',
    isLate(row, row.city.timeZone) && 'That is late in the evening.',
  ]).join(' ');
  for (const childId of agreedIds) {
    const quotes = { court: row.court ?? undefined, others: without(agreedIds, childId) };
    await notifyGuardians(ctx, [childId], { wording, quotes, when: whenOf(row), isUrgent: true });
  }
}
