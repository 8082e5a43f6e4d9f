import { and, eq, gt, inArray, not } from 'drizzle-orm';
import type { Context } from '../../context';
import { callOffInvite } from '../../invites/withdraw';
import { invites } from '../../invites/tables';
import { fixtures } from '../tables';

/** Calls off the times that players arranged for an event's fixtures: for all, or those that pass the test. */
export async function callOffPlans(
  ctx: Context,
  tournamentId: string,
  isOff: (no: number) => boolean = () => true,
): Promise<void> {
  const coming = await ctx.db
    .select({ inviteId: invites.id, no: fixtures.no })
    .from(fixtures)
    .innerJoin(invites, eq(invites.fixtureId, fixtures.id))
    .where(
      and(
        eq(fixtures.tournamentId, tournamentId),
        gt(invites.startsAt, ctx.now),
        not(invites.isCancelled),
      ),
    )
    .orderBy(invites.id);
  for (const { inviteId, no } of coming) if (isOff(no)) await callOffInvite(ctx, inviteId);
}

/** The organiser's new time replaces all that the fixture's players had arranged, past times too. */
export async function overrulePlans(
  ctx: Context,
  tournamentId: string,
  ...nos: number[]
): Promise<void> {
  await callOffPlans(ctx, tournamentId, (no) => nos.includes(no));
  await ctx.db
    .update(invites)
    .set({ fixtureId: null })
    .from(fixtures)
    .where(
      and(
        eq(fixtures.tournamentId, tournamentId),
        inArray(fixtures.no, nos),
        eq(invites.fixtureId, fixtures.id),
        not(invites.isCancelled),
      ),
    );
}
