import type { FastifyInstance } from 'fastify';

const LONGEST_WAIT_MS = 10_000;

/** Answers the requests under way, then closes. Left alone, a browser would hold its connection open. */
export async function drain(app: FastifyInstance): Promise<void> {
  const closeIdle = setInterval(() => app.server.closeIdleConnections(), 50);
  const giveUp = setTimeout(() => app.server.closeAllConnections(), LONGEST_WAIT_MS);
  await app.close();
  clearInterval(closeIdle);
  clearTimeout(giveUp);
}
