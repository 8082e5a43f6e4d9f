import type { FixtureMatch, Tournament } from '@core/api/tournamentShapes';
import { matchingSide, sideOf, statusAt } from '@core/matches';
import { scoreSeenBy } from '@core/scoring';
import { DrawReader } from '@core/tournament';
import { and, eq, or, sql } from 'drizzle-orm';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import { preparedQuery, type Given } from '../../db/prepared';
import { matches, type Match } from '../../matches/tables';
import { organises } from '../access';
import { accountIdsOf, drawOf, type StoredEvent } from '../stored';
import { fixtures } from '../tables';
import { lineUpBetween } from './sendToPlayers';

/** What its players logged for a fixture that has no result, from the fixture's side a. */
function loggedFor(event: StoredEvent, no: number, match: Match): FixtureMatch['logged'] {
  if (match.organiserId || match.status === 'void') return null;
  const { a, b } = new DrawReader(drawOf(event)!).outcome(no);
  const side = a && b && matchingSide(lineUpBetween(event, { a, b }), match.lineUp);
  return side ? { score: scoreSeenBy(side, match.score), playedOn: match.playedOn } : null;
}

const IS_UNSETTLED = sql`(matches.status <> 'confirmed' or matches.dispute_reason is not null or matches.organiser_id is null)`;

const findMatches = preparedQuery(
  (db, given: Given<{ eventId: string; viewerId: string; isOrganiser: boolean }>) =>
    db
      .select({ no: fixtures.no, match: matches })
      .from(fixtures)
      .innerJoin(matches, eq(matches.fixtureId, fixtures.id))
      .where(
        and(
          eq(fixtures.tournamentId, given.eventId),
          or(
            given.isOrganiser && IS_UNSETTLED,
            sql`exists (select from match_players where match_id = matches.id and user_id = ${given.viewerId})`,
          ),
        ),
      )
      .orderBy(fixtures.no),
);

/** The viewer's own matches in an event and, for its organiser, all that aren't settled. */
export async function fixtureMatches(
  { db, now }: Context,
  viewer: Viewer,
  event: StoredEvent,
): Promise<Pick<Tournament, 'matches' | 'disputed'>> {
  const isOrganiser = organises(viewer, event);
  if (!event.plan || !(isOrganiser || accountIdsOf(event.entries).includes(viewer.id))) {
    return { matches: [], disputed: [] };
  }
  const rows = await findMatches(db, { eventId: event.id, viewerId: viewer.id, isOrganiser });
  const shown = rows.map(({ no, match }) => ({
    no,
    matchId: sideOf(match.lineUp, viewer.id) ? match.id : null,
    status: statusAt(now, match),
    disputeReason: match.organiserId && match.status !== 'void' ? match.disputeReason : null,
    logged: loggedFor(event, no, match),
  }));
  const disputed = isOrganiser ? shown.filter(({ disputeReason }) => disputeReason) : [];
  return { matches: shown, disputed: disputed.map(({ no }) => no) };
}
