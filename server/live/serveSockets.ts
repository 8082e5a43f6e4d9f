import { LIVE_PATH, type LiveEvent } from '@core/api/live';
import { t } from '@core/language';
import type { WebSocket } from '@fastify/websocket';
import { compact, uniq } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import { presentedToken } from '../accounts/credentials';
import { CLOSE_CODES, Line, type LineService } from './line';
import { Wards } from './wards';

const MOST_SOCKETS_PER_USER = 20;
const MOST_UNSENT_BYTES = 1024 * 1024;

/** Takes the apps' sockets, and passes each user's events on to theirs. */
export function serveSockets(app: FastifyInstance, service: LineService): void {
  const { fanOut } = service;
  const linesByUser = new Map<string, Line[]>();
  const linesOf = (userId: string): Line[] => linesByUser.get(userId) ?? [];

  const wards = new Wards(service.runtime.db, (userId) => linesByUser.has(userId));

  async function loadWards(userId: string): Promise<void> {
    await wards.load(userId).catch(() => {
      for (const { socket } of linesOf(userId)) socket.close(CLOSE_CODES.tryAgain);
    });
  }

  function pass(userIds: readonly string[], event: LiveEvent): void {
    const text = JSON.stringify(event);
    for (const line of userIds.flatMap(linesOf)) {
      if (event.type === 'sessions-ended') void line.checkSignIn();
      else if (line.socket.bufferedAmount > MOST_UNSENT_BYTES) line.socket.terminate();
      else line.socket.send(text);
    }
  }

  fanOut.incoming.on('told', (userIds, event) => {
    if (event.type === 'wards-changed')
      return userIds.filter((id) => linesByUser.has(id)).forEach(loadWards);
    pass(userIds, event);
    // A guardian's screens show their child's activity, so they reload whenever the child's do.
    const guardianIds = uniq(compact(userIds.map((id) => wards.guardianOf.get(id))));
    if (guardianIds.length > 0 && event.type !== 'read') pass(guardianIds, { type: 'changed' });
  });

  // Apps catch up whenever they connect, so closing makes good whatever this process misses.
  fanOut.incoming.on('lost', () => {
    for (const { socket } of [...linesByUser.values()].flat()) socket.close(CLOSE_CODES.tryAgain);
  });

  async function accept(socket: WebSocket, userId: string, token: string): Promise<void> {
    if (!fanOut.isListening()) return socket.close(CLOSE_CODES.tryAgain);
    if (linesOf(userId).length >= MOST_SOCKETS_PER_USER) {
      return socket.close(CLOSE_CODES.overLimit, t('Letcord is open in too many places.'));
    }
    const line = new Line(service, socket, token);
    linesByUser.set(userId, [...linesOf(userId), line]);
    socket.on('close', () => {
      const others = linesOf(userId).filter((other) => other !== line);
      if (others.length > 0) linesByUser.set(userId, others);
      else {
        linesByUser.delete(userId);
        wards.forget(userId);
      }
    });
    // The sign-in may have ended between the gate and here, where nothing was listening for it.
    await Promise.all([line.checkSignIn(), loadWards(userId)]);
    line.send({ type: 'ready', userId });
  }

  // Open to blocked accounts too: a waiting youth learns of their guardian's approval here.
  app.get(LIVE_PATH, { websocket: true, config: { access: 'account' } }, (socket, request) =>
    accept(socket, request.viewer!.id, presentedToken(request)!),
  );
}
