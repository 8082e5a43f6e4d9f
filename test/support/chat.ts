import type { Viewer } from '@server/accounts/viewer';
import { sendMessage } from '@server/chat/sendMessage';
import { randomUUID } from 'node:crypto';
import type { TestServer } from './server';

/** Writes to a player, or in a thread, without a socket. */
export function say(
  server: TestServer,
  sender: Viewer,
  to: { id: string } | { threadId: string },
  text: string,
) {
  const destination = 'threadId' in to ? { threadId: to.threadId } : { playerId: to.id };
  return server.act((ctx) => sendMessage(ctx, sender, { id: randomUUID(), to: destination, text }));
}
