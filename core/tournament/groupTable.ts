import { otherSide } from '../scoring';
import type { Result } from './draw';
import { tallyGroup, type Tally, type WonAndLost } from './tallyGroup';

export type TieBreak = 'played' | 'head-to-head' | 'sets' | 'games' | 'seed';

export interface TableRow extends Tally {
  /** What fixed this place among those tied on wins; null when nobody was. */
  tieBreak: TieBreak | null;
}

export function shareWon({ won, lost }: WonAndLost): number {
  return won === 0 ? 0 : won / (won + lost);
}

interface Criterion {
  name: TieBreak | null;
  of: (tally: Tally) => number;
  /** Two who are tied go by their own match before it. */
  followsHeadToHead: boolean;
}

const CRITERIA: Criterion[] = [
  { name: null, of: ({ won }) => won, followsHeadToHead: false },
  { name: 'played', of: ({ played }) => played, followsHeadToHead: false },
  { name: 'sets', of: ({ sets }) => shareWon(sets), followsHeadToHead: true },
  { name: 'games', of: ({ games }) => shareWon(games), followsHeadToHead: true },
  { name: 'seed', of: ({ seed }) => -seed, followsHeadToHead: true },
];

function winsOver(winner: Tally, loser: Tally, results: Result[]): number {
  return results.filter(
    (result) =>
      result.score &&
      result[result.score.winner] === winner.id &&
      result[otherSide(result.score.winner)] === loser.id,
  ).length;
}

/** Orders those who are tied on every criterion before this step. */
function breakTies(tied: Tally[], step: number, results: Result[]): TableRow[] {
  const { name, of, followsHeadToHead } = CRITERIA[step];
  if (tied.length === 2 && followsHeadToHead) {
    const [one, other] = tied;
    const lead = winsOver(one, other, results) - winsOver(other, one, results);
    const pair = lead > 0 ? [one, other] : [other, one];
    if (lead !== 0) return pair.map((tally) => ({ tieBreak: 'head-to-head', ...tally }));
  }
  const rows: TableRow[] = [];
  const sorted = [...tied].sort((one, other) => of(other) - of(one));
  while (rows.length < sorted.length) {
    const best = sorted[rows.length];
    const stillTied = sorted.filter((tally) => of(tally) === of(best));
    rows.push(
      ...(stillTied.length > 1
        ? breakTies(stillTied, step + 1, results)
        : [{ tieBreak: name, ...best }]),
    );
  }
  return rows;
}

/** A group from first to last, for entrants in seed order. Each row says what broke its tie. */
export function groupTable(ids: string[], results: Result[]): TableRow[] {
  return breakTies(tallyGroup(ids, results), 0, results);
}
