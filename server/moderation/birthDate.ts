import { ageOn, bandForAge, poolForAge, YOUNGEST_AGE } from '@core/age';
import { Refusal } from '@core/api/errors';
import { dayIn, daysAfter, type Day } from '@core/time';
import { eq } from 'drizzle-orm';
import { endAllSessions } from '../accounts/sessions';
import { users } from '../accounts/tables';
import { loadViewer, type Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { applyYouthRulesToCourts } from '../courts/leaving';
import { enterBand } from '../guardians/growingUp';
import { enqueue } from '../jobs/queue';
import { accountMailJob } from '../privacy/accountMail';
import { clearTables } from '../privacy/deletion';
import { clubTreatments } from '../privacy/treatments/club';
import { tournamentsTreatments } from '../privacy/treatments/tournaments';
import { recordAction } from '../reports/recordAction';
import { requireInSight } from './parties';
import { requireNonOperator } from './standing';

/** Ends what only an adult may be, for one who turns out to be a youth. */
async function endAdultRoles(ctx: Context, user: Viewer): Promise<void> {
  await requireNonOperator(ctx, user.id);
  await applyYouthRulesToCourts(ctx, user);
  await clearTables(ctx, user, [clubTreatments, tournamentsTreatments]);
  await ctx.db
    .update(users)
    .set({ memberUntil: new Date(0) })
    .where(eq(users.id, user.id));
  await endAllSessions(ctx, user.id);
}

export async function correctBirthDate(
  ctx: Context,
  operator: Viewer,
  userId: string,
  { birthDate, note }: { birthDate: Day; note: string },
): Promise<void> {
  await requireInSight(ctx, userId);
  const user = await loadViewer(ctx, userId);
  const today = dayIn(user.city.timeZone, ctx.now);
  const age = ageOn(today, birthDate);
  if (age < YOUNGEST_AGE) {
    throw new Refusal(
      'invalid',
      `Nobody under ${YOUNGEST_AGE} may have an account. Delete it instead.`,
      'birthDate',
    );
  }
  if (user.pool === 'adult' && poolForAge(age) === 'youth') await endAdultRoles(ctx, user);
  await ctx.db
    .update(users)
    .set({ birthDate, ageMismatchAt: null, bandReviewOn: daysAfter(today, 1) })
    .where(eq(users.id, userId));
  await enterBand(ctx, user, bandForAge(age));
  await enqueue(ctx, accountMailJob, { userId, about: 'birthDate' });
  // Neither date is kept here, since the log outlives the account.
  const verb = birthDate === user.birthDate ? 'Confirmed' : 'Corrected';
  await recordAction(ctx, operator, { wording: `${verb} the birth date of {name}`, userId, note });
}
