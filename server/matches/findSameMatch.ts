/** Keeps one match however often it is reported. The caller has locked its players. */
import { Refusal } from '@core/api/errors';
import { t } from '@core/language';
import { haveSameSides, isSameResult, matchingSide, mayMake, playerIdsOf } from '@core/matches';
import { scoreSeenBy, writeScore } from '@core/scoring';
import { daysAfter, type Day } from '@core/time';
import { differenceInCalendarDays, parseISO } from 'date-fns';
import { and, eq, ne, sql } from 'drizzle-orm';
import { minBy } from 'es-toolkit';
import type { Context } from '../context';
import { preparedQuery, type Given } from '../db/prepared';
import { writeDay } from '../http/pageDates';
import { matches, type Match, type ReportedResult } from './tables';

/** Short of a week, so that a weekly match isn't taken for the one before. */
const DAYS_APART = 6;
/** An event's result often bears its round's day, and not the day on which it was played. */
const DAYS_APART_IN_EVENT = 30;

export interface Search {
  /** The sender's answer, once they have been asked. */
  isSameMatch?: boolean;
  /** Takes the same result of a day close by for the same match, without asking. */
  joinsUnasked?: boolean;
  /** The match that the result corrects. */
  exceptId?: string;
  /** Further days to look as far as. */
  days?: Day[];
}

type Around = Pick<Match, 'sport' | 'inviteId' | 'fixtureId'> & {
  userId: string;
  first: Day;
  last: Day;
};

const findNear = preparedQuery(
  (db, { userId, sport, inviteId, fixtureId, first, last }: Given<Around>) => {
    const isNear = sql`${matches.id} = any(array(
    select match_id from match_players where user_id = ${userId} and played_on between ${first} and ${last}
    union all select id from matches where invite_id = ${inviteId} or fixture_id = ${fixtureId}))`;
    return db
      .select()
      .from(matches)
      .where(and(isNear, eq(matches.sport, sport), ne(matches.status, 'withdrawn')))
      .orderBy(matches.createdAt, matches.id);
  },
);

/** Matches between the same sides: of the days around the result's, and of its plan or fixture. */
async function loadCandidates(
  { db }: Context,
  { lineUp, sport, playedOn, inviteId, fixtureId, organiserId }: ReportedResult,
  { exceptId, days = [] }: Search,
): Promise<Match[]> {
  const around = [-DAYS_APART_IN_EVENT, DAYS_APART_IN_EVENT].map((by) => daysAfter(playedOn, by));
  const span = [...around, ...days].sort();
  const [userId] = playerIdsOf(lineUp);
  const near = await findNear(db, {
    userId,
    sport,
    inviteId,
    fixtureId,
    first: span[0],
    last: span.at(-1)!,
  });
  return (
    near
      .filter((match) => match.id !== exceptId && haveSameSides(match.lineUp, lineUp))
      // Two results of events are two matches, however alike.
      .filter((match) => !(match.organiserId && organiserId))
  );
}

/** Whether the result repeats the match to the day and the game. */
export function isRepeatOf(match: Match, reported: ReportedResult): boolean {
  return match.playedOn === reported.playedOn && isSameResult(match, reported);
}

const daysApart = (match: Match, reported: ReportedResult): number =>
  Math.abs(differenceInCalendarDays(parseISO(match.playedOn), parseISO(reported.playedOn)));

function isAlike(match: Match, reported: ReportedResult): boolean {
  const isOfEvent = Boolean(match.organiserId ?? reported.organiserId);
  return isSameResult(match, reported) && (isOfEvent || daysApart(match, reported) <= DAYS_APART);
}

/** Whatever its score: of the result's plan or fixture, or an event's result that may be mistyped. */
function sharesOrigin(match: Match, reported: ReportedResult): boolean {
  const mostDays = match.status === 'confirmed' ? 0 : DAYS_APART;
  if (match.organiserId && daysApart(match, reported) <= mostDays) return true;
  const origins = [match.inviteId, match.fixtureId];
  return [reported.inviteId, reported.fixtureId].some((id) => id && origins.includes(id));
}

function question(match: Match, reported: ReportedResult): Refusal {
  const score = scoreSeenBy(matchingSide(reported.lineUp, match.lineUp)!, match.score);
  const reason = t('These players already have {score} on {day}. Is this the same match?', {
    score: writeScore(score),
    day: writeDay(match.playedOn),
  });
  return new Refusal('conflict', reason, 'isSameMatch');
}

/** The match that a result repeats. Where that is only probable, it refuses with a question. */
export async function findSameMatch(
  ctx: Context,
  reported: ReportedResult,
  search: Search,
): Promise<Match | undefined> {
  const candidates = await loadCandidates(ctx, reported, search);
  const repeated = candidates.filter((match) => isRepeatOf(match, reported));
  const awaiting = repeated.find(
    (match) =>
      match.isRematch === reported.isRematch &&
      mayMake('agree', { as: 'player', userId: reported.reporterId }, ctx.now, match),
  );
  if (awaiting || reported.isRematch) return awaiting;
  if (repeated.length > 0 || search.isSameMatch === false) return repeated[0];

  const alike = candidates.filter((match) => isAlike(match, reported));
  const probable =
    minBy(alike, (match) => daysApart(match, reported)) ??
    candidates.find((match) => sharesOrigin(match, reported));
  if (!probable || search.isSameMatch) return probable;
  if (search.joinsUnasked && daysApart(probable, reported) <= DAYS_APART) return probable;
  throw question(probable, reported);
}
