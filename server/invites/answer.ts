import { notFound, Refusal } from '@core/api/errors';
import type { InviteAnswer } from '@core/api/invites';
import { changedRefusal, closedRefusal } from '@core/invites';
import { t } from '@core/language';
import { or } from 'drizzle-orm';
import type { Context } from '../context';
import type { ViewerRef } from '../visibility/reach';
import { sayInOrOut } from './games/inOrOut';
import { announce, flagAnswer, isParticipantRow } from './news';
import { cancelInvite, giveUpPlace } from './places';
import { answerProposal, reviseInvite, settleProposal } from './proposals';
import { lockInvite } from './load';
import { isVisibleTo, mayHaveLeft } from './participation';
import { seats } from './tables';
import { tellGuardians } from './tellGuardians';

/** A player who is already in answers the match's proposal instead. */
export async function answerInvite(
  ctx: Context,
  viewer: ViewerRef,
  inviteId: string,
  { answer, version }: InviteAnswer,
): Promise<void> {
  const mayBeSeen = or(isVisibleTo(viewer), mayHaveLeft(viewer));
  const { row, invite } = await lockInvite(ctx, viewer, inviteId, mayBeSeen);
  if (!invite.me && answer === 'declined') return;
  if (!invite.me) throw notFound('match');
  if (invite.opening?.isGroup || invite.me.answer === 'requested')
    return sayInOrOut(ctx, viewer, { row, invite }, { answer, version });
  const changed = changedRefusal(invite, version);
  if (changed) throw changed;
  if (invite.proposal && invite.me.answer === 'accepted')
    return answerProposal(ctx, viewer, row, answer);
  // A second try whose first got through.
  if (invite.me.answer === answer && invite.status === answer) return;
  const refusal = closedRefusal(invite, ctx.now);
  if (refusal) throw refusal;
  // The same, while a fixture's other players have yet to answer.
  if (invite.fixture && invite.me.answer === answer) return;
  if (invite.me.answer !== 'waiting')
    throw new Refusal('conflict', t('This invite isn’t waiting for your answer.'));

  if (answer === 'accepted') {
    await ctx.db
      .update(seats)
      .set({ answer, isSeen: true })
      .where(isParticipantRow(inviteId, viewer.id));
    // Or the same yes from a second device would be taken for a yes to the proposal.
    if (invite.proposal) await reviseInvite(ctx, row, {});
    await tellGuardians(ctx, row);
  } else {
    await giveUpPlace(ctx, row, viewer.id);
    // Nobody else can take a place in a fixture.
    if (row.fixture) await cancelInvite(ctx, inviteId);
  }
  await flagAnswer(ctx, inviteId, viewer.id);
  await announce(ctx, row, viewer.id, answer === 'accepted' ? 'inviteAccepted' : 'inviteDeclined');
  await settleProposal(ctx, viewer, row);
}
