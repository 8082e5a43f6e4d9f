import { t } from '@core/language';
import { dayIn, timeIn } from '@core/time';
import { viewDraw } from '@core/tournament';
import type { FastifyReply } from 'fastify';
import { csvDownload } from '../http/csv';
import { requireDraw } from './phases';
import type { ReadableEvent } from './readText';

const headings = (): string[] => [
  t('Round'),
  t('Group'),
  t('Date'),
  t('Time'),
  t('Court'),
  t('Side A'),
  t('Side B'),
  t('column::Winner'),
  t('Score'),
];

// A spreadsheet would turn a lone "6-4" into the 4th of June.
const neverADate = (score: string): string => score.replace(/^(\d+)-(\d+)$/, '$1–$2');

/** A row for each match, with the score from the winner's side. */
export function resultsSheet(reply: FastifyReply, event: ReadableEvent): string {
  const { rounds } = viewDraw(requireDraw(event), event.nameOf);
  const rows = rounds.flatMap((round) =>
    round.fixtures
      .filter(({ state }) => state !== 'bye')
      .map(({ a, b, groupName, court, startsAt, playedOn, day, resultText, isStruckOut }) => {
        return [
          round.name,
          groupName,
          playedOn ?? (startsAt && dayIn(event.timeZone, startsAt)) ?? day ?? '',
          startsAt ? timeIn(event.timeZone, startsAt) : '',
          court,
          a.name,
          b.name,
          [a, b].find(({ hasWon }) => hasWon)?.name ?? '',
          resultText && isStruckOut
            ? t('{result} (struck out)', { result: resultText })
            : neverADate(resultText),
        ];
      }),
  );
  return csvDownload(reply, 'results.csv', headings(), rows);
}
