import type { LiveCall } from '@core/api/live';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { WebSocketServer } from 'ws';

/** A stand-in for the server's socket, with no database: it answers every call and echoes each message. */
export async function startEchoSocket() {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  const numbers = new Map<string, number>();

  const echo = {
    url: `ws://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** Every call that has arrived, repeats included. */
    calls: [] as LiveCall[],
    connections: 0,
    /** Closes new sockets before they are ready. */
    isDown: false,
    /** Takes calls and says nothing, like a connection that died without closing. */
    isMute: false,
    /** The error to answer a call with, if any. */
    refuse: (_call: LiveCall): object | undefined => undefined,
    cut: () => server.clients.forEach((socket) => socket.terminate()),
    stop() {
      echo.cut();
      return new Promise((resolve) => server.close(resolve));
    },
  };

  function messageFor({ id, to, text }) {
    numbers.set(id, numbers.get(id) ?? numbers.size + 1);
    return {
      id,
      text,
      threadId: to.threadId ?? to.playerId,
      number: numbers.get(id),
      sender: { id: 'echo', name: 'Echo', photoId: null },
      inviteId: null,
      sentAt: new Date().toISOString(),
    };
  }

  server.on('connection', (socket) => {
    echo.connections++;
    if (echo.isDown) return socket.close(1013);
    const send = (frame: object) => socket.send(JSON.stringify(frame));
    send({ type: 'ready', userId: 'echo' });
    socket.on('message', (data) => {
      const { ref, ...call } = JSON.parse(String(data));
      echo.calls.push(call);
      if (echo.isMute) return;
      const error = echo.refuse(call);
      if (error) return send({ type: 'refused', ref, error });
      const message = call.type === 'send' ? messageFor(call) : null;
      if (message) send({ type: 'message', message, isDirect: true });
      send({ type: 'answered', ref, reply: message });
    });
  });
  return echo;
}
