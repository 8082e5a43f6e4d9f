import type { PlanForm } from '@core/api/invites';
import { INVITES_PER_DAY, timeRefusal, type Opening } from '@core/invites';
import { t } from '@core/language';
import { pick } from 'es-toolkit';
import { MINUTES_IN_DAY, spendAllowance, type Allowance } from '../accounts/throttle';
import type { Viewer } from '../accounts/viewer';
import { requireCity } from '../cities/lookup';
import type { Context } from '../context';
import { loadInviteRow } from './load';
import type { InviteRow } from './read';
import { requireCourtFor } from './requireCourtFor';
import { invites, seats } from './tables';

export const INVITE_ALLOWANCE: Allowance = {
  name: 'invites',
  uses: INVITES_PER_DAY,
  minutes: MINUTES_IN_DAY,
  reason: () => t('You’ve arranged a lot of matches today. Try again tomorrow.'),
};

/** Creates an invite that so far holds only its host. */
export async function createPlan(
  ctx: Context,
  host: Viewer,
  form: PlanForm & { fixtureId?: string },
  opening?: Opening,
): Promise<InviteRow> {
  const startsAt = new Date(form.startsAt);
  const refusal = timeRefusal(startsAt, ctx.now);
  if (refusal) throw refusal;
  await spendAllowance(ctx, INVITE_ALLOWANCE, host.id);
  await requireCourtFor(ctx, form.sport, form.courtId);
  const city = form.cityId ? await requireCity(ctx, form.cityId) : host.city;
  const [{ id }] = await ctx.db
    .insert(invites)
    .values({
      ...pick(form, ['sport', 'discipline', 'courtId', 'note', 'fixtureId']),
      ...opening,
      startsAt,
      hostId: host.id,
      cityId: city.id,
      pool: host.pool,
      createdAt: ctx.now,
    })
    .returning({ id: invites.id });
  await ctx.db.insert(seats).values({
    inviteId: id,
    userId: host.id,
    side: 'a',
    answer: 'accepted',
    startsAt,
    box: 'sent',
    listedAt: ctx.now,
    isSeen: true,
  });
  ctx.tell([host.id], { type: 'changed' });
  return loadInviteRow(ctx, id);
}
