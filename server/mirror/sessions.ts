import { notFound } from '@core/api/errors';
import { id as anId, instant, type Page } from '@core/api/fields';
import type { MirrorSession, MirrorSessionListItem } from '@core/api/mirror';
import { t } from '@core/language';
import { countByType } from '@core/mirror/strokes';
import { and, desc, eq, lte, sql, type SQL } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import { MINUTES_IN_DAY, spendAllowance, type Allowance } from '../accounts/throttle';
import type { Context } from '../context';
import { PAGE_LIMIT, readCursor, toPage } from '../db/paging';
import { mirrorSessions } from './tables';

export const UPLOADS: Allowance = {
  name: 'mirror-uploads',
  uses: 100,
  minutes: MINUTES_IN_DAY,
  reason: () => t('That’s a lot of sessions for one day. Send this one tomorrow.'),
};

const isSession = (userId: string, id: string): SQL | undefined =>
  and(eq(mirrorSessions.userId, userId), eq(mirrorSessions.id, id));

const spanOf = (row: {
  startedAt: Date;
  endedAt: Date;
}): Pick<MirrorSession, 'startedAt' | 'endedAt'> => ({
  startedAt: row.startedAt.toISOString(),
  endedAt: row.endedAt.toISOString(),
});

/** A session that went on after a crash is sent again, longer; a late, shorter copy changes nothing. */
export async function saveSession(
  ctx: Context,
  userId: string,
  id: string,
  session: MirrorSession,
): Promise<void> {
  await spendAllowance(ctx, UPLOADS, userId);
  const values = {
    ...session,
    startedAt: new Date(session.startedAt),
    endedAt: new Date(session.endedAt),
    strokes: sortBy(session.strokes, ['t']),
    counts: countByType(session.strokes),
  };
  await ctx.db
    .insert(mirrorSessions)
    .values({ ...values, userId, id })
    .onConflictDoUpdate({
      target: [mirrorSessions.userId, mirrorSessions.id],
      set: values,
      setWhere: lte(mirrorSessions.endedAt, values.endedAt),
    });
}

export async function listSessions(
  { db }: Context,
  userId: string,
  cursor?: string,
): Promise<Page<MirrorSessionListItem>> {
  const { id, startedAt, endedAt, counts } = mirrorSessions;
  const after = readCursor(cursor, z.tuple([instant, anId]));
  const rows = await db
    .select({ id, startedAt, endedAt, counts })
    .from(mirrorSessions)
    .where(
      and(
        eq(mirrorSessions.userId, userId),
        after && sql`(${startedAt}, ${id}) < (${after[0]}, ${after[1]})`,
      ),
    )
    .orderBy(desc(startedAt), desc(id))
    .limit(PAGE_LIMIT);
  return toPage(
    rows.map((row) => ({ ...row, ...spanOf(row) })),
    (item) => [item.startedAt, item.id],
  );
}

export async function loadSession(
  { db }: Context,
  userId: string,
  id: string,
): Promise<MirrorSession> {
  const [row] = await db.select().from(mirrorSessions).where(isSession(userId, id));
  if (!row) throw notFound('session');
  return { ...row, ...spanOf(row) };
}

export async function removeSession({ db }: Context, userId: string, id: string): Promise<void> {
  const removed = await db
    .delete(mirrorSessions)
    .where(isSession(userId, id))
    .returning({ id: mirrorSessions.id });
  if (removed.length === 0) throw notFound('session');
}
