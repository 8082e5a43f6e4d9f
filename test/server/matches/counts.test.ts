import { counts, MATCH_STATUSES } from '@core/matches';
import { ENDINGS } from '@core/scoring';
import { MATCH_COUNTS } from '@server/matches/tables';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { serverForFile } from '../serverForFile';

const server = await serverForFile();

test('a match counts in SQL just when it does in core', async () => {
  const all = MATCH_STATUSES.flatMap((status) =>
    [...ENDINGS, 'unfinished'].map((ending) => ({ status, score: { ending } })),
  );
  const { rows } = await server.act(({ db }) =>
    db.execute(sql`select * from jsonb_to_recordset(${JSON.stringify(all)}) as matches (status text, score jsonb)
      where ${MATCH_COUNTS}`),
  );
  expect(rows).toEqual(all.filter(counts));
  expect(rows).toHaveLength(6);
});
