import { sql } from 'drizzle-orm';
import { retry } from 'es-toolkit';
import type { Context } from '../context';
import { isUnreachable } from '../db/errors';

const RETRY_MS = 250;
const LONGEST_OUTAGE_MS = 20_000;

/** Lower goes first. Bulk jobs also have workers of their own, so nothing else waits behind them. */
export const PRIORITIES = { sweep: -2, awaited: -1, prompt: 0, bulk: 1 };

/** Work that is retried until it succeeds. A payload holds ids only: no name, address or code. */
export interface Job<Payload> {
  name: string;
  /** `awaited` if someone can't go on without it, `bulk` if it comes by the thousand. Otherwise `prompt`. */
  pace?: 'awaited' | 'prompt' | 'bulk';
  run: (ctx: Context, payload: Payload) => Promise<void>;
}

/** Queues a job, or one for each payload, in the caller's transaction, so that it exists only if that commits. */
export async function enqueue<Payload>(
  ctx: Context,
  { name, pace = 'prompt' }: Job<Payload>,
  payloads: NoInfer<Payload> | NoInfer<Payload>[],
  afterSeconds: number = 0,
  /** It takes the place of a waiting job with this key. */
  key: string | null = null,
): Promise<void> {
  await ctx.db.execute(
    sql`select graphile_worker.add_job(${name}, payload, priority => ${PRIORITIES[pace]},
        run_at => now() + make_interval(secs => ${afterSeconds}), job_key => ${key})
      from json_array_elements(${JSON.stringify([payloads].flat())}) as payload`,
  );
}

/** For use by a job. It outlasts a short outage, after which the keyed job would run for nothing. */
export async function dequeue({ db }: Context, key: string): Promise<void> {
  await retry(() => db.execute(sql`select graphile_worker.remove_job(${key})`), {
    delay: RETRY_MS,
    shouldRetry: isUnreachable,
    signal: AbortSignal.timeout(LONGEST_OUTAGE_MS),
  });
}
