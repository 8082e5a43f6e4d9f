/** What guardians and operators do with chats. The caller has checked their right to. */
import type { ChatSummary, Message, MessageRange } from '@core/api/chat';
import type { Page, Person } from '@core/api/fields';
import type { ThreadSlice } from '@core/chat';
import { firstName } from '@core/text';
import { eq } from 'drizzle-orm';
import { loadViewer, type Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { invites, seats } from '../invites/tables';
import { lockComing, withdrawQuietly } from '../invites/withdraw';
import { nameOnly, type PersonRow } from '../visibility/people';
import { loadChats } from './listChats';
import { nameChat } from './other';
import { loadSlice } from './readMessages';
import { tellThreadChanged } from './rooms';
import { requireMembership } from './membership';
import { messages } from './tables';

/** Only the child has an id; anyone else is a first name, which allows no contact. */
function asGuardianSees(child: Viewer, { id, name }: PersonRow): Person {
  return { ...nameOnly(firstName(name)), id: id === child.id ? id : null };
}

/** Includes chats with those whom the child blocked. `last.isMine` means that the child wrote it. */
export function listYouthChats(
  ctx: Context,
  child: Viewer,
  cursor?: string,
): Promise<Page<ChatSummary>> {
  const name = (person: PersonRow): Person => asGuardianSees(child, person);
  return loadChats(ctx, child, { withBlocked: true, nameOther: name, nameSender: name }, cursor);
}

/** Marks nothing as read. For older messages, pass the answer's `after` as `upTo` until it is 0. */
export async function readYouthChat(
  ctx: Context,
  child: Viewer,
  threadId: string,
  range: MessageRange,
): Promise<ThreadSlice<Message> & { other: Person; isOfGame: boolean }> {
  const membership = await requireMembership(ctx, child, { threadId });
  const nameSender = (sender: PersonRow): Person => asGuardianSees(child, sender);
  const other = nameChat(membership, nameSender);
  const slice = await loadSlice(ctx, { ...membership, readerId: child.id, nameSender }, range);
  return { ...slice, other, isOfGame: membership.game !== null };
}

async function removeProposal(ctx: Context, inviteId: string, senderId: string): Promise<void> {
  const sender = await loadViewer(ctx, senderId);
  for await (const locked of lockComing(ctx, sender, eq(seats.inviteId, inviteId)))
    await withdrawQuietly(ctx, sender, locked);
  await ctx.db.update(invites).set({ note: '' }).where(eq(invites.id, inviteId));
}

/** Takes a message out of its thread for everyone, with any match that it proposed. One that is gone already is no error. */
export async function removeMessage(ctx: Context, messageId: string): Promise<void> {
  const [removed] = await ctx.db.delete(messages).where(eq(messages.id, messageId)).returning();
  if (!removed) return;
  if (removed.inviteId) await removeProposal(ctx, removed.inviteId, removed.senderId);
  await tellThreadChanged(ctx, removed.threadId);
}
