/** Plays a made-up match point by point: two sets to 6, then a super tie-break. */
import {
  endsRaceTo,
  isFullSet,
  leaderOf,
  SUPER_TIE_BREAK_POINTS,
  TIE_BREAK_POINTS,
  type Score,
  type SetScore,
} from '@core/scoring';
import type { Random } from 'random';

export interface Conditions {
  /** The log-odds of a point that one level is worth. */
  levelWorth: number;
  /** The standard deviation of a side's form on the day, in levels. */
  formSpread: number;
}

/** Half a level wins about seven games in ten. */
export const USUAL_CONDITIONS: Conditions = { levelWorth: 0.7, formSpread: 0.15 };

const SERVE_WORTH = 0.2;
const GAME_POINTS = 4;

/** `lead` is by how many levels side a is stronger. */
export function playOut(
  chance: Random,
  lead: number,
  { levelWorth, formSpread }: Conditions = USUAL_CONDITIONS,
): Score {
  const form = chance.normal(0, formSpread);
  const edge = levelWorth * (lead + form() - form());
  let serve = chance.bool() ? SERVE_WORTH : -SERVE_WORTH;

  function race(target: number, odds: number): SetScore {
    const points = { a: 0, b: 0 };
    while (!endsRaceTo(target, points)) {
      points[chance.float() < 1 / (1 + Math.exp(-odds)) ? 'a' : 'b'] += 1;
    }
    return points;
  }

  function playSet(): SetScore {
    const games = { a: 0, b: 0 };
    while (!isFullSet(games, 'standard')) {
      serve = -serve;
      const isTieBreak = games.a === 6 && games.b === 6;
      const points = isTieBreak ? race(TIE_BREAK_POINTS, edge) : race(GAME_POINTS, edge + serve);
      games[leaderOf(points)] += 1;
    }
    return games;
  }

  const sets = [playSet(), playSet()];
  if (leaderOf(sets[0]) !== leaderOf(sets[1])) sets.push(race(SUPER_TIE_BREAK_POINTS, edge));
  return { sets, ending: 'completed', winner: leaderOf(sets[sets.length - 1]) };
}
