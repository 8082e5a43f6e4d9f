/** What follows from the rounds so far: the table, the winners and the next round. */
import { xor } from 'es-toolkit/array';
import { t } from '../../language';
import type { Side } from '../../scoring';
import { rotatingFormatOf } from '../formats/rotating';
import { pointsTable, type Pairing, type PointsRow } from '../rotation';
import { courtsFor, MOST_ROUNDS, PLAYERS_ON_COURT } from './rules';
import type { AmericanoMatch, AmericanoPlay } from './types';

export const isScored = ({ score }: AmericanoMatch): boolean => score !== null;

export const playersOf = (matches: Pairing[]): string[] =>
  matches.flatMap(({ a, b }) => [...a, ...b]);

export const presentIds = ({ players }: AmericanoPlay): string[] =>
  players.filter(({ hasLeft }) => !hasLeft).map(({ id }) => id);

/** Both sides' points, from side a's. */
export function pointsOf({ pointTotal }: AmericanoPlay, score: number): Record<Side, number> {
  return { a: score, b: pointTotal - score };
}

export function tableOf(play: AmericanoPlay): PointsRow[] {
  const results = play.rounds
    .flatMap(({ matches }) => matches)
    .flatMap(({ a, b, score }) => (score === null ? [] : { a, b, points: pointsOf(play, score) }));
  return pointsTable(
    play.players.map(({ id }) => id),
    results,
  );
}

const hasAllScores = ({ rounds }: AmericanoPlay): boolean =>
  rounds.every(({ matches }) => matches.every(isScored));

export function isOver(play: AmericanoPlay): boolean {
  return play.isCutShort || (play.rounds.length >= play.roundCount && hasAllScores(play));
}

/** Several if nothing separates them, and nobody until it is over. */
export function winnersOf(play: AmericanoPlay): PointsRow[] {
  return isOver(play) ? tableOf(play).filter(({ place, played }) => place === 1 && played > 0) : [];
}

export function whyNoNextRound(play: AmericanoPlay): string | null {
  if (presentIds(play).length < PLAYERS_ON_COURT) return t('A round needs four players.');
  if (play.rounds.length >= MOST_ROUNDS)
    return t('There can be at most {most} rounds.', { most: MOST_ROUNDS });
  const isWaiting = play.rounds.at(-1)?.matches.some((match) => !isScored(match));
  return isWaiting && rotatingFormatOf(play).waitsForScores
    ? t('Enter every score first: the table makes the next round.')
    : null;
}

/** The same on every device that has the same players and scores. */
export function planNextRound(play: AmericanoPlay): Pairing[] {
  const players = presentIds(play);
  const ranked = tableOf(play).flatMap(({ id }) => (players.includes(id) ? id : []));
  const { courts, rounds: played } = play;
  const roundsLeft = Math.max(1, play.roundCount - played.length);
  return rotatingFormatOf(play).planRound({ players, ranked, courts, played, roundsLeft });
}

/** The last round has no score yet, and players or courts have changed since it was drawn. */
export function canRedraw(play: AmericanoPlay): boolean {
  const { matches, sittingOut } = play.rounds.at(-1)!;
  const present = presentIds(play);
  if (play.isCutShort || matches.some(isScored) || present.length < PLAYERS_ON_COURT) return false;
  const drawn = [...playersOf(matches), ...sittingOut.filter((id) => present.includes(id))];
  const courtsInUse = Math.min(play.courts, courtsFor(present.length));
  return xor(drawn, present).length > 0 || matches.length !== courtsInUse;
}

export const planRedraw = (play: AmericanoPlay): Pairing[] =>
  planNextRound({ ...play, rounds: play.rounds.slice(0, -1) });

interface Summary {
  playerCount: number;
  isOver: boolean;
  mine: Pick<PointsRow, 'place' | 'points'> | null;
}

/** What a list says of it, to one of its players or to an onlooker. */
export function summarise(play: AmericanoPlay, playerId: string | undefined): Summary {
  const row = tableOf(play).find(({ id, played }) => id === playerId && played > 0);
  return {
    playerCount: play.players.length,
    isOver: isOver(play),
    mine: row ? { place: row.place, points: row.points } : null,
  };
}
