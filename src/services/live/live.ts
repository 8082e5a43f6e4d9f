/** The signed-in app's one socket. */
import { unreachable } from '@core/api/errors';
import type { LiveCall, LiveReply } from '@core/api/live';
import { useSession } from '@/stores/session';
import { keepConnected, type LiveConnection, type LiveListener } from './keepConnected';
import { openSocket } from './openSocket';

let connection: LiveConnection | null = null;
let socketUserId: string | null = null;

/** Returns the function that closes it. */
export function openLive(listener: LiveListener): () => void {
  connection = keepConnected(openSocket, {
    ...listener,
    onReady(userId) {
      socketUserId = userId;
      listener.onReady(userId);
    },
  });
  return () => {
    connection?.close();
    connection = null;
  };
}

export function checkLive(): void {
  connection?.checkNow();
}

export async function callLive<Call extends LiveCall>(call: Call): Promise<LiveReply<Call>> {
  // Another tab may have signed someone else in, whose cookie this socket then carries.
  if (!connection || socketUserId !== useSession.getState().account?.id) throw unreachable();
  return connection.call(call);
}
