import { sql } from 'drizzle-orm';
import type { TestServer } from '../../support/server';

/** How many jobs of this name are waiting, running or due another try. */
export async function countJobs(server: TestServer, name: string) {
  const { rowCount } = await server.act(({ db }) =>
    db.execute(sql`select from graphile_worker.jobs where task_identifier = ${name}`),
  );
  return rowCount;
}
