/** The matches that "How did it go?" asks about: agreed invites, and booked fixtures that players score. */
import { notFound } from '@core/api/errors';
import type { Invite } from '@core/api/invites';
import { isOneMatch } from '@core/invites';
import { SCORE_ASKED_FOR_DAYS } from '@core/schedule';
import { addDays } from 'date-fns/addDays';
import { and, eq, inArray, not, sql } from 'drizzle-orm';
import { orderBy } from 'es-toolkit';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { preparedOnce } from '../db/prepared';
import { isAgreedBy } from '../invites/agreed';
import { isParticipantRow } from '../invites/news';
import { HAS_RESULT, inviteColumns, toInvite } from '../invites/read';
import { invites, seats } from '../invites/tables';
import { fixtures } from '../tournaments/tables';
import { VIEWER_PLACEHOLDER } from '../visibility/reach';
import { loadBookedFixtures } from './bookedFixtures';
import { skippedFixtures } from './tables';

const unscoredInvites = preparedOnce((db) =>
  db
    .select(inviteColumns)
    .from(seats)
    .innerJoin(invites, eq(invites.id, seats.inviteId))
    .where(
      and(
        isAgreedBy(VIEWER_PLACEHOLDER),
        sql`${seats.startsAt} between ${sql.placeholder('from')} and ${sql.placeholder('to')}`,
        not(seats.isScoreSkipped),
        not(HAS_RESULT),
      ),
    )
    .prepare('unscored'),
);

/** It reaches a day ahead, so that the app can ask for a score with no signal at the court. */
const daysAskedAbout = (now: Date): { from: Date; to: Date } => ({
  from: addDays(now, -SCORE_ASKED_FOR_DAYS),
  to: addDays(now, 1),
});

async function unscoredFixtures(ctx: Context, player: Viewer): Promise<Invite[]> {
  const { from, to } = daysAskedAbout(ctx.now);
  const unscored = (await loadBookedFixtures(ctx, player, from)).filter(
    ({ fixture, hasResult, startsAt, me, others }) =>
      fixture?.takesResult &&
      !hasResult &&
      new Date(startsAt) <= to &&
      others.some(({ side }) => side !== me?.side),
  );
  if (unscored.length === 0) return [];
  const ids = unscored.map(({ id }) => id);
  const { fixtureId, userId, startsAt } = skippedFixtures;
  const skipped = await ctx.db
    .select({ fixtureId })
    .from(skippedFixtures)
    .innerJoin(fixtures, and(eq(fixtures.id, fixtureId), eq(fixtures.startsAt, startsAt)))
    .where(and(eq(userId, player.id), inArray(fixtureId, ids)));
  return unscored.filter(({ id }) => !skipped.some((skip) => skip.fixtureId === id));
}

/** Latest first. */
export async function loadUnscored(ctx: Context, player: Viewer): Promise<Invite[]> {
  const [rows, booked] = await Promise.all([
    unscoredInvites(ctx.db).execute({ ...player, ...daysAskedAbout(ctx.now) }),
    unscoredFixtures(ctx, player),
  ]);
  const agreed = rows.map((row) => toInvite(player, row, ctx.now)).filter(isOneMatch);
  return orderBy([...agreed, ...booked], ['startsAt'], ['desc']);
}

async function skipFixture(ctx: Context, player: Viewer, fixtureId: string): Promise<void> {
  const booked = await loadBookedFixtures(ctx, player, daysAskedAbout(ctx.now).from);
  const match = booked.find(({ id }) => id === fixtureId);
  if (!match) throw notFound('match');
  await ctx.db
    .insert(skippedFixtures)
    .values({ userId: player.id, fixtureId, startsAt: new Date(match.startsAt) })
    .onConflictDoNothing();
}

export async function skipScore(ctx: Context, player: Viewer, id: string): Promise<void> {
  const { rowCount } = await ctx.db
    .update(seats)
    .set({ isScoreSkipped: true })
    .where(isParticipantRow(id, player.id));
  if (!rowCount) await skipFixture(ctx, player, id);
  ctx.tell([player.id], { type: 'changed' });
}
