/** What changes when an account's age band does. */
import { poolOfBand, type AgeBand, type Pool } from '@core/age';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { withdrawFromAll } from '../invites/withdraw';
import { withdrawUnconfirmedMatches } from '../matches/answers';
import { notify } from '../notices/notify';
import { leaveEvents } from '../tournaments/leaving';
import { releaseChildren } from './consent';
import { childRequests } from './tables';

async function dismissGuardian(ctx: Context, youth: Viewer): Promise<void> {
  const [{ guardianId }] = await ctx.db.select().from(users).where(eq(users.id, youth.id));
  await ctx.db.delete(childRequests).where(eq(childRequests.childId, youth.id));
  if (!guardianId) return;
  await notify(ctx, [guardianId], {
    wording: '{name} is an adult now, and your access to their account has ended.',
    actorId: youth.id,
    link: '/guardian',
  });
}

/** Chats, connections and rankings need no step: they follow the account's pool by themselves. */
async function crossLine(ctx: Context, user: Viewer, pool: Pool): Promise<void> {
  await withdrawFromAll(ctx, user);
  await leaveEvents(ctx, user.id);
  await withdrawUnconfirmedMatches(ctx, user.id);
  await (pool === 'adult' ? dismissGuardian(ctx, user) : releaseChildren(ctx, user));
  await ctx.db
    .update(users)
    .set({
      pool,
      guardianId: null,
      guardianEmail: null,
      guardianStatus: pool === 'youth' ? 'pending' : null,
    })
    .where(eq(users.id, user.id));
}

/** The caller has locked the account, and its birth date already puts it in this band. */
export async function enterBand(ctx: Context, user: Viewer, band: AgeBand): Promise<void> {
  const pool = poolOfBand(band);
  if (pool !== user.pool) await crossLine(ctx, user, pool);
  ctx.tell([user.id], { type: 'changed' });
}
