import type { AgeBand, Pool } from '@core/age';
import { and, eq, sql } from 'drizzle-orm';
import { toAccount, type Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { rankEntries } from './tables';

/** Where this player's points from this pool are listed now. */
export function bandingOf(player: Viewer, pool: Pool, now: Date): { band: AgeBand | null } {
  return { band: player.pool === pool ? toAccount(player, now).ageBand : null };
}

/** Lists a player's points in the band of their age. Those from the other pool stay, in no ranking. */
export async function placeRankEntries({ db, now }: Context, player: Viewer): Promise<void> {
  const band = sql`case when ${rankEntries.pool} = ${player.pool} then ${toAccount(player, now).ageBand} end`;
  await db
    .update(rankEntries)
    .set({ band })
    .where(
      and(eq(rankEntries.userId, player.id), sql`${rankEntries.band} is distinct from ${band}`),
    );
}
