import { migrateDatabase } from '@server/db/migrate';
import { expect, onTestFinished, test } from 'vitest';
import { RELEASES, restoreDatabase, rowsOf } from '../../released/releases';

test.each([
  ['group', false],
  ['knockout', true],
])(
  'with a %s result in, whether a withdrawal of 1.0.0 keeps its place is %s',
  async (stage, kept) => {
    const { url, drop } = await restoreDatabase(RELEASES[0]);
    onTestFinished(drop);
    await rowsOf(
      url,
      `update entries set withdrawal_order = 1
      where tournament_id in (select tournament_id from fixtures where result is not null);
    update tournaments set status = 'running',
      plan = regexp_replace(plan::text, '"stage": "[a-z-]+"', '"stage": "${stage}"', 'g')::jsonb`,
    );
    await migrateDatabase(url, async () => {});
    expect(
      await rowsOf(
        url,
        'select distinct kept_place as kept from entries where withdrawal_order = 1',
      ),
    ).toEqual([{ kept }]);
  },
);
