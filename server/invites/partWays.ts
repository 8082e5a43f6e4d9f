import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Onlooker } from '../visibility/reach';
import { disconnect } from './contacts/connect';
import { seats } from './tables';
import { withdrawFromAll } from './withdraw';

/** What a block undoes: the connection or request between the two, and their matches still to come. */
export async function partWays(ctx: Context, blocker: Onlooker, otherId: string): Promise<void> {
  await disconnect(ctx, blocker, otherId);
  await withdrawFromAll(
    ctx,
    blocker,
    sql`exists (select from ${seats} seat where seat.invite_id = seats.invite_id
      and seat.user_id = ${otherId} and seat.answer <> 'declined')`,
  );
}
