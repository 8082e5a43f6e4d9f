import type { HistoryFilter } from '@core/api/matchHistory';
import { matchSummary, type MatchSummary } from '@core/api/matchShapes';
import { MATCH_STATUS_NAMES, OUTCOME_NAMES, outcomeOf } from '@core/matches';
import { DISCIPLINE_NAMES, SPORT_NAMES } from '@core/profile';
import { SET_FORMAT_NAMES, writeScore } from '@core/scoring';
import type { FastifyReply } from 'fastify';
import type { Viewer } from '../accounts/viewer';
import type { Context } from '../context';
import { csvDownload } from '../http/csv';
import { limitText } from '../visibility/text/limitText';
import { loadLines } from './history';
import { toSummaries } from './views';

const COLUMNS: Record<string, (match: MatchSummary, note: string) => string | number> = {
  Date: ({ playedOn }) => playedOn,
  Sport: ({ sport }) => SPORT_NAMES[sport],
  Kind: ({ discipline }) => DISCIPLINE_NAMES[discipline],
  Partner: ({ partner }) => partner?.name ?? '',
  Opponents: ({ opponents }) => opponents.map(({ name }) => name).join(' / '),
  Result(match) {
    const outcome = outcomeOf(match);
    return outcome ? OUTCOME_NAMES[outcome] : '';
  },
  // With a hyphen, a spreadsheet reads 6-3 as a date.
  Score: ({ score }) => writeScore(score).replaceAll('-', '–'),
  Format: ({ format }) => SET_FORMAT_NAMES[format],
  Status: ({ status }) => MATCH_STATUS_NAMES[status],
  Points: ({ points }) => points ?? 0,
  Court: ({ court }) => court?.name ?? '',
  Tournament: ({ event }) => event?.name ?? '',
  Note: (_, note) => note,
};

const matchList = matchSummary.array();

export async function exportMatches(
  ctx: Context,
  viewer: Viewer,
  filter: HistoryFilter,
  reply: FastifyReply,
): Promise<string> {
  const lines = await loadLines(ctx, viewer.id, filter);
  const summaries = await toSummaries(ctx, viewer, lines);
  const rows = (await limitText(ctx, viewer, matchList, summaries)).map((match, index) =>
    Object.values(COLUMNS).map((cell) => cell(match, lines[index].note)),
  );
  return csvDownload(reply, 'letcord-matches.csv', Object.keys(COLUMNS), rows);
}
