/** "Download my data". It is read as it is sent, and holds no connection while its reader catches up. */
import { t } from '@core/language';
import { getTableName } from 'drizzle-orm';
import { Readable } from 'node:stream';
import { MINUTES_IN_DAY, spendAllowance, type Allowance } from '../accounts/throttle';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { batchesOf } from './treatment';
import { TREATMENTS } from './treatments';

export const EXPORTS: Allowance = {
  name: 'exports',
  uses: 5,
  minutes: MINUTES_IN_DAY,
  reason: () => t('You can download your data five times a day. Try again tomorrow.'),
};

/** One JSON object, with the user's rows under the name of each table that has any, a row to a line. */
async function* writeJson(ctx: Context, user: Viewer): AsyncGenerator<string> {
  yield `{"exportedAt":"${ctx.now.toISOString()}","tables":{`;
  let separator = '';
  for (const { table, onExport } of TREATMENTS.flatMap(({ tables }) => tables).reverse()) {
    if (typeof onExport !== 'function') continue;
    let hasRows = false;
    for await (const rows of batchesOf(onExport(ctx, user))) {
      if (rows.length === 0) continue;
      yield hasRows ? ',\n' : `${separator}\n"${getTableName(table)}":[\n`;
      yield rows.map((row) => JSON.stringify(row)).join(',\n');
      hasRows = true;
      separator = ',';
    }
    if (hasRows) yield '\n]';
  }
  yield '\n}}\n';
}

export async function exportOwnData(ctx: Context, user: Viewer): Promise<Readable> {
  await spendAllowance(ctx, EXPORTS, user.id);
  return Readable.from(writeJson(ctx, user), { objectMode: false });
}
