/** What can be read from the score of a match that is being played. */
import { t } from '../language';
import { isFullSet } from './formats';
import { judgeScore, type ScoreClaim } from './judgeScore';
import { totalOf, withPoint, type LiveScore } from './keepScore';
import { otherSide, SIDES, type MatchEnding, type SetScore, type Side } from './score';
import type { ScoringRules } from './scoringRules';

const POINT_NAMES = ['0', '15', '30', '40'];

/** "30" or "AD", or the plain count in a tie-break. */
export function writePoints({ playing, points }: LiveScore, side: Side): string {
  if (playing !== 'game') return String(points[side]);
  const isAhead = points[side] > points[otherSide(side)];
  return POINT_NAMES[points[side]] ?? (isAhead ? t('advantage::AD') : '40');
}

export function isDeuce({ playing, points }: LiveScore): boolean {
  return playing === 'game' && points.a === points.b && points.a >= POINT_NAMES.length - 1;
}

/** The turns to serve that this set has had: a game each, and in a tie-break two points. */
function turnsServed({ playing, games, points }: LiveScore): number {
  return totalOf(games) + (playing === 'game' ? 0 : Math.ceil(totalOf(points) / 2));
}

/** Which of a pair serves: the one who took their first turn of this set, or the other. */
export function serverOfPair(score: LiveScore): 1 | 2 {
  return turnsServed(score) % 4 < 2 ? 1 : 2;
}

/** Either of a pair may take their first turn to serve in a set. */
export function mayChooseServer(score: LiveScore): boolean {
  return turnsServed(score) < SIDES.length;
}

export type Stake = 'match' | 'set' | 'break';

/** The most that the next point can win. */
export function stakeOfPoint(rules: ScoringRules, score: LiveScore): Stake | null {
  if (score.winner) return null;
  const outcomes = SIDES.map((side) => withPoint(rules, score, side));
  const receiver = otherSide(score.server);
  if (outcomes.some(({ winner }) => winner)) return 'match';
  if (outcomes.some(({ sets }) => sets.length > score.sets.length)) return 'set';
  return outcomes.some(({ games }) => games[receiver] > score.games[receiver]) ? 'break' : null;
}

/** The sets as a result would give them if play stopped now. */
export function setsSoFar({ format }: ScoringRules, score: LiveScore): SetScore[] {
  const { sets, games, points, playing } = score;
  // Nothing would tell a super tie-break that stopped at 6-3 from a set won 6-3.
  const begun = playing === 'super-tie-break' && !isFullSet(points, format) ? points : games;
  return totalOf(begun) > 0 ? [...sets, begun] : sets;
}

/** The result that a stop would give, or null if the log wouldn't take it. */
export function claimOf(
  rules: ScoringRules,
  score: LiveScore,
  ending: MatchEnding = 'completed',
  gaveUp: Side = 'b',
): ScoreClaim | null {
  const claim = { sets: setsSoFar(rules, score), format: rules.format, ending, gaveUp };
  return judgeScore(claim).ok ? claim : null;
}
