import { sql } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import { Logger, parseCronItems, type Task, type TaskList } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Area, Sweep } from '../area';
import { contextOf, inTransaction, type Runtime } from '../context';
import { unwrapQueryError } from '../db/errors';
import { Undeliverable } from '../delivery/message';
import type { Parts } from '../parts';
import { keepRunning, type Workers } from './keepRunning';
import { PRIORITIES, type Job } from './queue';

const PROMPT_JOBS_AT_ONCE = 4;
const BULK_JOBS_AT_ONCE = 3;

/** Each of the two runners listens on one, and they share the third. */
export const QUEUE_CONNECTIONS = 3;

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

function keyingMessages(parts: Parts, key: string): Parts {
  const { mailer, sms } = parts;
  return {
    ...parts,
    mailer: { send: (mail) => mailer.send({ key, ...mail }) },
    sms: sms && { send: (message) => sms.send({ key, ...message }) },
  };
}

function taskFor(runtime: Runtime, { name, run }: Job<never>): Task {
  return async (payload, { job }) => {
    const parts = keyingMessages(runtime.parts, `${job.id} ${job.created_at.getTime()}`);
    try {
      await run(contextOf({ ...runtime, parts }), payload as never);
    } catch (err) {
      if (!(err instanceof Undeliverable)) throw unwrapQueryError(err);
      runtime.log.warn({ err, job: name }, 'A message was refused for good');
    }
  };
}

export async function startWorker(runtime: Runtime, areas: Area[], pgPool: Pool): Promise<Workers> {
  const jobs = areas.flatMap((area) => area.jobs ?? []);
  const [bulk, others] = partition(jobs, ({ pace }) => pace === 'bulk');
  const tasksFor = (some: Job<never>[]): TaskList =>
    Object.fromEntries(some.map((job) => [job.name, taskFor(runtime, job)]));
  const logger = new Logger(() => (level, message) => {
    runtime.log[level === 'error' ? 'error' : 'debug'](message);
  });
  const sweepOptions = { maxAttempts: 1, jobKey: 'sweep', priority: PRIORITIES.sweep };
  const runners = await Promise.all([
    keepRunning(runtime, {
      pgPool,
      logger,
      concurrency: PROMPT_JOBS_AT_ONCE,
      taskList: { ...tasksFor(others), sweep: () => runSweeps(runtime, areas) },
      parsedCronItems: parseCronItems([
        { task: 'sweep', match: runtime.parts.isSweepDue, options: sweepOptions },
      ]),
    }),
    keepRunning(runtime, {
      pgPool,
      logger,
      concurrency: BULK_JOBS_AT_ONCE,
      taskList: tasksFor(bulk),
      parsedCronItems: [],
    }),
  ]);
  return {
    async stop() {
      await Promise.all(runners.map((runner) => runner.stop()));
    },
  };
}
