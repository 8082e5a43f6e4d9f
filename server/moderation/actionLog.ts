import type { Page } from '@core/api/fields';
import type { LoggedAction } from '@core/api/moderation';
import { and, desc, lt, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import { PAGE_LIMIT, readCursor, toPage } from '../db/paging';
import { operatorActions } from '../reports/tables';
import { describeParties } from './parties';

export async function listActions(
  ctx: Context,
  { cursor, only }: { cursor?: string; only?: SQL },
): Promise<Page<LoggedAction>> {
  const before = readCursor(cursor, z.int32().positive());
  const rows = await ctx.db
    .select()
    .from(operatorActions)
    .where(and(only, before ? lt(operatorActions.id, before) : undefined))
    .orderBy(desc(operatorActions.id))
    .limit(PAGE_LIMIT);
  const parties = await describeParties(
    ctx,
    rows.flatMap(({ operatorId, userId }) => [operatorId, userId]),
  );
  return toPage(
    rows.map(({ id, wording, note, userId, operatorId, createdAt }) => ({
      id,
      note,
      text: userId ? wording.split('{name}').join(parties[userId].name) : wording,
      operatorName: operatorId && parties[operatorId].name,
      createdAt: createdAt.toISOString(),
    })),
    ({ id }) => id,
  );
}
