/** Takes in a result from a player or a tournament, and keeps one match however often it is told. */
import type { MatchReceipt } from '@core/api/matchShapes';
import {
  confirmerIds,
  DAYS_TO_CONFIRM,
  isOpen,
  matchIdentity,
  sideOf,
  statusAt,
} from '@core/matches';
import { addHours } from 'date-fns/addHours';
import { and, eq, ne } from 'drizzle-orm';
import { digest } from '../accounts/secrets';
import type { Context } from '../context';
import { takeTurns } from '../db/takeTurns';
import { notify } from '../notices/notify';
import { acceptResult } from './answers';
import { addMatch, changeMatch, matchLink } from './store';
import { matches, type Match } from './tables';

/** A match as its reporter tells it. */
export type Telling = Omit<
  Match,
  | 'id'
  | 'discipline'
  | 'identity'
  | 'version'
  | 'status'
  | 'disputeReason'
  | 'logged'
  | 'confirmedById'
  | 'strengthShifts'
  | 'expiresAt'
  | 'createdAt'
>;

/** Stores the telling as a new match or as the next version of one, and asks for a confirmation. */
async function propose(ctx: Context, telling: Telling, earlier?: Match): Promise<Match> {
  const confirmers = confirmerIds(telling);
  const values = {
    ...telling,
    discipline: telling.lineUp.a.length === 1 ? 'singles' : 'doubles',
    identity: digest(matchIdentity(telling)),
    status: confirmers.length > 0 ? 'pending' : 'saved',
    disputeReason: null,
    expiresAt: addHours(ctx.now, DAYS_TO_CONFIRM * 24),
  } as const;
  const match = earlier
    ? await changeMatch(ctx, earlier, { ...values, version: earlier.version + 1 })
    : await addMatch(ctx, { ...values, createdAt: ctx.now });

  const isFromPlayer = sideOf(match.lineUp, match.reporterId) !== undefined;
  const deed = earlier ? 'sent a result again' : 'sent a result';
  await notify(ctx, confirmers, {
    wording: `${isFromPlayer ? '{name}' : 'An organiser'} ${deed} for you to confirm.`,
    actorId: isFromPlayer ? match.reporterId : undefined,
    link: matchLink(match.id),
  });
  return match;
}

const awaitsWordOf = (userId: string, now: Date, match: Match): boolean =>
  isOpen(statusAt(now, match)) && confirmerIds(match).includes(userId);

/** The match that this telling repeats, locked. */
async function findTwin(
  { db, now }: Context,
  telling: Telling,
  earlier?: Match,
): Promise<Match | undefined> {
  const identity = digest(matchIdentity(telling));
  if (identity === earlier?.identity && telling.isRematch === earlier.isRematch) return undefined;
  // Two first tellings have no row to meet on.
  await takeTurns(db, `match ${identity}`);
  const same = await db
    .select()
    .from(matches)
    .where(and(eq(matches.identity, identity), ne(matches.status, 'withdrawn')))
    .orderBy(matches.createdAt, matches.id)
    .for('no key update');
  // Two fixtures are two matches, however alike.
  const twins = same.filter(
    (match) => match.id !== earlier?.id && !(match.fixtureId && telling.fixtureId),
  );
  const awaiting = twins.find(
    (match) =>
      match.isRematch === telling.isRematch && awaitsWordOf(telling.reporterId, now, match),
  );
  return telling.isRematch ? awaiting : (awaiting ?? twins[0]);
}

async function join(ctx: Context, telling: Telling, twin: Match): Promise<void> {
  const { fixtureId, event } = telling.fixtureId ? telling : twin;
  if (statusAt(ctx.now, twin) === 'expired') {
    await propose(ctx, { ...telling, fixtureId, event }, twin);
    return;
  }
  const additions = {
    fixtureId,
    event,
    inviteId: twin.inviteId ?? telling.inviteId,
    courtId: twin.courtId ?? telling.courtId,
  };
  await ctx.db.update(matches).set(additions).where(eq(matches.id, twin.id));
  // The other side telling the same story is a confirmation.
  if (awaitsWordOf(telling.reporterId, ctx.now, twin) && twin.isFriendly === telling.isFriendly) {
    await acceptResult(ctx, telling.reporterId, twin);
  }
}

/** `earlier` is the locked match that the telling corrects. */
export async function submitResult(
  ctx: Context,
  telling: Telling,
  earlier?: Match,
): Promise<MatchReceipt> {
  const twin = await findTwin(ctx, telling, earlier);
  if (!twin) return { id: (await propose(ctx, telling, earlier)).id, hasJoined: false };
  if (earlier) await changeMatch(ctx, earlier, { status: 'withdrawn', fixtureId: null });
  await join(ctx, telling, twin);
  return { id: twin.id, hasJoined: true };
}
