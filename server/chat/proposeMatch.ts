import type { Message } from '@core/api/chat';
import { Refusal } from '@core/api/errors';
import type { InviteForm } from '@core/api/invites';
import { everyGuest } from '@core/invites';
import { randomUUID } from 'node:crypto';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { sendInvite } from '../invites/send';
import { sendMessage } from './sendMessage';

/** Sends an invite, and puts its card in the chat with one of the players invited. */
export async function proposeMatch(
  ctx: Context,
  viewer: Viewer,
  playerId: string,
  form: InviteForm,
): Promise<Message> {
  const guestIds = everyGuest(form);
  if (!guestIds.includes(playerId)) {
    throw new Refusal('invalid', 'Include the player you’re chatting with.', 'opponentIds');
  }
  // The card's own checks cover this player, but nobody else in a doubles match.
  const inviteId = await sendInvite(
    ctx,
    viewer,
    form,
    guestIds.length === 1 ? 'reply' : 'approach',
  );
  return sendMessage(ctx, viewer, { id: randomUUID(), to: { playerId }, text: '', inviteId });
}
