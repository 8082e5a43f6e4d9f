import type { AgeBand, Pool } from '@core/age';
import { and, eq, sql } from 'drizzle-orm';
import { toAccount, type Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { rankEntries, seasonEntries } from './tables';

/** Where this player's points from this pool are listed now. */
export function listedBand(player: Viewer, pool: Pool, now: Date): { band: AgeBand | null } {
  return { band: player.pool === pool && player.isPlayer ? toAccount(player, now).ageBand : null };
}

/** Lists a player's points in the band of their age. Without a sport, or from the other pool, they stay unlisted. */
export async function placeRankEntries({ db, now }: Context, player: Viewer): Promise<void> {
  const own = listedBand(player, player.pool, now).band;
  for (const table of [rankEntries, seasonEntries]) {
    const band = sql`case when ${table.pool} = ${player.pool} then ${own} end`;
    await db
      .update(table)
      .set({ band })
      .where(and(eq(table.userId, player.id), sql`${table.band} is distinct from ${band}`));
  }
}
