import { REQUEST_ID_HEADER, type Endpoint } from '@core/api/endpoint';
import { Refusal } from '@core/api/errors';
import { t, tError } from '@core/language';
import { eq, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { createHmac } from 'node:crypto';
import { z } from 'zod';
import type { Context } from '../context';
import { LONGEST_WAIT_MS } from '../db/connect';
import { lockByName } from '../db/lockByName';
import { preparedOnce, preparedQuery, type Given } from '../db/prepared';
import { queuePerCaller } from '../queues';
import { seal, unseal } from './seal';
import { answeredRequests } from './tables';

export const requestIdHeader = z.looseObject({
  [REQUEST_ID_HEADER]: z.uuid(tError('An Idempotency-Key is a UUID.')).optional(),
});

/** Signing up and in are left out: their codes work once by themselves. */
export function takesRequestId({ method, access, changesNothing }: Endpoint): boolean {
  return method !== 'GET' && access !== 'public' && !changesNothing;
}

const answeredQuery = preparedOnce((db) =>
  db
    .select()
    .from(answeredRequests)
    .where(eq(answeredRequests.keyHash, sql.placeholder('keyHash')))
    .prepare('answered_request'),
);

const keepAnswer = preparedQuery((db, row: Given<typeof answeredRequests.$inferSelect>) =>
  db.insert(answeredRequests).values(row).onConflictDoNothing(),
);

/** The database's lock ends with a transaction, so it doesn't hold for a route that opens its own. */
const amongRepeats = queuePerCaller({
  name: 'earlier-try',
  atOnce: 1,
  longestWaitMs: LONGEST_WAIT_MS,
});

/** Does a write once, and gives its repeats the same answer. A refusal isn't kept, so a repeat tries again. */
export async function answerOnce(
  { db, now }: Context,
  contract: Endpoint,
  { viewer, headers, method, url, body }: FastifyRequest,
  write: () => Promise<unknown>,
): Promise<unknown> {
  const requestId = headers[REQUEST_ID_HEADER];
  if (!requestId || !viewer || !takesRequestId(contract)) return write();
  const derive = (text: string): Buffer =>
    createHmac('sha256', `${viewer.id}:${requestId}`).update(text).digest();
  const keyHash = derive('key').toString('base64url');
  const requestHash = derive(JSON.stringify([method, url, body])).toString('base64url');

  return amongRepeats(keyHash, async () => {
    await lockByName(db, keyHash);
    const [earlier] = await answeredQuery(db).execute({ keyHash });
    if (earlier?.requestHash === requestHash) return unseal(derive('answer'), earlier.sealedAnswer);
    if (earlier) {
      throw new Refusal(
        'conflict',
        t(
          'Your first try did go through, without these changes. Send this again only if you want both.',
        ),
      );
    }
    const answer = contract.reply!.parse(await write());
    const sealedAnswer = seal(derive('answer'), answer);
    await keepAnswer(db, { keyHash, requestHash, sealedAnswer, answeredAt: now });
    return answer;
  });
}
