import { randomUUID } from 'node:crypto';
import type { TestServer } from './server';
import { openSocket } from './socket';

const MARKER = { type: 'read', readerId: 'nobody', number: 0 } as const;

/** A socket for tests that count events or expect none. It holds none from before it opened. */
export async function listenAs(server: Pick<TestServer, 'url' | 'act'>, user: { token: string }) {
  const socket = await openSocket(server, user);

  /** Takes all that was pushed so far: events keep their order, so they come before this marker. */
  async function pushed() {
    const threadId = randomUUID();
    await server.act(async ({ tell }) => tell([socket.userId], { ...MARKER, threadId }));
    await socket.take((frame) => frame.threadId === threadId);
    // The markers for this user's other sockets come here too.
    return socket.frames.splice(0).filter(({ readerId }) => readerId !== MARKER.readerId);
  }

  await pushed();
  return { ...socket, pushed };
}

export type Listener = Awaited<ReturnType<typeof listenAs>>;
