import { hostingRefusal } from '@core/invites';
import type { Context } from '../../context';
import type { ViewerRef } from '../../visibility/reach';
import { tellPlayers } from '../news';
import { lockInvite } from '../load';
import type { InviteRow } from '../read';

export type GameRow = InviteRow & { opening: NonNullable<InviteRow['opening']> };

/** Locks a coming date for a change by its host. Its players' apps refresh once that is committed. */
export async function lockHosted(
  ctx: Context,
  host: ViewerRef,
  inviteId: string,
): Promise<GameRow> {
  const { row, invite } = await lockInvite(ctx, host, inviteId);
  const refusal = hostingRefusal(invite, ctx.now);
  if (refusal) throw refusal;
  tellPlayers(ctx, row);
  return row as GameRow;
}
