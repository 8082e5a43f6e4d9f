/** "Ask my guardian": a youth points at a court or an event, and the guardian takes it from there. */
import { notFound, Refusal } from '@core/api/errors';
import type { ChildRequest, GuardianErrand } from '@core/api/guardians';
import { firstName } from '@core/text';
import { and, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { courtVisibleTo } from '../courts/lookup';
import { courts } from '../courts/tables';
import { notifyGuardians } from '../notices/notifyGuardians';
import { loadVisible } from '../tournaments/access';
import { tournaments } from '../tournaments/tables';
import { childRequests } from './tables';

const MOST_OPEN_REQUESTS = 20;

const NOTICES: Record<GuardianErrand['subject'], string> = {
  court: '{name} asks you to contact a court.',
  tournament: '{name} asks you to enter them in an event.',
};

async function requireVisible(
  ctx: Context,
  youth: Viewer,
  { subject, subjectId }: GuardianErrand,
): Promise<void> {
  if (subject === 'tournament') return void (await loadVisible(ctx, youth, subjectId));
  const found = await ctx.db.$count(courts, and(eq(courts.id, subjectId), courtVisibleTo(youth)));
  if (found === 0) throw notFound(subject);
}

/** Asking again for the same thing changes nothing. */
export async function askGuardian(
  ctx: Context,
  youth: Viewer,
  errand: GuardianErrand,
): Promise<void> {
  if (youth.pool !== 'youth') throw new Refusal('forbidden', 'This is for youth accounts only.');
  await requireVisible(ctx, youth, errand);
  const [added] = await ctx.db
    .insert(childRequests)
    .values({ ...errand, childId: youth.id, askedAt: ctx.now })
    .onConflictDoNothing()
    .returning();
  if (!added) return;
  if (
    (await ctx.db.$count(childRequests, eq(childRequests.childId, youth.id))) > MOST_OPEN_REQUESTS
  ) {
    throw new Refusal(
      'too_many',
      `Your guardian has ${MOST_OPEN_REQUESTS} of your requests to look at first.`,
    );
  }
  await notifyGuardians(ctx, [youth.id], NOTICES[errand.subject], () => '/guardian');
}

export async function listRequests({ db }: Context, guardian: Viewer): Promise<ChildRequest[]> {
  const subjectName = sql<string>`coalesce(${courts.name}, ${tournaments.name}, 'An event that was deleted')`;
  const rows = await db
    .select({ ...getTableColumns(childRequests), subjectName, name: users.name })
    .from(childRequests)
    .innerJoin(users, eq(users.id, childRequests.childId))
    .leftJoin(courts, eq(courts.id, childRequests.subjectId))
    .leftJoin(tournaments, eq(tournaments.id, childRequests.subjectId))
    .where(eq(users.guardianId, guardian.id))
    .orderBy(desc(childRequests.askedAt));
  return rows.map((row) => ({ ...row, childName: firstName(row.name) }));
}

export async function closeRequest({ db }: Context, guardian: Viewer, id: string): Promise<void> {
  const children = db.select({ id: users.id }).from(users).where(eq(users.guardianId, guardian.id));
  const [closed] = await db
    .delete(childRequests)
    .where(and(eq(childRequests.id, id), inArray(childRequests.childId, children)))
    .returning();
  if (!closed) throw notFound('request');
}
