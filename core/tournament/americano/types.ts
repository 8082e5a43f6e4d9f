import type { RotatingFormat } from '../formats/rotating';
import type { Pairing, PlayedRound } from '../rotation';
import type { PointTotal } from './rules';

export interface AmericanoMatch extends Pairing {
  /** Side a's points; side b has the rest of the total. Null until it is entered. */
  score: number | null;
}

export interface AmericanoRound extends PlayedRound {
  /** In order of court. */
  matches: AmericanoMatch[];
}

export interface AmericanoSettings {
  format: RotatingFormat;
  pointTotal: PointTotal;
  courts: number;
  /** The rounds that are meant to be played. */
  roundCount: number;
}

export interface Participant {
  id: string;
  hasLeft: boolean;
}

/** An Americano or a Mexicano. It holds the rounds that were started; the table is worked out. */
export interface AmericanoPlay<Player extends Participant = Participant> extends AmericanoSettings {
  /** In order of arrival. */
  players: Player[];
  rounds: AmericanoRound[];
  /** Finished with matches still to play. */
  isCutShort: boolean;
}

/**
 * Rounds count from 0. A change names the players that its device showed, so a round that was played
 * without a signal stays as it was, and a score can never pass to other players.
 */
export type AmericanoChange<Player = Participant> =
  | ({ kind: 'score'; round: number; score: number | null; seenScore: number | null } & Pairing)
  | { kind: 'round' | 'redraw'; round: number; matches: Pairing[] }
  | { kind: 'join'; player: Player }
  | { kind: 'leave'; playerId: string; hasLeft: boolean }
  | { kind: 'courts'; courts: number }
  | { kind: 'finish'; isCutShort: boolean };
