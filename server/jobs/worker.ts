import { sql } from 'drizzle-orm';
import { Logger, parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Area, Sweep } from '../area';
import { contextOf, inTransaction, type Runtime } from '../context';
import { unwrapQueryError } from '../db/errors';

export const JOBS_AT_ONCE = 3;

/** The queue itself waits four hours before it takes jobs back from a process that died. */
const releaseAbandonedJobs: Sweep = ({ db }) =>
  db.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs
      where task_identifier <> 'sweep'
      group by locked_by having max(locked_at) < now() - interval '2 minutes'))`);

/** One sweep's failure doesn't keep the others from running. */
export async function runSweeps(runtime: Runtime, areas: Area[]): Promise<void> {
  const failures: unknown[] = [];
  for (const sweep of [releaseAbandonedJobs, ...areas.flatMap((area) => area.sweeps ?? [])]) {
    await inTransaction(contextOf(runtime), sweep).catch((error) =>
      failures.push(unwrapQueryError(error)),
    );
  }
  if (failures.length > 0) throw new AggregateError(failures, failures.join('; '));
}

export function startWorker(runtime: Runtime, areas: Area[], pgPool: Pool): Promise<Runner> {
  const taskList: TaskList = { sweep: () => runSweeps(runtime, areas) };
  for (const job of areas.flatMap((area) => area.jobs ?? [])) {
    taskList[job.name] = (payload) =>
      job
        .run(contextOf(runtime), payload as never)
        .catch((error) => Promise.reject(unwrapQueryError(error)));
  }
  return run({
    pgPool,
    taskList,
    concurrency: JOBS_AT_ONCE,
    noHandleSignals: true,
    parsedCronItems: parseCronItems([
      { task: 'sweep', match: '* * * * *', options: { maxAttempts: 1, jobKey: 'sweep' } },
    ]),
    logger: new Logger(() => (level, message) => {
      runtime.log[level === 'error' ? 'error' : 'debug'](message);
    }),
  });
}
