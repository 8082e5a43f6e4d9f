/** "Ask my guardian": a youth points at a court or an event, and the guardian takes it from there. */
import { notFound, Refusal } from '@core/api/errors';
import { nameOfSubject, type ChildRequest, type GuardianRequest } from '@core/api/guardians';
import { t } from '@core/language';
import { firstName } from '@core/text';
import { and, desc, eq, getTableColumns, inArray, not, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { courtVisibleTo } from '../courts/lookup';
import { courts } from '../courts/tables';
import type { NoticeContent } from '../notices/kinds';
import { notifyGuardians } from '../notices/notifyGuardians';
import { loadVisible } from '../tournaments/access';
import { entryPlayers, tournaments } from '../tournaments/tables';
import { childRequests } from './tables';

const MOST_OPEN_REQUESTS = 20;

const IS_ENTERED = sql`exists (select from ${entryPlayers}
  where (tournament_id, user_id) = (child_requests.subject_id, child_requests.child_id))`;

/** Refuses a court or event that the youth can't see. */
async function noticeFor(
  ctx: Context,
  youth: Viewer,
  { subject, subjectId }: GuardianRequest,
): Promise<NoticeContent<'actorId'>> {
  if (subject === 'tournament')
    return { kind: 'childAsksForEvent', event: await loadVisible(ctx, youth, subjectId) };
  const [court] = await ctx.db
    .select({ id: courts.id, name: courts.name })
    .from(courts)
    .where(and(eq(courts.id, subjectId), courtVisibleTo(youth)));
  if (!court) throw notFound(subject);
  return { kind: 'childAsksForCourt', court };
}

/** Asking again for the same thing changes nothing. */
export async function askGuardian(
  ctx: Context,
  youth: Viewer,
  request: GuardianRequest,
): Promise<void> {
  if (youth.pool !== 'youth') throw new Refusal('forbidden', t('This is for youth accounts only.'));
  const notice = await noticeFor(ctx, youth, request);
  const [added] = await ctx.db
    .insert(childRequests)
    .values({ ...request, childId: youth.id, askedAt: ctx.now })
    .onConflictDoNothing()
    .returning();
  if (!added) return;
  if (
    (await ctx.db.$count(childRequests, eq(childRequests.childId, youth.id))) > MOST_OPEN_REQUESTS
  ) {
    throw new Refusal(
      'too_many',
      t('Your guardian has {most} of your requests to look at first.', {
        most: MOST_OPEN_REQUESTS,
      }),
    );
  }
  await notifyGuardians(ctx, [youth.id], notice, () => '/guardian');
}

export async function listRequests({ db }: Context, guardian: Viewer): Promise<ChildRequest[]> {
  const rows = await db
    .select({
      ...getTableColumns(childRequests),
      name: users.name,
      court: { id: courts.id, name: courts.name },
      event: { id: tournaments.id, name: tournaments.fullName },
    })
    .from(childRequests)
    .innerJoin(users, eq(users.id, childRequests.childId))
    .leftJoin(courts, eq(courts.id, childRequests.subjectId))
    .leftJoin(tournaments, eq(tournaments.id, childRequests.subjectId))
    .where(and(eq(users.guardianId, guardian.id), not(IS_ENTERED)))
    .orderBy(desc(childRequests.askedAt));
  return rows.map((row) => ({
    ...row,
    childName: firstName(row.name),
    subjectName: nameOfSubject(row),
  }));
}

/** They are out of sight already. This keeps one from coming back if the entry is later withdrawn. */
export function closeEnteredRequests({ db }: Context): Promise<unknown> {
  return db.delete(childRequests).where(IS_ENTERED);
}

export async function closeRequest({ db }: Context, guardian: Viewer, id: string): Promise<void> {
  const children = db.select({ id: users.id }).from(users).where(eq(users.guardianId, guardian.id));
  const [closed] = await db
    .delete(childRequests)
    .where(and(eq(childRequests.id, id), inArray(childRequests.childId, children)))
    .returning();
  if (!closed) throw notFound('request');
}
