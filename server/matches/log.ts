/** A player's own log of a match, and their corrections to it. */
import { notFound, Refusal } from '@core/api/errors';
import type { MatchForm, MatchReceipt } from '@core/api/matchShapes';
import { requireMatchScore } from '@core/api/scores';
import { hasGuest, playerIdsOf, type LineUp } from '@core/matches';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { compact, pick, uniq } from 'es-toolkit';
import { MINUTES_IN_DAY, spendAllowance, type Allowance } from '../accounts/throttle';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { requirePickableCourt } from '../courts/lookup';
import { takeTurns } from '../db/takeTurns';
import { requireReach } from '../visibility/reach';
import { lockOwnMatch, requireStep } from './answers';
import { hasDayBegun } from './hasDayBegun';
import { submitResult, type Telling } from './submit';
import { matchLogs, matchPlayers, type Match } from './tables';

const RESULTS_SENT: Allowance = {
  name: 'results',
  uses: 100,
  minutes: MINUTES_IN_DAY,
  reason: 'You’ve sent 100 results in a day. Send the rest tomorrow.',
};

function lineUpOf(viewer: Viewer, { partner, opponents }: MatchForm): LineUp {
  const lineUp = { a: compact([{ userId: viewer.id }, partner]), b: opponents };
  const [, ...others] = playerIdsOf(lineUp);
  const refusal = (reason: string): Refusal => new Refusal('invalid', reason, 'opponents');
  if (others.includes(viewer.id)) throw refusal('You can’t be your own opponent or partner.');
  if (uniq(others).length < others.length) throw refusal('A player can only be on court once.');
  if (lineUp.a.length !== lineUp.b.length) throw refusal('Doubles needs two players on each side.');
  return lineUp;
}

async function tellingOf(
  ctx: Context,
  viewer: Viewer,
  form: MatchForm,
  earlier?: Match,
): Promise<Telling> {
  const lineUp = lineUpOf(viewer, form);
  const score = requireMatchScore(form, form.format);
  // A guest's name is free text, which must not get past a block.
  await requireReach(ctx, viewer, hasGuest(lineUp) ? 'reply' : 'record', playerIdsOf(lineUp));
  await requirePickableCourt(ctx, form.courtId, earlier?.courtId);
  if (!(await hasDayBegun(ctx, form, lineUp)))
    throw new Refusal('invalid', 'This date is in the future.', 'playedOn');
  await spendAllowance(ctx, RESULTS_SENT, viewer.id);
  return {
    ...pick(form, ['sport', 'playedOn', 'courtId', 'format', 'isFriendly', 'isRematch']),
    lineUp,
    score,
    pool: viewer.pool,
    cityId: viewer.city.id,
    reporterId: viewer.id,
    inviteId: null,
    organiserId: null,
    fixtureId: null,
    event: null,
  };
}

export async function setNote(
  { db }: Context,
  viewer: Viewer,
  matchId: string,
  note: string | SQL,
): Promise<void> {
  const { rowCount } = await db
    .update(matchPlayers)
    .set({ note })
    .where(and(eq(matchPlayers.matchId, matchId), eq(matchPlayers.userId, viewer.id)));
  if (rowCount === 0) throw notFound('match');
}

/** A log that joins a match must not wipe out the note that is on it. */
const addedToNote = (note: string): SQL =>
  sql`case when strpos(note, ${note}) > 0 then note else concat_ws(chr(10), nullif(note, ''), ${note}::text) end`;

export async function logMatch(
  ctx: Context,
  viewer: Viewer,
  form: MatchForm,
): Promise<MatchReceipt> {
  const receipt = await submitResult(ctx, await tellingOf(ctx, viewer, form));
  if (form.note) await setNote(ctx, viewer, receipt.id, addedToNote(form.note));
  return receipt;
}

/** For a device, which sends a log again until it hears back. */
export async function logMatchOnce(
  ctx: Context,
  viewer: Viewer,
  { logId, ...form }: MatchForm & { logId: string },
): Promise<MatchReceipt> {
  await takeTurns(ctx.db, `log ${logId}`);
  const [known] = await ctx.db
    .select({ id: matchLogs.matchId, hasJoined: matchLogs.hasJoined })
    .from(matchLogs)
    .where(and(eq(matchLogs.userId, viewer.id), eq(matchLogs.logId, logId)));
  if (known) return known;
  const { id, hasJoined } = await logMatch(ctx, viewer, form);
  await ctx.db.insert(matchLogs).values({ userId: viewer.id, logId, matchId: id, hasJoined });
  return { id, hasJoined };
}

export async function editMatch(
  ctx: Context,
  viewer: Viewer,
  matchId: string,
  { version, ...form }: MatchForm & { version: number },
): Promise<MatchReceipt> {
  const match = await lockOwnMatch(ctx, viewer, matchId, version);
  requireStep(ctx, viewer, match, 'edit');
  const receipt = await submitResult(ctx, await tellingOf(ctx, viewer, form, match), match);
  if (form.note !== undefined) {
    await setNote(ctx, viewer, receipt.id, receipt.hasJoined ? addedToNote(form.note) : form.note);
  }
  return receipt;
}
