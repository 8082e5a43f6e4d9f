/** Holds a socket open for as long as it is wanted, and pairs its calls with their answers. */
import { Refusal, unreachable } from '@core/api/errors';
import {
  PING_EVERY_MS,
  type LiveCall,
  type LiveEvent,
  type LiveReply,
  type ServerFrame,
} from '@core/api/live';
import { noop } from 'es-toolkit/function';
import { backoffMs } from '../offline/backoff';

/** A socket that has died without closing shows only as an answer that never comes. */
export const ANSWER_WAIT_MS = 12_000;

export interface LiveListener {
  /** Each time the socket opens. Whatever happened before this was not heard. */
  onReady: (userId: string) => void;
  onEvent: (event: LiveEvent) => void;
  /** A try to open it failed. */
  onUnreached: () => void;
}

export interface LiveConnection {
  /** Rejects as `unavailable` without an answer, when the server may or may not have acted. */
  call: <Call extends LiveCall>(call: Call) => Promise<LiveReply<Call>>;
  /** For when the network may have changed: tests an open socket, or skips the wait for a new one. */
  checkNow: () => void;
  close: () => void;
}

type Timer = ReturnType<typeof setTimeout>;

export function keepConnected(open: () => WebSocket, listener: LiveListener): LiveConnection {
  const waiting = new Map<number, { resolve(reply: unknown): void; reject(why: Refusal): void }>();
  let socket: WebSocket | null = null;
  let isReady = false;
  let failures = 0;
  let lastRef = 0;
  /** Whichever is next: giving up on opening, a ping, or opening again. */
  let timer: Timer | undefined;

  function next(step: () => void, inMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(step, inMs);
  }

  function connect(): void {
    socket = open();
    socket.onmessage = ({ data }) => take(JSON.parse(data));
    socket.onclose = reconnect;
    next(reconnect, ANSWER_WAIT_MS);
  }

  function close(): void {
    clearTimeout(timer);
    if (socket) Object.assign(socket, { onmessage: null, onclose: null }).close();
    socket = null;
    isReady = false;
    for (const { reject } of waiting.values()) reject(unreachable());
  }

  function reconnect(): void {
    const wasReady = isReady;
    close();
    next(connect, backoffMs(failures++));
    if (!wasReady) listener.onUnreached();
  }

  function ping(): void {
    next(ping, PING_EVERY_MS);
    // An unanswered call has already led to a new socket.
    call({ type: 'ping' }).catch(noop);
  }

  function take(frame: ServerFrame): void {
    switch (frame.type) {
      case 'ready':
        isReady = true;
        failures = 0;
        next(ping, PING_EVERY_MS);
        return listener.onReady(frame.userId);
      case 'answered':
        return waiting.get(frame.ref)?.resolve(frame.reply);
      case 'refused': {
        const { code, reason, field } = frame.error;
        return waiting.get(frame.ref)?.reject(new Refusal(code, reason, field));
      }
      default:
        return listener.onEvent(frame);
    }
  }

  async function call<Call extends LiveCall>(request: Call): Promise<LiveReply<Call>> {
    if (!socket || !isReady) throw unreachable();
    const ref = ++lastRef;
    socket.send(JSON.stringify({ ...request, ref }));
    const answerTimer = setTimeout(reconnect, ANSWER_WAIT_MS);
    return new Promise<LiveReply<Call>>((resolve, reject) => {
      waiting.set(ref, { resolve, reject });
    }).finally(() => {
      clearTimeout(answerTimer);
      waiting.delete(ref);
    });
  }

  function checkNow(): void {
    if (isReady) ping();
    else if (!socket) connect();
  }

  connect();
  return { call, checkNow, close };
}
