import { sql } from 'drizzle-orm';
import type { Context } from '../context';

/** Work that is retried until it succeeds. A payload holds ids only: no name, address or code. */
export interface Job<Payload> {
  name: string;
  run: (ctx: Context, payload: Payload) => Promise<void>;
}

/** Queues a job, or one for each payload, in the caller's transaction, so that it exists only if that commits. */
export async function enqueue<Payload>(
  ctx: Context,
  job: Job<Payload>,
  payloads: NoInfer<Payload> | NoInfer<Payload>[],
  afterSeconds: number = 0,
): Promise<void> {
  await ctx.db.execute(
    sql`select graphile_worker.add_job(${job.name}, payload, run_at => now() + make_interval(secs => ${afterSeconds}))
      from json_array_elements(${JSON.stringify([payloads].flat())}) as payload`,
  );
}
