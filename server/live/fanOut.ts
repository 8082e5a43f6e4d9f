import type { LiveEvent } from '@core/api/live';
import { chunk } from 'es-toolkit';
import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';

const CHANNEL = 'letcord_live';
// A notification holds at most 7,999 bytes.
const USERS_PER_NOTIFICATION = 150;

/** Carries live events to every server process, through PostgreSQL's NOTIFY. */
export interface FanOut {
  publish: (userIds: readonly string[], event: LiveEvent) => void;
  close: () => Promise<void>;
}

export async function openFanOut(pool: Pool, log: FastifyBaseLogger): Promise<FanOut> {
  let sent: Promise<unknown> = Promise.resolve();
  return {
    publish(userIds, event) {
      for (const to of chunk(userIds, USERS_PER_NOTIFICATION)) {
        sent = sent
          .then(() =>
            pool.query('select pg_notify($1, $2)', [CHANNEL, JSON.stringify({ to, event })]),
          )
          .catch((err) => log.warn({ err }, 'A live event was not sent'));
      }
    },
    async close() {
      await sent;
    },
  };
}
