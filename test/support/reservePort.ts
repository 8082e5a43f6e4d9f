import getPort from 'get-port';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** Above the ports that `fetch` refuses, and below those that the system hands out. */
const [FIRST_PORT, PORT_COUNT] = [11_000, 21_000];

/**
 * A port that stays free until it is used, and through a restart. One that the system picks could
 * go to anyone meanwhile, so that one is held, and stands for this.
 */
export async function reservePort() {
  const holder = createServer().listen(0, '127.0.0.1').unref();
  await once(holder, 'listening');
  const held = (holder.address() as AddressInfo).port;
  return getPort({ host: '127.0.0.1', port: FIRST_PORT + (held % PORT_COUNT) });
}
