import { afterAll } from 'vitest';
import { startTestServer } from '../support/server';

/** One server for all the tests of a file. */
export async function serverForFile(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(options);
  afterAll(server.stop);
  return server;
}
