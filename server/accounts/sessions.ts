import { addDays } from 'date-fns/addDays';
import { and, eq, gt, ne, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import { cities } from '../cities/tables';
import type { Context } from '../context';
import { preparedOnce } from '../db/prepared';
import { digest, randomToken } from './secrets';
import { sessions, users } from './tables';
import { toViewer, viewerColumns, type Viewer } from './viewer';

export const SESSION_DAYS = 180;

/** Returns the token; only its hash is stored. */
export async function openSession({ db, now }: Context, userId: string): Promise<string> {
  const token = randomToken();
  await db
    .insert(sessions)
    .values({ tokenHash: digest(token), userId, expiresAt: addDays(now, SESSION_DAYS) });
  return token;
}

// Plain SQL, since blocks are a later area.
export const HAS_BLOCKS = sql<boolean>`(exists (select from blocks where blocker_id = users.id)
  or exists (select from blocks where blocked_id = users.id))`;

const sessionQuery = preparedOnce((db) =>
  db
    .select({ ...viewerColumns, hasBlocks: HAS_BLOCKS })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .innerJoin(cities, eq(cities.id, users.cityId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('now')),
      ),
    )
    .prepare('viewer_for_token'),
);

/** For a single read, the viewer also says whether they have blocks, which spares `limitText` its query. */
export async function viewerForToken(
  { db, now }: Context,
  token: string,
  { isForOneRead }: { isForOneRead?: boolean } = {},
): Promise<Viewer | null> {
  const [row] = await sessionQuery(db).execute({ tokenHash: digest(token), now });
  if (!row) return null;
  return toViewer(isForOneRead ? row : omit(row, ['hasBlocks']), now);
}

export async function endSession(ctx: Context, token: string): Promise<void> {
  const ended = await ctx.db
    .delete(sessions)
    .where(eq(sessions.tokenHash, digest(token)))
    .returning();
  ctx.tell(
    ended.map(({ userId }) => userId),
    { type: 'sessions-ended' },
  );
}

export async function endAllSessions(
  ctx: Context,
  userId: string,
  keptToken: string = '',
): Promise<void> {
  await ctx.db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), ne(sessions.tokenHash, digest(keptToken))));
  ctx.tell([userId], { type: 'sessions-ended' });
}
