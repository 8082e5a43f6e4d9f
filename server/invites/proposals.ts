/** Another time or court. An agreed match stays where it is until all who agreed want the move. */
import { Refusal } from '@core/api/errors';
import type { ProposalForm, YesOrNo } from '@core/api/invites';
import {
  ANSWERS_WITH_PLACE,
  changedRefusal,
  movesAtOnce,
  proposalRefusal,
  stillIn,
  timeRefusal,
  weekMoveRefusal,
} from '@core/invites';
import { t } from '@core/language';
import { hasStarted, isImminent, type Timed } from '@core/schedule';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import { spendAllowance } from '../accounts/throttle';
import type { Context } from '../context';
import type { ViewerRef } from '../visibility/reach';
import { INVITE_ALLOWANCE } from './createPlan';
import { announce, flagAnswer, isParticipantRow, type InviteNoticeKind } from './news';
import { loadInviteRow, lockInvite } from './load';
import { isVisibleTo } from './participation';
import type { InviteRow } from './read';
import { requireCourtFor } from './requireCourtFor';
import { invites, seats, weeklyGames } from './tables';
import { tellGuardians } from './tellGuardians';

const HAS_DECLINED = eq(seats.answer, 'declined');

interface Move {
  startsAt: Date;
  courtId: string | null;
}

export async function reviseInvite(
  { db }: Context,
  { id }: InviteRow,
  changes: Partial<typeof invites.$inferInsert>,
): Promise<void> {
  await db
    .update(invites)
    .set({ ...changes, version: sql`${invites.version} + 1` })
    .where(eq(invites.id, id));
}

/** Ends any proposal: with a move if one is given, and else with the match where it was. */
export async function closeProposal(ctx: Context, row: InviteRow, move?: Move): Promise<void> {
  await reviseInvite(ctx, row, { ...move, proposedStartsAt: null, proposedCourtId: null });
  await ctx.db
    .update(seats)
    .set({ wantsMove: false, ...(move && { startsAt: move.startsAt, isReminded: false }) })
    .where(eq(seats.inviteId, row.id));
  // Whoever has said no to an invite doesn't learn where the others will meet instead.
  if (move && !row.opening)
    await ctx.db.delete(seats).where(and(eq(seats.inviteId, row.id), HAS_DECLINED));
}

/** Its "{when}" is the new time, and it is urgent if either time is near. */
function announceMove(
  ctx: Context,
  row: InviteRow,
  actorId: string,
  move: Timed,
  kind: InviteNoticeKind,
): Promise<void> {
  const isUrgent = [row, move].some((match) => isImminent(match, ctx.now));
  const moved = { ...row, startsAt: new Date(move.startsAt) };
  return announce(ctx, moved, actorId, kind, { isUrgent });
}

/** Every answer stands. */
export async function moveMatch(
  ctx: Context,
  row: InviteRow,
  actorId: string,
  move: Move,
): Promise<void> {
  await closeProposal(ctx, row, move);
  await tellGuardians(ctx, row);
  const kind = +move.startsAt === +row.startsAt ? 'matchCourtChanged' : 'matchTimeChanged';
  await announceMove(ctx, row, actorId, move, kind);
}

async function moveOneDate(
  ctx: Context,
  row: InviteRow,
  hostId: string,
  move: Move,
): Promise<void> {
  const [usual] = await ctx.db
    .select()
    .from(weeklyGames)
    .where(eq(weeklyGames.id, row.opening!.gameId));
  const refusal = usual && weekMoveRefusal(row.city.timeZone, usual.day, move.startsAt);
  if (refusal) throw refusal;
  await moveMatch(ctx, row, hostId, move);
}

/**
 * An invite that moves at once is turned round: its other players must answer it. A group's game
 * can't wait for everyone, so it moves as its host says.
 */
export async function proposeAnotherTime(
  ctx: Context,
  viewer: ViewerRef,
  inviteId: string,
  form: ProposalForm,
): Promise<void> {
  const { db, now } = ctx;
  await spendAllowance(ctx, INVITE_ALLOWANCE, viewer.id);
  const { row, invite } = await lockInvite(ctx, viewer, inviteId, isVisibleTo(viewer));
  const currentCourtId = row.court?.id ?? null;
  const { courtId = currentCourtId, version = row.version } = form;
  const startsAt = new Date(form.startsAt);
  const refusal =
    proposalRefusal(invite, now) ?? changedRefusal(invite, version) ?? timeRefusal(startsAt, now);
  if (refusal) throw refusal;
  const isSameTime = +startsAt === +row.startsAt;
  const isKnown = (known: Pick<InviteRow, 'court'> & Timed): boolean =>
    +startsAt === +new Date(known.startsAt) && courtId === (known.court?.id ?? null);
  if (compact([row, invite.proposal]).some(isKnown))
    throw new Refusal('invalid', t('Choose a different time or court.'), 'startsAt');
  await requireCourtFor(ctx, row.sport, courtId, currentCourtId);
  if (row.opening?.isGroup) return moveOneDate(ctx, row, viewer.id, { startsAt, courtId });

  const needsAgreement = !movesAtOnce(invite);
  if (needsAgreement)
    await reviseInvite(ctx, row, { proposedStartsAt: startsAt, proposedCourtId: courtId });
  else await closeProposal(ctx, row, { startsAt, courtId });
  await db
    .update(seats)
    .set({
      ...(needsAgreement ? { wantsMove: false } : { answer: 'waiting' }),
      box: 'received',
      listedAt: now,
      isSeen: false,
    })
    .where(and(eq(seats.inviteId, inviteId), inArray(seats.answer, ANSWERS_WITH_PLACE)));
  await db
    .update(seats)
    .set({
      ...(needsAgreement ? { wantsMove: true } : { answer: 'accepted' }),
      box: 'sent',
      isSeen: true,
    })
    .where(isParticipantRow(inviteId, viewer.id));
  const kind = isSameTime ? 'courtProposed' : 'timeProposed';
  await announceMove(ctx, row, viewer.id, { startsAt }, kind);
}

/** One no ends the proposal. From someone who had wanted the move, it takes it back. */
export async function answerProposal(
  ctx: Context,
  viewer: ViewerRef,
  row: InviteRow,
  answer: YesOrNo,
): Promise<void> {
  await flagAnswer(ctx, row.id, viewer.id);
  await ctx.db
    .update(seats)
    .set({ wantsMove: answer === 'accepted', isSeen: true })
    .where(isParticipantRow(row.id, viewer.id));
  if (answer === 'accepted') return settleProposal(ctx, viewer, row);
  await closeProposal(ctx, row);
  await announce(ctx, row, viewer.id, 'proposalDeclined');
}

/** After an answer or a leaving: moves the match once all want it, and drops a proposal that none do. */
export async function settleProposal(
  ctx: Context,
  actor: ViewerRef,
  before: InviteRow,
): Promise<void> {
  const { proposal } = before;
  if (!proposal || hasStarted(proposal, ctx.now)) return;
  const row = await loadInviteRow(ctx, before.id);
  const players = stillIn(row.players);
  ctx.tell(
    players.map(({ id }) => id),
    { type: 'changed' },
  );
  if (row.isCancelled || !players.some(({ wantsMove }) => wantsMove))
    return closeProposal(ctx, row);
  if (players.some(({ answer, wantsMove }) => answer === 'accepted' && !wantsMove)) return;

  await ctx.db
    .update(seats)
    .set({ answer: 'accepted' })
    .where(and(eq(seats.inviteId, row.id), seats.wantsMove, eq(seats.answer, 'waiting')));
  const move = { startsAt: new Date(proposal.startsAt), courtId: proposal.court?.id ?? null };
  await moveMatch(ctx, row, actor.id, move);
}
