import { uniq } from 'es-toolkit/array';
import { otherSide } from '../scoring';
import type { Result } from './draw';
import { tallyGroup, type Tally, type WonAndLost } from './tallyGroup';

export type TieBreak = 'played' | 'head-to-head' | 'sets' | 'games' | 'seed';

export interface TableRow extends Tally {
  /** What fixed this place among those level on wins; null when nobody was. */
  tieBreak: TieBreak | null;
}

export function shareWon({ won, lost }: WonAndLost): number {
  return won === 0 ? 0 : won / (won + lost);
}

interface Measure {
  name: TieBreak | null;
  of: (tally: Tally) => number;
  /** Two who are level go by their own match before it. */
  followsHeadToHead?: boolean;
}

const MEASURES: Measure[] = [
  { name: null, of: ({ won }) => won },
  { name: 'played', of: ({ played }) => played },
  { name: 'sets', of: ({ sets }) => shareWon(sets), followsHeadToHead: true },
  { name: 'games', of: ({ games }) => shareWon(games), followsHeadToHead: true },
];

/** A group from first to last, for entrants in seed order. Each row says why a tie fell as it did. */
export function groupTable(ids: string[], results: Result[]): TableRow[] {
  const measures: Measure[] = [
    ...MEASURES,
    { name: 'seed', of: ({ id }) => -ids.indexOf(id), followsHeadToHead: true },
  ];

  const winsOver = (winner: Tally, loser: Tally): number =>
    results.filter(
      (result) =>
        result.score &&
        result[result.score.winner] === winner.id &&
        result[otherSide(result.score.winner)] === loser.id,
    ).length;

  function order(level: Tally[], step: number, tieBreak: TieBreak | null): TableRow[] {
    if (level.length === 1) return [{ ...level[0], tieBreak }];
    const { name, of, followsHeadToHead } = measures[step];
    if (level.length === 2 && followsHeadToHead) {
      const [one, other] = level;
      const lead = winsOver(one, other) - winsOver(other, one);
      const pair = lead > 0 ? [one, other] : [other, one];
      if (lead !== 0) return pair.map((tally) => ({ ...tally, tieBreak: 'head-to-head' }));
    }
    return uniq(level.map(of))
      .sort((one, other) => other - one)
      .flatMap((value) =>
        order(
          level.filter((tally) => of(tally) === value),
          step + 1,
          name,
        ),
      );
  }

  return order(tallyGroup(ids, results), 0, null);
}
