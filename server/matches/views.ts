/** A match as one of its players sees it. */
import type { Person } from '@core/api/fields';
import { MATCH_FIELDS, type MatchSummary } from '@core/api/matchShapes';
import { playerIdsOf, statusAt, type LineUpPlayer } from '@core/matches';
import { otherSide, scoreSeenBy } from '@core/scoring';
import { getTableColumns, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { pick } from 'es-toolkit';
import type { Context } from '../context';
import { courts } from '../courts/tables';
import { ledger } from '../ranking/tables';
import { describePeople, nameOnly } from '../visibility/people';
import type { ViewerRef } from '../visibility/reach';
import { matches, matchPlayers } from './tables';

const SHOWN_AS_STORED = [...MATCH_FIELDS, 'id', 'discipline', 'event', 'format'] as const;

/** Select these from `matchPlayers` joined to `matches`. */
export const lineColumns = {
  ...pick(getTableColumns(matches), [
    ...SHOWN_AS_STORED,
    'courtId',
    'lineUp',
    'score',
    'status',
    'expiresAt',
  ]),
  ...pick(getTableColumns(matchPlayers), ['side', 'loggedAt', 'isAwaited', 'note']),
  courtName: sql<string>`(select name from ${courts} where id = ${matches.courtId})`,
  points: sql<number | null>`(select nullif(sum(points), 0)::int from ${ledger}
    where (match_id, version, user_id) = (${matches.id}, ${matches.version}, ${matchPlayers.userId}))`,
};
export type Line = SelectResultFields<typeof lineColumns>;

export type PersonById = (userId: string) => Person;

export function describePlayers(
  ctx: Context,
  viewer: ViewerRef,
  lines: Pick<Line, 'lineUp'>[],
): Promise<PersonById> {
  return describePeople(
    ctx,
    viewer,
    lines.flatMap(({ lineUp }) => playerIdsOf(lineUp)),
  );
}

export function toSummary(
  { now }: Context,
  viewer: ViewerRef,
  line: Line,
  personOf: PersonById,
): MatchSummary {
  const { lineUp, side } = line;
  const competitorIn = (player: LineUpPlayer): MatchSummary['opponents'][number] =>
    'guest' in player
      ? { ...nameOnly(player.guest), isGuest: true }
      : { ...personOf(player.userId), isGuest: false };
  const partner = lineUp[side].find((player) => 'guest' in player || player.userId !== viewer.id);
  const status = statusAt(now, line);
  return {
    ...pick(line, SHOWN_AS_STORED),
    court: line.courtId ? { id: line.courtId, name: line.courtName } : null,
    partner: partner ? competitorIn(partner) : null,
    opponents: lineUp[otherSide(side)].map(competitorIn),
    score: scoreSeenBy(side, line.score),
    status,
    isMyTurn: line.isAwaited && status !== 'expired',
    points: line.points,
    hasNote: line.note !== '',
  };
}

export async function toSummaries(
  ctx: Context,
  viewer: ViewerRef,
  lines: Line[],
): Promise<MatchSummary[]> {
  const personOf = await describePlayers(ctx, viewer, lines);
  return lines.map((line) => toSummary(ctx, viewer, line, personOf));
}
