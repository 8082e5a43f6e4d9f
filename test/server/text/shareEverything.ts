/** Makes every link that the writer can have, so that their previews and pages are read too. */
import { linksApi } from '@core/api/links';
import { PARTNER_POSITION } from '@core/links';
import { sql } from 'drizzle-orm';
import type { TestServer, TestUser } from '../../support/server';

/** Returns the kinds that were made. */
export async function shareEverything(server: TestServer, writer: TestUser) {
  const { rows } = await server.act(({ db }) =>
    db.execute(sql`
      select 'profile' as kind, ${writer.id}::uuid as id, 0 as position
      union all select 'match', id, 0 from invites
      union all select 'event', id, 0 from tournaments
      union all select 'result', id, generate_series(0, ${PARTNER_POSITION}::int) from matches
      union all select 'draw', entry_id, seat from entry_players where user_id is null`),
  );
  const kinds = new Set();
  for (const { position, ...params } of rows) {
    const { ok } = await writer.send(linksApi.own, { params, query: { position } });
    if (ok) kinds.add(params.kind);
  }
  return kinds;
}
