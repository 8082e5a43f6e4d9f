import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../../context';
import { matches } from '../../matches/tables';
import { fixtures } from '../tables';

/** The numbers of the fixtures whose result a player says is wrong. */
export async function disputedFixtures(
  { db, now }: Context,
  tournamentId: string,
): Promise<number[]> {
  const rows = await db
    .select({ no: fixtures.no })
    .from(fixtures)
    .innerJoin(matches, eq(matches.fixtureId, fixtures.id))
    .where(
      and(
        eq(fixtures.tournamentId, tournamentId),
        eq(matches.status, 'disputed'),
        gt(matches.expiresAt, now),
      ),
    );
  return rows.map(({ no }) => no);
}
