import { startingStrength, strengthsAfter } from '@core/level';
import { hasGuest, playerIdsOf, userIdsIn } from '@core/matches';
import { STARTING_LEVEL } from '@core/profile';
import { gamesWon, SIDES } from '@core/scoring';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { mapValues } from 'es-toolkit';
import type { Context } from '../context';
import { proposed } from '../db/upsert';
import { listings } from '../players/tables';
import { matches, strengths, type Match } from './tables';

type StrengthRow = typeof strengths.$inferSelect;

/** Before a first measured match, a player's own rating is the best guess. */
async function loadStrengths(
  { db }: Context,
  { lineUp, sport }: Match,
): Promise<(userId: string) => StrengthRow> {
  const userIds = playerIdsOf(lineUp);
  const known = await db
    .select()
    .from(strengths)
    .where(and(inArray(strengths.userId, userIds), eq(strengths.sport, sport)));
  const selfRated = await db
    .select({ userId: listings.userId, level: listings.level })
    .from(listings)
    .where(and(inArray(listings.userId, userIds), eq(listings.sport, sport)));
  return (userId) => {
    const level = selfRated.find((row) => row.userId === userId)?.level ?? STARTING_LEVEL;
    const guess = { userId, sport, matches: 0, ...startingStrength(level) };
    return known.find((row) => row.userId === userId) ?? guess;
  };
}

/** A guest's level is unknown, and an injured player's games say little, so neither is measured. */
export async function measureStrengths(ctx: Context, match: Match): Promise<void> {
  if (hasGuest(match.lineUp) || match.score.ending !== 'completed') return;
  const strengthOf = await loadStrengths(ctx, match);
  const before = mapValues(match.lineUp, (seats) => userIdsIn(seats).map(strengthOf));
  const after = strengthsAfter(before, gamesWon(match.score.sets));
  const moves = SIDES.flatMap((side) =>
    before[side].map((from, seat) => ({ from, to: after[side][seat] })),
  );
  await ctx.db
    .insert(strengths)
    .values(moves.map(({ from, to }) => ({ ...from, ...to, matches: from.matches + 1 })))
    .onConflictDoUpdate({
      target: [strengths.userId, strengths.sport],
      set: proposed('mu', 'sigma', 'matches'),
    });
  const strengthShifts = Object.fromEntries(
    moves.map(({ from, to }) => [
      from.userId,
      { mu: to.mu - from.mu, sigma: to.sigma - from.sigma },
    ]),
  );
  await ctx.db.update(matches).set({ strengthShifts }).where(eq(matches.id, match.id));
}

/** Takes back what the match moved. Later matches are not measured again. */
export async function restoreStrengths({ db }: Context, match: Match): Promise<void> {
  for (const [userId, shift] of Object.entries(match.strengthShifts ?? {})) {
    const theirs = and(eq(strengths.userId, userId), eq(strengths.sport, match.sport));
    await db.delete(strengths).where(and(theirs, eq(strengths.matches, 1)));
    await db
      .update(strengths)
      .set({
        mu: sql`${strengths.mu} - ${shift.mu}`,
        sigma: sql`${strengths.sigma} - ${shift.sigma}`,
        matches: sql`${strengths.matches} - 1`,
      })
      .where(theirs);
  }
  await db.update(matches).set({ strengthShifts: null }).where(eq(matches.id, match.id));
}
