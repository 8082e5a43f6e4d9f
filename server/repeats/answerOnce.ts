import { Refusal } from '@core/api/errors';
import { eq, sql } from 'drizzle-orm';
import { createHmac } from 'node:crypto';
import type { Context } from '../context';
import { preparedOnce } from '../db/prepared';
import { takeTurns } from '../db/takeTurns';
import { seal, unseal } from './seal';
import { answeredRequests } from './tables';

export interface IdentifiedRequest {
  userId: string;
  requestId: string;
  /** Its method, address and body. */
  content: unknown;
}

const answeredQuery = preparedOnce((db) =>
  db
    .select()
    .from(answeredRequests)
    .where(eq(answeredRequests.keyHash, sql.placeholder('keyHash')))
    .prepare('answered_request'),
);

/** Does a write once, and gives its repeats the same answer. A refusal isn't kept, so a repeat tries again. */
export async function answerOnce(
  { db, now }: Context,
  { userId, requestId, content }: IdentifiedRequest,
  write: () => Promise<unknown>,
): Promise<unknown> {
  const derive = (text: string): Buffer =>
    createHmac('sha256', `${userId}:${requestId}`).update(text).digest();
  const keyHash = derive('key').toString('base64url');
  const requestHash = derive(JSON.stringify(content)).toString('base64url');

  await takeTurns(db, keyHash);
  const [earlier] = await answeredQuery(db).execute({ keyHash });
  if (earlier?.requestHash === requestHash) return unseal(derive('answer'), earlier.sealedAnswer);
  if (earlier) {
    throw new Refusal(
      'conflict',
      'Your first try did go through, without these changes. Send this again only if you want both.',
    );
  }
  const answer = await write();
  await db
    .insert(answeredRequests)
    .values({ keyHash, requestHash, sealedAnswer: seal(derive('answer'), answer), answeredAt: now })
    .onConflictDoNothing();
  return answer;
}
