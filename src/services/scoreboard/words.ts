/** The scoreboard's words, which are an umpire's. */
import { t, translatedTable } from '@core/language';
import {
  DECIDER_NAMES,
  DEUCE_NAMES,
  isDecidingPoint,
  isDeuce,
  mostSetsIn,
  SET_FORMAT_NAMES,
  setsSoFar,
  SIDES,
  stakeOfPoint,
  totalOf,
  writePoints,
  writeSet,
  type ScoringRules,
  type Side,
  type Stake,
} from '@core/scoring';
import { compact } from 'es-toolkit/array';
import type { Scoreboard } from '@/stores/scoreboard';
import { dotted } from '../format';
import { scoreOn } from './board';
import { namesOn, servingPair } from './players';

const STAKE_NAMES = translatedTable((): Record<Stake, string> => ({
  match: t('Match point'),
  set: t('Set point'),
  break: t('Break point'),
}));

export function formatPlayers(board: Scoreboard): string {
  const { a, b } = namesOn(board);
  return t('{a} v {b}', { a, b });
}

export function formatBestOf(count: number): string {
  return count === 1 ? t('One set') : t('Best of {count}', { count });
}

/** "Best of 3 · Deciding point · Super tie-break". */
export function formatRules(rules: ScoringRules): string {
  const { format, deuce, decider } = rules;
  const mostSets = mostSetsIn(rules);
  return dotted(
    format !== 'pro' && formatBestOf(mostSets),
    format !== 'standard' && SET_FORMAT_NAMES[format],
    DEUCE_NAMES[deuce],
    mostSets > 1 && decider !== 'set' && DECIDER_NAMES[decider],
  );
}

/** "6-4 2-1", with side a first. */
export function formatSets(board: Scoreboard): string {
  const score = scoreOn(board);
  return setsSoFar(board.rules, score).map(writeSet).join(' ') || writeSet(score.games);
}

/** "30-15", with side a first. */
export function formatPoints(board: Scoreboard): string {
  const score = scoreOn(board);
  return SIDES.map((side) => writePoints(score, side)).join('-');
}

/** What the players should know before the next point, the most pressing first. */
export function callsOn(board: Scoreboard): string[] {
  const { rules, firstServer } = board;
  const score = scoreOn(board);
  if (!firstServer) return [t('Who serves first?')];
  if (score.winner) return [t('Game, set and match')];
  const stake = stakeOfPoint(rules, score);
  const isDeciding = isDecidingPoint(rules, score);
  return compact([
    score.isChangeOfEnds && t('Change ends'),
    isDeciding ? DEUCE_NAMES[rules.deuce] : isDeuce(score) && t('Deuce'),
    stake && !(isDeciding && stake === 'break') && STAKE_NAMES[stake],
    !stake && score.playing === 'tie-break' && t('Tie-break'),
    !stake && score.playing === 'super-tie-break' && DECIDER_NAMES[score.playing],
  ]);
}

/** "Serving: Rui", or at the end "Winner: Rui". */
export function formatServerOrWinner(board: Scoreboard): string {
  const { server, winner } = scoreOn(board);
  const names = namesOn(board);
  if (winner) return t('Winner: {name}', { name: names[winner] });
  return t('Serving: {name}', { name: servingPair(board)?.[0] ?? names[server] });
}

/** For a screen reader, after each tap: the points within a game, and the games between two. */
export function sayScore(board: Scoreboard): string {
  if (!board.firstServer) return callsOn(board).join('. ');
  const score = scoreOn(board);
  const names = namesOn(board);
  if (totalOf(score.points) === 0) {
    return [formatSets(board), ...callsOn(board), formatServerOrWinner(board)].join('. ');
  }
  return compact([
    SIDES.map((side) => `${names[side]} ${sayPoints(board, side)}`).join(', '),
    ...callsOn(board),
    score.playing !== 'game' && formatServerOrWinner(board),
  ]).join('. ');
}

function sayPoints(board: Scoreboard, side: Side): string {
  const points = writePoints(scoreOn(board), side);
  return /\d/.test(points) ? points : DEUCE_NAMES.advantage;
}
