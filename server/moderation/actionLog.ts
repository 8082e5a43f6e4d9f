import type { Page } from '@core/api/fields';
import type { LoggedAction } from '@core/api/moderation';
import { and, desc, getTableColumns, lt, sql, type SQL } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import { z } from 'zod';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { PAGE_LIMIT, readCursor, toPage } from '../db/paging';
import { wordAction } from '../reports/actionKinds';
import { operatorActions } from '../reports/tables';
import { nameSubjects } from './nameSubjects';
import { describeAccounts, isOthersCase } from './visibleAccounts';

export async function listActions(
  ctx: Context,
  operator: Viewer,
  { cursor, only }: { cursor?: string; only?: SQL },
): Promise<Page<LoggedAction>> {
  const before = readCursor(cursor, z.int32().positive());
  const rows = await ctx.db
    .select({
      ...getTableColumns(operatorActions),
      // A colleague's reason may name whoever reported the reader.
      note: sql<string>`case when ${isOthersCase(operator, operatorActions.userId)} or ${operatorActions.operatorId} = ${operator.id}
        then ${operatorActions.note} else '' end`,
    })
    .from(operatorActions)
    .where(and(only, before ? lt(operatorActions.id, before) : undefined))
    .orderBy(desc(operatorActions.id))
    .limit(PAGE_LIMIT);
  const accounts = await describeAccounts(
    ctx,
    rows.flatMap(({ operatorId, userId }) => [operatorId, userId]),
  );
  const subjects = await nameSubjects(ctx, compact(rows.map(({ subjectId }) => subjectId)));
  return toPage(
    rows.map(({ id, kind, values, note, userId, subjectId, operatorId, createdAt }) => ({
      id,
      note,
      text: compact([
        wordAction({ kind, values }, userId ? accounts[userId].name : undefined),
        subjectId && subjects.get(subjectId),
      ]).join(': '),
      operatorName: operatorId && accounts[operatorId].name,
      createdAt: createdAt.toISOString(),
    })),
    ({ id }) => id,
  );
}
