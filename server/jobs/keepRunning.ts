import { sql } from 'drizzle-orm';
import { noop, retry } from 'es-toolkit';
import { run, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import { EventEmitter } from 'node:events';
import type { Runtime } from '../context';
import { unwrapQueryError } from '../db/errors';

const RETRY_MS = 250;
/** Far more than can finish while the outcome of one is on its way to the database. */
const OUTCOMES_KEPT = 1000;

export interface Workers {
  /** Finishes the jobs under way. */
  stop: () => Promise<void>;
}

interface StartedRunner {
  stop: () => void;
  stopped: Promise<void>;
  /** Removes the jobs that it did, and frees the others that it still holds. */
  handBack: () => Promise<void>;
}

async function startRunner({ transact }: Runtime, options: RunnerOptions): Promise<StartedRunner> {
  const events: WorkerEvents = new EventEmitter();
  let poolId: string;
  let doneIds: string[] = [];
  events.on('pool:create', ({ workerPool }) => (poolId = workerPool.id));
  events.on('job:success', ({ job }) => (doneIds = [...doneIds.slice(-OUTCOMES_KEPT), job.id]));
  const runner = await run({
    ...options,
    events,
    noHandleSignals: true,
    // Unbatched, an outcome that can't be recorded ends the process. Batched, it ends the runner.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  const stop = (): void => void runner.stop().catch(noop);
  // The request may have taken a job, and its answer been lost. The pause lets the other workers' fail too.
  events.once('worker:getJob:error', () => setTimeout(stop, RETRY_MS));
  // Not `runner.promise`, which never settles once a second batch has followed one that failed.
  const workersEnded = new Promise((resolve) => {
    events.once('pool:gracefulShutdown:complete', resolve);
    events.once('pool:gracefulShutdown:error', resolve);
  });
  return {
    stop,
    stopped: workersEnded.then(stop),
    handBack: () =>
      transact(async (db) => {
        await db.execute(sql`select graphile_worker.force_unlock_workers(array[${poolId}])`);
        await db.execute(sql`select graphile_worker.complete_jobs(${sql.param(doneIds)})`);
      }),
  };
}

/** A runner stops when it loses the database. Once that is back, this settles its jobs and starts another. */
export async function keepRunning(runtime: Runtime, options: RunnerOptions): Promise<Workers> {
  let current = await startRunner(runtime, options);
  let isStopping = false;
  const untilStopping = { delay: RETRY_MS, shouldRetry: () => !isStopping };

  async function restartAfterEachStop(): Promise<void> {
    for (;;) {
      await current.stopped;
      await retry(current.handBack, untilStopping);
      if (isStopping) return;
      current = await retry(() => startRunner(runtime, options), untilStopping);
      if (isStopping) current.stop();
    }
  }

  const ended = restartAfterEachStop().catch((error) =>
    runtime.log.warn({ err: unwrapQueryError(error) }, 'Jobs stopped without the database'),
  );
  return {
    stop() {
      isStopping = true;
      current.stop();
      return ended;
    },
  };
}
