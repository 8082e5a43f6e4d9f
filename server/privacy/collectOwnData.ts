import { getTableName } from 'drizzle-orm';
import { MINUTES_IN_DAY, spendAllowance, type Allowance } from '../accounts/throttle';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { TREATMENTS } from './treatments';

const EXPORTS: Allowance = {
  name: 'exports',
  uses: 5,
  minutes: MINUTES_IN_DAY,
  reason: 'You can download your data five times a day. Try again tomorrow.',
};

/** The user's rows, under the name of each table that has any. */
export async function collectOwnData(
  ctx: Context,
  user: Viewer,
): Promise<Record<string, object[]>> {
  await spendAllowance(ctx, EXPORTS, user.id);
  const exported: Record<string, object[]> = {};
  for (const { table, onExport } of TREATMENTS.flatMap(({ tables }) => tables).reverse()) {
    const rows = typeof onExport === 'function' ? await onExport(ctx, user) : [];
    if (rows.length > 0) exported[getTableName(table)] = rows;
  }
  return exported;
}
