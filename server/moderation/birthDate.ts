import { ageOn, poolForAge, YOUNGEST_AGE } from '@core/age';
import { Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { dayIn, type Day } from '@core/time';
import { loadViewer, type Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { requireVersion } from '../repeats/versions';
import { recordAction } from '../reports/recordAction';
import { changeAccount } from '../standing/changeAccount';
import { requireVisibleAccount } from './visibleAccounts';
import { requireNonOperator } from './standing';

export async function correctBirthDate(
  ctx: Context,
  operator: Viewer,
  userId: string,
  { birthDate, note, version }: { birthDate: Day; note: string; version?: number },
): Promise<void> {
  requireVersion(version, (await requireVisibleAccount(ctx, userId)).version);
  const user = await loadViewer(ctx, userId);
  const today = dayIn(user.city.timeZone, ctx.now);
  const age = ageOn(today, birthDate);
  if (age < YOUNGEST_AGE) {
    throw new Refusal(
      'invalid',
      t('Nobody under {age} may have an account. Delete it instead.', { age: YOUNGEST_AGE }),
      'birthDate',
    );
  }
  if (poolForAge(age) === 'youth') await requireNonOperator(ctx, userId);
  await changeAccount(ctx, userId, { kind: 'birthDateSettled', birthDate });
  // Neither date is kept here, since the log outlives the account.
  const kind = birthDate === user.birthDate ? 'birthDateConfirmed' : 'birthDateCorrected';
  await recordAction(ctx, operator, { kind, userId, note });
}
