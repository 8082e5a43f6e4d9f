import { sql } from 'drizzle-orm';
import type { Context } from '../context';

/** Work that is retried until it succeeds. A payload holds ids only: no name, address or code. */
export interface Job<Payload> {
  name: string;
  run: (ctx: Context, payload: Payload) => Promise<void>;
}

/** Queues a job in the caller's transaction, so that it exists only if that commits. */
export async function enqueue<Payload>(
  ctx: Context,
  job: Job<Payload>,
  payload: Payload,
  afterSeconds: number = 0,
): Promise<void> {
  await ctx.db.execute(
    sql`select graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)}::json,
      run_at => now() + make_interval(secs => ${afterSeconds}))`,
  );
}
