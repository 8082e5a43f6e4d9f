import { isLate } from '@core/schedule';
import { compact } from 'es-toolkit';
import type { Context } from '../context';
import { notifyGuardians } from '../notices/notifyGuardians';
import type { Onlooker } from '../visibility/reach';
import { loadInviteRow } from './read';

/** After a yes or a move: each guardian learns at once whom their child will meet, when and where. */
export async function tellGuardians(
  ctx: Context,
  actor: Onlooker,
  inviteId: string,
): Promise<void> {
  if (actor.pool !== 'youth') return;
  const row = await loadInviteRow(ctx, inviteId);
  const agreedIds = row.players.filter(({ isAgreed }) => isAgreed).map(({ id }) => id);
  const wording = compact([
    '{name} has agreed to meet someone for a match.',
    !row.court && 'No place is set.',
    isLate(row, row.city.timeZone) && 'That is late in the evening.',
  ]).join(' ');
  await notifyGuardians(ctx, agreedIds, wording);
}
