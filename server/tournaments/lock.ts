/** Every change of an event, its entries or its fixtures starts here, so they run one at a time, in all its categories. */
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { readEvent } from './recent';
import type { StoredEvent } from './stored';
import { tournaments } from './tables';

export const eventIdOf = (categoryId: string): SQL =>
  sql`(select event_id from tournaments where id = ${categoryId})`;

export const NEW_REVISION = sql`gen_random_uuid()`;

async function lock(ctx: Context, id: string, revision: SQL): Promise<StoredEvent> {
  const [locked] = await ctx.db
    .update(tournaments)
    .set({ revision })
    .where(eq(tournaments.id, eventIdOf(id)))
    .returning({ id: tournaments.id });
  const event = await readEvent(ctx, id);
  // The first category can be removed while this waits for its row.
  return locked?.id === event.eventId ? event : lock(ctx, id, revision);
}

export function lockEvent(ctx: Context, id: string): Promise<StoredEvent> {
  return lock(ctx, id, NEW_REVISION);
}

/** For a change to fixtures, after which nobody has to read the rest again. Any other needs `saveEvent`. */
export function lockFixtures(ctx: Context, id: string): Promise<StoredEvent> {
  return lock(ctx, id, sql`revision`);
}
