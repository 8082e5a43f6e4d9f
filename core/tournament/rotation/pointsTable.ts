import { type Side } from '../../scoring';
import type { Pairing } from './types';

export interface PointsResult extends Pairing {
  points: Record<Side, number>;
}

export type PointsTieBreak = 'wins' | 'head-to-head';

interface PointsTally {
  id: string;
  played: number;
  won: number;
  drawn: number;
  lost: number;
  points: number;
  pointsAgainst: number;
  pointsAMatch: number;
}

export interface PointsRow extends PointsTally {
  /** From 1. Those whom nothing separates share one. */
  place: number;
  /** What last separated this player from others on the same points a match; null if nothing. */
  tieBreak: PointsTieBreak | null;
}

/** Each of a player's matches, from their side. */
function matchesOf(id: string, results: PointsResult[]) {
  return results
    .filter(({ a, b }) => a.includes(id) || b.includes(id))
    .map(({ a, b, points }) =>
      a.includes(id)
        ? { own: points.a, against: points.b, opponents: b }
        : { own: points.b, against: points.a, opponents: a },
    );
}

function tallyPoints(id: string, results: PointsResult[]): PointsTally {
  const matches = matchesOf(id, results);
  const points = matches.reduce((sum, { own }) => sum + own, 0);
  return {
    id,
    played: matches.length,
    won: matches.filter(({ own, against }) => own > against).length,
    drawn: matches.filter(({ own, against }) => own === against).length,
    lost: matches.filter(({ own, against }) => own < against).length,
    points,
    pointsAgainst: matches.reduce((sum, { against }) => sum + against, 0),
    pointsAMatch: points === 0 ? 0 : points / matches.length,
  };
}

/** Points won less points lost across the net from each of `rivals`. */
function leadOver(id: string, rivals: PointsTally[], results: PointsResult[]): number {
  return matchesOf(id, results).reduce(
    (lead, { own, against, opponents }) =>
      lead + (own - against) * rivals.filter((rival) => opponents.includes(rival.id)).length,
    0,
  );
}

interface Criterion {
  name: PointsTieBreak | null;
  of: (tally: PointsTally, tied: PointsTally[], results: PointsResult[]) => number;
}

const CRITERIA: Criterion[] = [
  { name: null, of: ({ played, pointsAMatch }) => (played === 0 ? -1 : pointsAMatch) },
  { name: 'wins', of: ({ played, won, drawn }) => (played === 0 ? 0 : (won + drawn / 2) / played) },
  { name: 'head-to-head', of: ({ id }, tied, results) => leadOver(id, tied, results) },
];

/** Orders rows that share a place by the criteria from `step` on. */
function separate(tied: PointsRow[], step: number, results: PointsResult[]): PointsRow[] {
  if (tied.length < 2 || step === CRITERIA.length) return tied;
  const { name, of } = CRITERIA[step];
  const values = tied.map((row) => of(row, tied, results));
  const levels = [...new Set(values)].sort((one, other) => other - one);
  return levels.flatMap((level) => {
    const ahead = values.filter((value) => value > level).length;
    const stillTied = tied
      .filter((_, at) => values[at] === level)
      .map((row) => ({
        ...row,
        place: row.place + ahead,
        tieBreak: levels.length > 1 ? name : row.tieBreak,
      }));
    return separate(stillTied, step + 1, results);
  });
}

/**
 * From first to last, each player banking their side's points. The order is by points a match,
 * which is the order by points when all have played as often.
 */
export function pointsTable(ids: string[], results: PointsResult[]): PointsRow[] {
  const rows = ids.map((id) => ({ ...tallyPoints(id, results), place: 1, tieBreak: null }));
  return separate(rows, 0, results);
}
