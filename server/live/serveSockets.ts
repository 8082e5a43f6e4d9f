import { LIVE_PATH, liveQuery, type LiveEvent } from '@core/api/live';
import { EVERYTHING, type Topics } from '@core/api/topics';
import { t } from '@core/language';
import type { WebSocket } from '@fastify/websocket';
import { compact, uniq } from 'es-toolkit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { presentedToken } from '../accounts/credentials';
import { acceptedLanguage, inLanguage } from '../language/inLanguage';
import { CLOSE_CODES, Connection, type SocketService } from './connection';
import { GuardedChildren } from './guardedChildren';

const MOST_SOCKETS_PER_USER = 20;

function topicsOf(event: LiveEvent): Topics {
  if (event.type === 'changed') return event.topics;
  return event.type === 'message' ? ['chat'] : EVERYTHING;
}

/** Takes the apps' sockets, and passes each user's events on to theirs. */
export function serveSockets(app: FastifyInstance, service: SocketService): void {
  const { fanOut } = service;
  const connectionsByUser = new Map<string, Connection[]>();
  const connectionsOf = (userId: string): Connection[] => connectionsByUser.get(userId) ?? [];

  const children = new GuardedChildren(service.runtime.db, (userId) =>
    connectionsByUser.has(userId),
  );

  async function loadChildren(userId: string): Promise<void> {
    await children.load(userId).catch(() => {
      for (const { socket } of connectionsOf(userId)) socket.close(CLOSE_CODES.tryAgain);
    });
  }

  function pass(userIds: readonly string[], event: LiveEvent): void {
    const text = JSON.stringify(event);
    for (const connection of userIds.flatMap(connectionsOf)) {
      if (event.type === 'sessions-ended') void connection.checkSignIn();
      else void connection.passEvent(text);
    }
  }

  fanOut.incoming.on('published', (userIds, event) => {
    if (event.type === 'children-changed')
      return userIds.filter((id) => connectionsByUser.has(id)).forEach(loadChildren);
    pass(userIds, event);
    // A guardian's screens show their child's activity, so they reload whenever the child's do.
    const guardianIds = uniq(compact(userIds.map((id) => children.guardianOf.get(id))));
    if (guardianIds.length > 0 && event.type !== 'read' && event.type !== 'result')
      pass(guardianIds, { type: 'changed', topics: topicsOf(event) });
  });

  // Apps catch up whenever they connect, so closing makes good whatever this process misses.
  fanOut.incoming.on('lost', () => {
    for (const { socket } of [...connectionsByUser.values()].flat())
      socket.close(CLOSE_CODES.tryAgain);
  });

  async function accept(socket: WebSocket, request: FastifyRequest): Promise<void> {
    const userId = request.viewer!.id;
    const language = liveQuery.parse(request.query).language ?? acceptedLanguage(request);
    if (!fanOut.isListening()) return socket.close(CLOSE_CODES.tryAgain);
    if (connectionsOf(userId).length >= MOST_SOCKETS_PER_USER) {
      const reason = inLanguage(language, () => t('Letcord is open in too many places.'));
      return socket.close(CLOSE_CODES.overLimit, reason);
    }
    const connection = new Connection(service, socket, presentedToken(request)!, language);
    connectionsByUser.set(userId, [...connectionsOf(userId), connection]);
    socket.on('close', () => {
      const others = connectionsOf(userId).filter((other) => other !== connection);
      if (others.length > 0) connectionsByUser.set(userId, others);
      else {
        connectionsByUser.delete(userId);
        children.forget(userId);
      }
    });
    // The sign-in may have ended between the gate and here, where nothing was listening for it.
    await Promise.all([connection.checkSignIn(), loadChildren(userId)]);
    connection.send({ type: 'ready', userId });
  }

  // Open to blocked accounts too: a waiting youth learns of their guardian's approval here.
  app.get(LIVE_PATH, { websocket: true, config: { access: 'account' } }, accept);
}
