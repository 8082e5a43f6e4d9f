/** The only writer of matches: it makes the transitions of core/matches, and all else follows them. */
import { notFound } from '@core/api/errors';
import {
  awaitedIds,
  DAYS_TO_CONFIRM,
  playerIdsOf,
  statusAfter,
  statusWhenSent,
  TRANSITIONS,
  type Actor,
  type Transition,
} from '@core/matches';
import { addHours } from 'date-fns/addHours';
import { eq, sql, type SQL } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { Context } from '../context';
import { preparedQuery, type Given } from '../db/prepared';
import { markLinksSeen } from '../seen';
import { writeLines } from './lines';
import { lockPlayers } from './lockPlayers';
import { matchLink, tellOfChange } from './news';
import { requireAllowed } from './requireAllowed';
import { settle } from './settle';
import { matches, matchPlayers, type Match, type ReportedResult } from './tables';

/** A condition on `matches`. */
export function playedBy(userId: string): SQL {
  return sql`${matches.id} in (select match_id from ${matchPlayers} where user_id = ${userId})`;
}

const findMatch = preparedQuery(
  (db, { matchId, locks }: Given<{ matchId: string; locks?: boolean }>) => {
    const found = db.select().from(matches).where(eq(matches.id, matchId));
    return locks ? found.for('no key update') : found;
  },
);

/** Locks its players first, together with any who are about to be added to it. */
export async function lockMatch(
  ctx: Context,
  matchId: string,
  newIds: string[] = [],
): Promise<Match> {
  const [seen] = await findMatch(ctx.db, { matchId });
  if (seen) await lockPlayers(ctx, [...playerIdsOf(seen.lineUp), ...newIds]);
  const [match] = await findMatch(ctx.db, { matchId, locks: true });
  if (!match) throw notFound('match');
  return match;
}

async function follow(
  ctx: Context,
  name: Transition | 'add',
  actor: Actor,
  before: Match | null,
  after: Match,
): Promise<Match> {
  await writeLines(ctx, after, actor);
  await settle(ctx, before, after);
  const isAnswered = before && (before.version !== after.version || before.status !== after.status);
  for (const userId of isAnswered ? awaitedIds(before) : []) {
    await markLinksSeen(ctx, userId, [matchLink(after.id)]);
  }
  await tellOfChange(ctx, name, actor, before, after);
  ctx.tell(playerIdsOf(after.lineUp), { type: 'changed' });
  return after;
}

const asNewVersion = ({ now }: Context, { lineUp }: Pick<Match, 'lineUp'>) =>
  ({
    discipline: lineUp.a.length === 1 ? 'singles' : 'doubles',
    disputeReason: null,
    confirmedById: null,
    expiresAt: addHours(now, DAYS_TO_CONFIRM * 24),
  }) satisfies Partial<Match>;

/** The caller has locked its players. */
export async function addMatch(
  ctx: Context,
  actor: Actor,
  reported: ReportedResult,
): Promise<Match> {
  const [match] = await ctx.db
    .insert(matches)
    .values({
      ...reported,
      ...asNewVersion(ctx, reported),
      status: statusWhenSent(reported),
      createdAt: ctx.now,
    })
    .returning();
  return follow(ctx, 'add', actor, null, match);
}

type ChangesOf<Name extends Transition> = Partial<
  Pick<Match, (typeof TRANSITIONS)[Name]['sets'][number]>
>;

/** Refuses a transition that this actor may not make now. The caller has locked a player of the match. */
export async function moveMatch<Name extends Transition>(
  ctx: Context,
  name: Name,
  actor: Actor,
  match: Match,
  changes: ChangesOf<Name> = {},
): Promise<Match> {
  requireAllowed(ctx, name, actor, match);
  const values: Partial<Match> = pick(changes as Partial<Match>, TRANSITIONS[name].sets);
  const updated = { ...match, ...values };
  const status = statusAfter(name, updated);
  if (values.score)
    Object.assign(values, asNewVersion(ctx, updated), { version: match.version + 1 });
  if (status === 'confirmed' && match.status !== 'confirmed') {
    Object.assign(values, { confirmedById: actor.userId, disputeReason: null });
  }
  // The fixture is free for another match.
  if (status === 'withdrawn') values.fixtureId = null;
  const [changed] = await ctx.db
    .update(matches)
    .set({ ...values, status })
    .where(eq(matches.id, match.id))
    .returning();
  return follow(ctx, name, actor, match, changed);
}
