import type { Message, ProposalCard } from '@core/api/chat';
import { Refusal } from '@core/api/errors';
import { everyGuest } from '@core/invites';
import { t } from '@core/language';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { lockByName } from '../db/lockByName';
import { sendInvite } from '../invites/send';
import { sendMessage } from './sendMessage';
import { messages } from './tables';

/** Sends an invite, and puts its card in the chat with one of the players invited. */
export async function proposeMatch(
  ctx: Context,
  viewer: Viewer,
  playerId: string,
  { id = randomUUID(), ...form }: ProposalCard,
): Promise<Message> {
  const guestIds = everyGuest(form);
  if (!guestIds.includes(playerId)) {
    throw new Refusal('invalid', t('Include the player you’re chatting with.'), 'opponentIds');
  }
  const card = { id, to: { playerId }, text: '' };
  await lockByName(ctx.db, `card ${id}`);
  if ((await ctx.db.$count(messages, eq(messages.id, id))) > 0)
    return sendMessage(ctx, viewer, card);
  // The card's own checks cover this player, but nobody else in a doubles match.
  const inviteId = await sendInvite(
    ctx,
    viewer,
    form,
    guestIds.length === 1 ? 'reply' : 'approach',
  );
  return sendMessage(ctx, viewer, { ...card, inviteId });
}
