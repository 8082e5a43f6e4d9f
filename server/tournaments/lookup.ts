/** What the Club needs to know of tournaments. */
import type { TournamentSummary } from '@core/api/tournamentShapes';
import { and, desc, eq, getTableColumns, gte, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { cities } from '../cities/tables';
import type { Context } from '../context';
import { preparedOnce } from '../db/prepared';
import { audiencesOf, showsTo } from './audience';
import { STANDS_FOR_EVENT, summaryColumns } from './summary';
import { entries, entryPlayers, tournaments } from './tables';

const MOST_PARTNERS = 50;

/** A city's open adult events that give members a discount, soonest first, early ones included. */
export function partnerTournaments(
  { db, now }: Context,
  cityId: number,
): Promise<TournamentSummary[]> {
  return db
    .select(summaryColumns(now))
    .from(tournaments)
    .innerJoin(cities, eq(cities.id, tournaments.cityId))
    .where(
      and(
        eq(tournaments.cityId, cityId),
        eq(tournaments.pool, 'adult'),
        eq(tournaments.status, 'open'),
        eq(tournaments.isPartner, true),
        STANDS_FOR_EVENT,
        showsTo(audiencesOf({ isMember: true }), now),
        gte(tournaments.endDay, sql`(${now}::timestamptz at time zone ${cities.timeZone})::date`),
      ),
    )
    .orderBy(tournaments.startDay, tournaments.id)
    .limit(MOST_PARTNERS);
}

const titleColumns = {
  ...pick(getTableColumns(tournaments), ['id', 'sport', 'discipline', 'format', 'endDay']),
  name: tournaments.fullName,
};

export type Title = Pick<TournamentSummary, keyof typeof titleColumns>;

const titlesQuery = preparedOnce((db) =>
  db
    .select(titleColumns)
    .from(entryPlayers)
    .innerJoin(entries, eq(entries.id, entryPlayers.entryId))
    .innerJoin(tournaments, eq(tournaments.id, entries.tournamentId))
    .where(and(eq(entryPlayers.userId, sql.placeholder('userId')), eq(entries.isChampion, true)))
    .orderBy(desc(tournaments.endDay))
    .prepare('titles'),
);

/** The events that a player has won, latest first. */
export function titlesOf({ db }: Context, userId: string): Promise<Title[]> {
  return titlesQuery(db).execute({ userId });
}
