import { randomUUID } from 'node:crypto';
import type { TestServer } from './server';
import { openSocket } from './socket';

/** A socket for tests that count events or expect none. It holds none from before it opened. */
export async function listenAs(server: Pick<TestServer, 'url' | 'act'>, user: { token: string }) {
  const socket = await openSocket(server, user);

  /** Takes all that was pushed so far: events keep their order, so they come before this marker. */
  async function pushed() {
    const threadId = randomUUID();
    await server.act(async ({ tell }) =>
      tell([socket.userId], { type: 'read', threadId, readerId: socket.userId, number: 0 }),
    );
    await socket.take((frame) => frame.threadId === threadId);
    return socket.frames.splice(0);
  }

  await pushed();
  return { ...socket, pushed };
}

export type Listener = Awaited<ReturnType<typeof listenAs>>;
