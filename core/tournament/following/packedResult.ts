/** A fixture's result as it travels: numbers only, so it can't carry anyone's words or account. */
import { chunk } from 'es-toolkit/array';
import { ENDINGS, SIDES } from '../../scoring';
import type { Day } from '../../time';
import type { Result } from '../draw';

/**
 * `[no, version, played on as yyyymmdd, entrant a, entrant b, winner, ending, ...games]`. It stops
 * after the version if the result was undone, and after the entrants if neither turned up.
 */
export type PackedResult = number[];

export interface EnteredResult {
  no: number;
  version: number;
  playedOn: Day | null;
  result: Result | null;
}

export function packResult(
  { no, version, playedOn, result }: EnteredResult,
  numberOf: (entrantId: string) => number,
): PackedResult {
  if (!result) return [no, version];
  const { a, b, score } = result;
  const packed = [
    no,
    version,
    Number(playedOn?.replaceAll('-', '') ?? 0),
    numberOf(a),
    numberOf(b),
  ];
  if (!score) return packed;
  packed.push(SIDES.indexOf(score.winner), ENDINGS.indexOf(score.ending));
  for (const set of score.sets) packed.push(set.a, set.b);
  return packed;
}

export function unpackResult(packed: PackedResult, entrants: string[]): EnteredResult {
  const [no, version, day, a, b, winner, ending, ...games] = packed;
  if (day === undefined) return { no, version, playedOn: null, result: null };
  const playedOn = day ? String(day).replace(/(\d\d)(\d\d)$/, '-$1-$2') : null;
  const sets = chunk(games, 2).map((set) => ({ a: set[0], b: set[1] }));
  const score =
    winner === undefined ? null : { sets, ending: ENDINGS[ending], winner: SIDES[winner] };
  return { no, version, playedOn, result: { a: entrants[a], b: entrants[b], score } };
}
