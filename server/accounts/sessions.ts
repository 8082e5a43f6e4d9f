import { addDays } from 'date-fns/addDays';
import { and, eq, gt, ne, sql } from 'drizzle-orm';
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

const sessionQuery = preparedOnce((db) =>
  db
    .select(viewerColumns)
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

export async function viewerForToken({ db, now }: Context, token: string): Promise<Viewer | null> {
  const [row] = await sessionQuery(db).execute({ tokenHash: digest(token), now });
  return row ? toViewer(row, now) : null;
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
