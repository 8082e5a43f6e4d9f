import { and, eq, gte } from 'drizzle-orm';
import type { Context } from '../../context';
import { releaseFixtureMatch } from '../../matches/fixtureResults';
import { matches } from '../../matches/tables';
import type { StoredEvent } from '../stored';
import { fixtures } from '../tables';

/** Comes before an event's fixtures are deleted. Where it has results, the caller has locked its players. */
export async function releaseMatches(
  ctx: Context,
  event: StoredEvent,
  firstNo: number = 0,
): Promise<void> {
  const linked = await ctx.db
    .select({ id: fixtures.id })
    .from(fixtures)
    .innerJoin(matches, eq(matches.fixtureId, fixtures.id))
    .where(and(eq(fixtures.tournamentId, event.id), gte(fixtures.no, firstNo)))
    .orderBy(matches.id);
  for (const { id } of linked) await releaseFixtureMatch(ctx, id);
}
