/** The table in words, for the app and the public page. */
import { compact } from 'es-toolkit/array';
import { currentLocale, t, translatedTable } from '../../language';
import type { PointsRow, PointsTieBreak } from '../rotation';
import { tableOf, winnersOf } from './progress';
import type { AmericanoPlay } from './types';

const TIE_BREAK_NOTES = translatedTable<Record<PointsTieBreak, string>>(() => ({
  wins: t('Placed by wins'),
  'head-to-head': t('Placed by head-to-head'),
}));

interface TableLine extends Pick<PointsRow, 'id' | 'place'> {
  isWinner: boolean;
  note: string;
  cells: string[];
}

const withOneDecimal = (value: number): string =>
  value.toLocaleString(currentLocale(), { minimumFractionDigits: 1, maximumFractionDigits: 1 });

/** The last column is the one that ranks: points, or points a match if some have played more than others. */
export function viewTable(play: AmericanoPlay): { columns: string[]; lines: TableLine[] } {
  const table = tableOf(play);
  const winners = winnersOf(play);
  const isUnequal = new Set(compact(table.map(({ played }) => played))).size > 1;
  return {
    columns: compact([
      t('standings::Played'),
      t('standings::Points'),
      isUnequal && t('standings::Average'),
    ]),
    lines: table.map(({ id, place, played, points, pointsAMatch, tieBreak }) => ({
      id,
      place,
      isWinner: winners.some((winner) => winner.id === id),
      note: compact([
        play.players.some((player) => player.id === id && player.hasLeft) && t('Has left'),
        tieBreak && TIE_BREAK_NOTES[tieBreak],
      ]).join(' · '),
      cells: compact([String(played), String(points), isUnequal && withOneDecimal(pointsAMatch)]),
    })),
  };
}
