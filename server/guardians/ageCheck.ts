import { ageOn } from '@core/age';
import { contradictsAge, type AgeRange } from '@core/age/storeRange';
import { dayIn } from '@core/time';
import { eq } from 'drizzle-orm';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { changeAccount } from '../standing/changeAccount';
import { ageChecks } from './tables';

export async function isAgeCheckDue({ db }: Context, viewer: Viewer): Promise<boolean> {
  return (await db.$count(ageChecks, eq(ageChecks.userId, viewer.id))) === 0;
}

/** Only the first answer counts, so a relative's phone can later neither block nor unblock anyone. */
export async function answerAgeCheck(ctx: Context, viewer: Viewer, range: AgeRange): Promise<void> {
  const [first] = await ctx.db
    .insert(ageChecks)
    .values({ ...range, userId: viewer.id, checkedAt: ctx.now })
    .onConflictDoNothing()
    .returning();
  const age = ageOn(dayIn(viewer.city.timeZone, ctx.now), viewer.birthDate);
  if (first && contradictsAge(range, age)) await changeAccount(ctx, viewer.id, { kind: 'held' });
}
