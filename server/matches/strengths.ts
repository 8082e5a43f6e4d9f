/** Keeps the stored levels in step with the results that stand, away from any player's request. */
import { measureLevels, type FixedLevels } from '@core/level';
import type { Sport } from '@core/profile';
import { and, desc, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import { inTransaction, type Context } from '../context';
import { enqueue, type Job } from '../jobs/queue';
import { listings, staleLevels } from '../players/tables';
import { loadCircle, RESULTS_PER_CIRCLE, type Circle } from './circle';
import { strengths } from './tables';

const STALE_PER_RUN = 500;
/** About half a second's work, which is as long as one transaction should take. */
const RESULTS_PER_RUN = 4 * RESULTS_PER_CIRCLE;

export const strengthColumns = {
  level: strengths.mu,
  uncertainty: strengths.sigma,
  matches: strengths.matches,
  opponents: strengths.opponents,
  lastDay: strengths.lastDay,
};

/** One parameter, however long the list. */
const isAmong = (column: SQLWrapper, values: unknown[]): SQL =>
  sql`${column} = any(${sql.param(values)})`;

async function loadFixedLevels(
  { db }: Context,
  sport: Sport,
  userIds: string[],
): Promise<FixedLevels> {
  const rows = await db
    .select({ userId: strengths.userId, level: strengths.mu, lastDay: strengths.lastDay })
    .from(strengths)
    .where(and(isAmong(strengths.userId, userIds), eq(strengths.sport, sport)));
  return new Map(rows.map((row) => [row.userId, row]));
}

async function loadSelfRated(
  { db }: Context,
  sport: Sport,
  userIds: string[],
): Promise<Map<string, number>> {
  const rows = await db
    .select({ userId: listings.userId, level: listings.level })
    .from(listings)
    .where(and(isAmong(listings.userId, userIds), eq(listings.sport, sport)));
  return new Map(rows.map(({ userId, level }) => [userId, level]));
}

/** Only someone who has the sport on their profile keeps a level in it, so no former user does. */
async function measureCircle(ctx: Context, sport: Sport, circle: Circle): Promise<void> {
  const { members, beyond, results } = circle;
  const fixed = await loadFixedLevels(ctx, sport, beyond);
  const free = [...members, ...beyond.filter((id) => !fixed.has(id))];
  const selfRated = await loadSelfRated(ctx, sport, free);
  const measured = measureLevels(results, (id) => selfRated.get(id), fixed);
  const [kept, without] = partition(members, (id) => measured.has(id) && selfRated.has(id));
  const rows = JSON.stringify(kept.map((id) => ({ id, ...measured.get(id) })));
  await ctx.db.execute(sql`
    with gone as (delete from ${strengths} where ${isAmong(strengths.userId, without)} and sport = ${sport})
    insert into ${strengths} (user_id, mu, sigma, matches, opponents, last_day, sport)
    select *, ${sport} from json_to_recordset(${rows})
      as measured(id uuid, level float8, uncertainty float8, matches int, opponents int, "lastDay" date)
    on conflict (user_id, sport) do update set (mu, sigma, matches, opponents, last_day) =
      (excluded.mu, excluded.sigma, excluded.matches, excluded.opponents, excluded.last_day)`);
}

/** The members who were measured together with everyone that they have met. */
function innerMembers({ members, results }: Circle): Set<string> {
  const [all, inner] = [new Set(members), new Set(members)];
  for (const onCourt of results.map(({ a, b }) => [...a, ...b])) {
    if (onCourt.some((id) => !all.has(id))) for (const id of onCourt) inner.delete(id);
  }
  return inner;
}

/** The newest changes go first, so that a backlog doesn't hold them up. What is left goes to a job. */
export async function measureStaleLevels(
  ctx: Context,
  resultsPerCircle: number = RESULTS_PER_CIRCLE,
): Promise<void> {
  const { db } = ctx;
  const lock = await db.execute(sql`select where pg_try_advisory_xact_lock(hashtext('levels'))`);
  if (lock.rowCount === 0) return;

  // Read before any result is, so a change that this run misses keeps its own row.
  const stale = await db
    .select()
    .from(staleLevels)
    .orderBy(desc(staleLevels.id))
    .limit(STALE_PER_RUN);
  let waiting = stale;
  for (let work = 0; waiting.length > 0 && work < RESULTS_PER_RUN;) {
    const [{ userId, sport }] = waiting;
    const circle = await loadCircle(ctx, { userId, sport }, resultsPerCircle);
    await measureCircle(ctx, sport, circle);
    const fresh = innerMembers(circle).add(userId);
    const [done, rest] = partition(waiting, (row) => row.sport === sport && fresh.has(row.userId));
    await db.delete(staleLevels).where(
      isAmong(
        staleLevels.id,
        done.map(({ id }) => id),
      ),
    );
    waiting = rest;
    work += circle.results.length;
  }
  if (waiting.length > 0 || stale.length === STALE_PER_RUN)
    await enqueue(ctx, measureLevelsJob, {});
}

export const measureLevelsJob: Job<object> = {
  name: 'measure_levels',
  pace: 'bulk',
  run: (ctx) => inTransaction(ctx, measureStaleLevels),
};
