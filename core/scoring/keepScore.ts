/** The score of a match, worked out from who won each point. */
import {
  endsRaceTo,
  FORMAT_RULES,
  setsWon,
  SUPER_TIE_BREAK_POINTS,
  TIE_BREAK_POINTS,
} from './formats';
import { otherSide, type SetScore, type Side } from './score';
import { mostSetsIn, type ScoringRules } from './scoringRules';

export interface LiveScore {
  /** The finished sets. */
  sets: SetScore[];
  /** In the set being played. */
  games: SetScore;
  /** In the game or tie-break being played. */
  points: SetScore;
  playing: 'game' | 'tie-break' | 'super-tie-break';
  /** Of the next point. */
  server: Side;
  /** Of this game, or of this tie-break's first point. */
  gameServer: Side;
  /** Before the next point. */
  isChangeOfEnds: boolean;
  winner: Side | null;
}

const LOVE_ALL: SetScore = { a: 0, b: 0 };

const POINTS_TO_WIN: Record<LiveScore['playing'], number> = {
  game: 4,
  'tie-break': TIE_BREAK_POINTS,
  'super-tie-break': SUPER_TIE_BREAK_POINTS,
};

/** The points each at which the next one decides a game: the first deuce, or the third. */
const DECIDES_AT: Record<ScoringRules['deuce'], number> = {
  advantage: Infinity,
  'deciding-point': 3,
  'star-point': 5,
};

export const totalOf = ({ a, b }: SetScore): number => a + b;

const withOneMore = (count: SetScore, side: Side): SetScore => ({
  ...count,
  [side]: count[side] + 1,
});

/** Whether the next point wins the game for whoever takes it. */
export function isDecidingPoint({ deuce }: ScoringRules, { playing, points }: LiveScore): boolean {
  return playing === 'game' && Math.min(points.a, points.b) === DECIDES_AT[deuce];
}

function withinTieBreak(rules: ScoringRules, score: LiveScore): LiveScore {
  const played = totalOf(score.points);
  return {
    ...score,
    server: played % 2 === 1 ? otherSide(score.server) : score.server,
    isChangeOfEnds:
      rules.tieBreakEnds === 'first-then-every-four' ? played % 4 === 1 : played % 6 === 0,
  };
}

function withSet(rules: ScoringRules, score: LiveScore, side: Side, set: SetScore): LiveScore {
  const sets = [...score.sets, set];
  const mostSets = mostSetsIn(rules);
  const next = { ...score, sets, games: LOVE_ALL };
  if (setsWon(sets, rules.format)[side] > mostSets / 2) {
    return { ...next, winner: side, isChangeOfEnds: false };
  }
  const isDecider = sets.length === mostSets - 1;
  return isDecider && rules.decider !== 'set' ? { ...next, playing: rules.decider } : next;
}

/** A tie-break counts as one game, both for whose serve follows it and for the change of ends. */
function withGame(rules: ScoringRules, score: LiveScore, side: Side): LiveScore {
  const games = withOneMore(score.games, side);
  const server = otherSide(score.gameServer);
  const next: LiveScore = {
    ...score,
    games,
    points: LOVE_ALL,
    playing: 'game',
    server,
    gameServer: server,
    isChangeOfEnds: totalOf(games) % 2 === 1,
  };
  const gamesToWin = FORMAT_RULES[rules.format].games;
  if (score.playing === 'super-tie-break') return withSet(rules, next, side, score.points);
  if (score.playing === 'tie-break' || endsRaceTo(gamesToWin, games)) {
    return withSet(rules, next, side, games);
  }
  return totalOf(games) === 2 * gamesToWin ? { ...next, playing: 'tie-break' } : next;
}

/** A point after the match's last changes nothing. */
export function withPoint(rules: ScoringRules, score: LiveScore, side: Side): LiveScore {
  if (score.winner) return score;
  const next = { ...score, points: withOneMore(score.points, side), isChangeOfEnds: false };
  if (isDecidingPoint(rules, score) || endsRaceTo(POINTS_TO_WIN[score.playing], next.points)) {
    return withGame(rules, next, side);
  }
  return score.playing === 'game' ? next : withinTieBreak(rules, next);
}

export function keepScore(
  rules: ScoringRules,
  firstServer: Side,
  pointWinners: readonly Side[],
): LiveScore {
  return pointWinners.reduce<LiveScore>((score, side) => withPoint(rules, score, side), {
    sets: [],
    games: LOVE_ALL,
    points: LOVE_ALL,
    playing: 'game',
    server: firstServer,
    gameServer: firstServer,
    isChangeOfEnds: false,
    winner: null,
  });
}
