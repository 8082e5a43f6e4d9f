import { Refusal } from '@core/api/errors';
import { LIVE_PATH, PING_EVERY_MS } from '@core/api/live';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';

const LONGEST_WAIT_MS = 30_000;
const PING = { type: 'ping', ref: -1 };

/** Opens the server's socket as a user. Rejects when the server turns it away. */
export async function openSocket(
  server: { url: string },
  user: { token: string } | null,
  headers: Record<string, string> = {},
) {
  const raw = new WebSocket(server.url.replace('http', 'ws') + LIVE_PATH, {
    headers: { ...(user && { authorization: `Bearer ${user.token}` }), ...headers },
  });
  /** Those that nobody has taken yet. */
  const frames: any[] = [];
  raw.on('message', (data) => {
    const frame = JSON.parse(String(data));
    if (frame.ref !== PING.ref) frames.push(frame);
  });
  /** Resolves to the close code. */
  const closed = new Promise<number>((resolve) => raw.on('close', resolve));
  raw.setMaxListeners(0);
  let lastRef = 0;

  async function take(isWanted: (frame: any) => boolean) {
    const signal = AbortSignal.timeout(LONGEST_WAIT_MS);
    while (!frames.some(isWanted)) {
      if (raw.readyState === raw.CLOSED) throw new Error(`The socket closed with ${await closed}`);
      await Promise.race([once(raw, 'message', { signal }), closed]);
    }
    return frames.splice(frames.findIndex(isWanted), 1)[0];
  }

  /** Resolves to the reply, or rejects with the server's `Refusal`. */
  async function call(frame: object) {
    const ref = ++lastRef;
    raw.send(JSON.stringify({ ...frame, ref }));
    const { reply, error } = await take((answer) => answer.ref === ref);
    if (error) throw new Refusal(error.code, error.reason, error.field);
    return reply;
  }

  const next = (type: string) => take((frame) => frame.type === type);
  await once(raw, 'open');
  const { userId } = await next('ready');
  // As the app does, or the server would drop it in a slow test.
  const pings = setInterval(() => raw.send(JSON.stringify(PING)), PING_EVERY_MS).unref();
  void closed.then(() => clearInterval(pings));

  return {
    userId: userId as string,
    raw,
    frames,
    closed,
    take,
    call,
    /** Waits for the next event of a type, and takes it. */
    next,
    /** Writes to a player, or in a thread. */
    say: (to: { id: string } | { threadId: string }, text: string, id: string = randomUUID()) =>
      call({
        type: 'send',
        id,
        text,
        to: 'threadId' in to ? { threadId: to.threadId } : { playerId: to.id },
      }),
  };
}
