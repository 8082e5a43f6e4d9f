import { Refusal } from '@core/api/errors';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, gte, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { preparedQuery, type Given } from '../db/prepared';
import { digest } from './secrets';
import { throttles } from './tables';

export interface Allowance {
  name: string;
  uses: number;
  minutes: number;
  /** What the user is told once it is spent. */
  reason: () => string;
}

export const MINUTES_IN_DAY = 24 * 60;

const keyOf = (allowance: Allowance, subject: string): string =>
  digest(`${allowance.name}:${subject}`);

const countUses = preparedQuery(
  (db, { keyHashes, resetsAt, now }: Given<{ keyHashes: string[]; resetsAt: Date; now: Date }>) => {
    const hasLapsed = sql`${throttles.resetsAt} <= ${now}`;
    return db
      .insert(throttles)
      .select(sql`select unnest(${keyHashes}::text[]), 1, ${resetsAt}`)
      .onConflictDoUpdate({
        target: throttles.keyHash,
        set: {
          uses: sql`case when ${hasLapsed} then 1 else ${throttles.uses} + 1 end`,
          resetsAt: sql`case when ${hasLapsed} then excluded.resets_at else ${throttles.resetsAt} end`,
        },
      })
      .returning({ uses: throttles.uses });
  },
);

/** Counts one use for each, across all processes, and refuses past the allowance. A rollback uncounts it. */
export async function spendAllowance(
  { db, now }: Context,
  allowance: Allowance,
  ...subjects: string[]
): Promise<void> {
  const spent = await countUses(db, {
    keyHashes: subjects.map((subject) => keyOf(allowance, subject)),
    resetsAt: addMinutes(now, allowance.minutes),
    now,
  });
  if (spent.some(({ uses }) => uses > allowance.uses))
    throw new Refusal('too_many', allowance.reason());
}

/** Refuses as the next use would, and counts nothing. */
export async function requireAllowance(
  { db, now }: Context,
  allowance: Allowance,
  subject: string,
): Promise<void> {
  const isSpent = and(
    eq(throttles.keyHash, keyOf(allowance, subject)),
    gt(throttles.resetsAt, now),
    gte(throttles.uses, allowance.uses),
  );
  if ((await db.$count(throttles, isSpent)) > 0) throw new Refusal('too_many', allowance.reason());
}

export async function resetAllowance(
  { db }: Context,
  allowance: Allowance,
  subject: string,
): Promise<void> {
  await db.delete(throttles).where(eq(throttles.keyHash, keyOf(allowance, subject)));
}
