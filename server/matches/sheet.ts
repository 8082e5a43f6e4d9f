import type { HistoryFilter } from '@core/api/matchHistory';
import { matchSummary, type MatchSummary } from '@core/api/matchShapes';
import { t } from '@core/language';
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

type Column = [heading: string, cell: (match: MatchSummary, note: string) => string | number];

const columns = (): Column[] => [
  [t('Date'), ({ playedOn }) => playedOn],
  [t('Sport'), ({ sport }) => SPORT_NAMES[sport]],
  [t('Kind'), ({ discipline }) => DISCIPLINE_NAMES[discipline]],
  [t('Partner'), ({ partner }) => partner?.name ?? ''],
  [t('Opponents'), ({ opponents }) => opponents.map(({ name }) => name).join(' / ')],
  [
    t('Result'),
    (match) => {
      const outcome = outcomeOf(match);
      return outcome ? OUTCOME_NAMES[outcome] : '';
    },
  ],
  // With a hyphen, a spreadsheet reads 6-3 as a date.
  [t('Score'), ({ score }) => writeScore(score).replaceAll('-', '–')],
  [t('Format'), ({ format }) => SET_FORMAT_NAMES[format]],
  [t('Status'), ({ status }) => MATCH_STATUS_NAMES[status]],
  [t('Points'), ({ points }) => points ?? 0],
  [t('Court'), ({ court }) => court?.name ?? ''],
  [t('Tournament'), ({ event }) => event?.name ?? ''],
  [t('Note'), (_, note) => note],
];

const matchList = matchSummary.array();

export async function exportMatches(
  ctx: Context,
  viewer: Viewer,
  filter: HistoryFilter,
  reply: FastifyReply,
): Promise<string> {
  const lines = await loadLines(ctx, viewer.id, filter);
  const summaries = await toSummaries(ctx, viewer, lines);
  const cells = columns().map(([, cell]) => cell);
  const rows = (await limitText(ctx, viewer, matchList, summaries)).map((match, index) =>
    cells.map((cell) => cell(match, lines[index].note)),
  );
  return csvDownload(
    reply,
    'letcord-matches.csv',
    columns().map(([heading]) => heading),
    rows,
  );
}
