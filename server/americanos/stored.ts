/** Reads Americanos with their players. */
import { notFound } from '@core/api/errors';
import { IDLE_HOURS, isOver } from '@core/tournament/americano';
import { addHours } from 'date-fns/addHours';
import { and, desc, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { PAGE_LIMIT } from '../db/paging';
import { americanoPlayers, americanos } from './tables';

export type StoredPlayer = Pick<
  typeof americanoPlayers.$inferSelect,
  'id' | 'userId' | 'name' | 'hasLeft'
>;
export type StoredAmericano = typeof americanos.$inferSelect & { players: StoredPlayer[] };

// In the same statement as the rounds, which name them.
const players = sql<StoredPlayer[]>`(select json_agg(json_build_object(
    'id', player.id, 'userId', user_id, 'name', name, 'hasLeft', has_left) order by position)
  from ${americanoPlayers} player where americano_id = americanos.id)`;

/** Enough for a page, the latest first. */
export async function findAmericanos(
  { db, now }: Context,
  which: SQL | undefined,
): Promise<StoredAmericano[]> {
  const rows = await db
    .select({ ...getTableColumns(americanos), players })
    .from(americanos)
    .where(which)
    .orderBy(desc(americanos.startedAt), desc(americanos.id))
    .limit(PAGE_LIMIT);
  return rows.map((row) => {
    const isAbandoned = !isOver(row) && addHours(row.changedAt, IDLE_HOURS) <= now;
    return isAbandoned ? { ...row, isCutShort: true } : row;
  });
}

export async function readAmericano(ctx: Context, ...which: SQL[]): Promise<StoredAmericano> {
  const [found] = await findAmericanos(ctx, and(...which));
  if (!found) throw notFound('event');
  return found;
}
