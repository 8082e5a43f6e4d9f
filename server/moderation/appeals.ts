import type { Appeal } from '@core/api/appeals';
import { notFound } from '@core/api/errors';
import type { Page } from '@core/api/fields';
import type { AccountSummary } from '@core/api/moderation';
import { t } from '@core/language';
import { and, desc, eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm';
import { accountMailJob } from '../accounts/accountMail';
import { users } from '../accounts/tables';
import { MINUTES_IN_DAY, spendAllowance, type Allowance } from '../accounts/throttle';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { instantAndId, PAGE_LIMIT, readCursor, toPage } from '../db/paging';
import { enqueue } from '../jobs/queue';
import { requireVersion, versionOf } from '../repeats/versions';
import { recordAction } from '../reports/recordAction';
import { appeals } from '../reports/tables';
import { describeAccounts, isOthersCase } from './visibleAccounts';

const APPEALS: Allowance = {
  name: 'appeals',
  uses: 5,
  minutes: MINUTES_IN_DAY,
  reason: () => t('You’ve written to us five times today. Try again tomorrow.'),
};

const IS_UNANSWERED = isNull(appeals.answer);

export const awaitsAnswerBy = (operator: Viewer): SQL | undefined =>
  and(IS_UNANSWERED, isOthersCase(operator, appeals.userId));

const appealColumns = { ...getTableColumns(appeals), version: versionOf(appeals.text) };

const toAppeal = (row: typeof appeals.$inferSelect & { version: number }): Appeal => ({
  ...row,
  sentAt: row.sentAt.toISOString(),
});

export async function sendAppeal(ctx: Context, viewer: Viewer, text: string): Promise<void> {
  await spendAllowance(ctx, APPEALS, viewer.id);
  await ctx.db
    .insert(appeals)
    .values({ userId: viewer.id, text, sentAt: ctx.now })
    .onConflictDoUpdate({ target: appeals.userId, targetWhere: IS_UNANSWERED, set: { text } });
}

/** An answer given before the present suspension or hold was about something else, and is left out. */
export async function latestAppeal({ db }: Context, userId: string): Promise<Appeal | null> {
  const isCurrent = sql`(${appeals.answeredAt} < greatest(${users.suspendedAt}, ${users.ageMismatchAt})) is not true`;
  const [latest] = await db
    .select(appealColumns)
    .from(appeals)
    .innerJoin(users, eq(users.id, appeals.userId))
    .where(and(eq(appeals.userId, userId), isCurrent))
    .orderBy(desc(appeals.sentAt))
    .limit(1);
  return latest ? toAppeal(latest) : null;
}

export async function listAppeals(
  ctx: Context,
  operator: Viewer,
  cursor?: string,
): Promise<Page<Appeal & { sender: AccountSummary }>> {
  const after = readCursor(cursor, instantAndId);
  const rows = await ctx.db
    .select(appealColumns)
    .from(appeals)
    .where(
      and(awaitsAnswerBy(operator), after && sql`(${appeals.sentAt}, ${appeals.id}) > ${after}`),
    )
    .orderBy(appeals.sentAt, appeals.id)
    .limit(PAGE_LIMIT);
  const accounts = await describeAccounts(
    ctx,
    rows.map(({ userId }) => userId),
  );
  return toPage(
    rows.map((row) => ({ ...toAppeal(row), sender: accounts[row.userId] })),
    ({ sentAt, id }) => [sentAt, id],
  );
}

export async function answerAppeal(
  ctx: Context,
  operator: Viewer,
  appealId: string,
  { note: answer, version }: { note: string; version?: number },
): Promise<void> {
  const [answered] = await ctx.db
    .update(appeals)
    .set({ answer, answeredAt: ctx.now })
    .where(and(eq(appeals.id, appealId), awaitsAnswerBy(operator)))
    .returning(appealColumns);
  if (!answered) throw notFound('message');
  requireVersion(version, answered.version);
  const { userId } = answered;
  await enqueue(ctx, accountMailJob, { userId, about: 'answered' });
  await recordAction(ctx, operator, { userId, kind: 'appealAnswered', note: answer });
  ctx.tell([userId], { type: 'changed' });
}
