import { LARGEST_FRAME_BYTES } from '@core/api/live';
import type { WebsocketPluginOptions } from '@fastify/websocket';

// A phone that has lost its signal never answers a close, and must not hold up a restart.
const options = { maxPayload: LARGEST_FRAME_BYTES, closeTimeout: 2000 };

export const socketOptions: WebsocketPluginOptions = {
  options,
  // A broken or oversized frame is the sender's fault, and `ws` is closing with the code for it.
  errorHandler(err, socket, request) {
    request.log.debug({ err }, 'A socket failed');
    socket.close();
  },
};
