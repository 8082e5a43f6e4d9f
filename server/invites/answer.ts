import { Refusal } from '@core/api/errors';
import type { InviteAnswer, TimeAndCourt } from '@core/api/invites';
import { changedRefusal, closedRefusal, proposalRefusal, timeRefusal } from '@core/invites';
import { and, eq } from 'drizzle-orm';
import { spendAllowance } from '../accounts/throttle';
import type { Context } from '../context';
import { requirePickableCourt } from '../courts/lookup';
import type { Onlooker } from '../visibility/reach';
import { announce, flagAnswer, seatIs, tellGuardiansOfYes } from './news';
import { giveUpPlace } from './places';
import { isInTouch, lockInvite } from './read';
import { INVITE_ALLOWANCE } from './createPlan';
import { invites, seats } from './tables';

export async function answerInvite(
  ctx: Context,
  viewer: Onlooker,
  inviteId: string,
  { answer, version }: InviteAnswer,
): Promise<void> {
  const { row, invite } = await lockInvite(ctx, viewer, inviteId, isInTouch(viewer));
  const changed = changedRefusal(invite, version);
  if (changed) throw changed;
  // A second try whose first got through.
  if (invite.me?.answer === answer && invite.status === answer) return;
  const refusal = closedRefusal(invite, ctx.now);
  if (refusal) throw refusal;
  if (invite.me?.answer !== 'waiting')
    throw new Refusal('conflict', 'This invite isn’t waiting for your answer.');

  if (answer === 'accepted') {
    await ctx.db.update(seats).set({ answer, isSeen: true }).where(seatIs(inviteId, viewer.id));
    await tellGuardiansOfYes(ctx, row, viewer.id);
  } else {
    await giveUpPlace(ctx, row, viewer.id);
  }
  await flagAnswer(ctx, inviteId, viewer.id);
  await announce(ctx, row, viewer.id, `{name} ${answer} the match on {when}.`);
}

/** Moves the invite itself, so its card in a chat stays true. Everyone else must say yes again. */
export async function proposeAnotherTime(
  ctx: Context,
  viewer: Onlooker,
  inviteId: string,
  proposal: TimeAndCourt,
): Promise<void> {
  const { db, now } = ctx;
  await spendAllowance(ctx, INVITE_ALLOWANCE, viewer.id);
  const { row, invite } = await lockInvite(ctx, viewer, inviteId, isInTouch(viewer));
  const startsAt = new Date(proposal.startsAt);
  const refusal = proposalRefusal(invite, now) ?? timeRefusal(startsAt, now);
  if (refusal) throw refusal;
  const currentCourtId = row.court?.id ?? null;
  const { courtId = currentCourtId } = proposal;
  if (+startsAt === +row.startsAt && courtId === currentCourtId)
    throw new Refusal('invalid', 'Choose a different time or court.', 'startsAt');
  await requirePickableCourt(ctx, courtId, currentCourtId);

  await db
    .update(invites)
    .set({ startsAt, courtId, version: row.version + 1 })
    .where(eq(invites.id, inviteId));
  // Whoever has said no doesn't learn where the others will meet instead.
  await db.delete(seats).where(and(eq(seats.inviteId, inviteId), eq(seats.answer, 'declined')));
  await db
    .update(seats)
    .set({
      startsAt,
      answer: 'waiting',
      box: 'received',
      listedAt: now,
      isSeen: false,
      isReminded: false,
    })
    .where(eq(seats.inviteId, inviteId));
  await db
    .update(seats)
    .set({ answer: 'accepted', box: 'sent', isSeen: true })
    .where(seatIs(inviteId, viewer.id));
  const wording =
    +startsAt === +row.startsAt
      ? '{name} proposed another court for {when}.'
      : '{name} proposed another time: {when}.';
  await announce(ctx, { ...row, startsAt }, viewer.id, wording);
}
