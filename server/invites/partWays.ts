import { and, ne, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Onlooker } from '../visibility/reach';
import { connections } from '../visibility/tables';
import { seats } from './tables';
import { withdrawFromAll } from './withdraw';

/** What a block undoes: the connection or request between the two, and their matches still to come. */
export async function partWays(ctx: Context, blocker: Onlooker, otherId: string): Promise<void> {
  // A decline stays, or blocking and unblocking would get round the wait after it.
  await ctx.db
    .delete(connections)
    .where(
      and(
        sql`(from_id, to_id) in ((${blocker.id}, ${otherId}), (${otherId}, ${blocker.id}))`,
        ne(connections.status, 'declined'),
      ),
    );
  await withdrawFromAll(
    ctx,
    blocker,
    sql`exists (select from ${seats} seat where seat.invite_id = seats.invite_id
      and seat.user_id = ${otherId} and seat.answer <> 'declined')`,
  );
}
