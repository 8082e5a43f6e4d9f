/** What a format must say. Everything outside this folder asks a strategy, and names no format. */
import type { Draw, DrawPlan } from '../draw';
import type { Outcome } from '../DrawReader';
import type { TableRow } from '../groupTable';
import type { Pairing, PlayedRound } from '../rotation';

/** Each format reads only some of these. */
export interface FormatSettings {
  /** The most entrants in a group. */
  groupSize: number;
  /** From each group to the knockout. */
  advancing: number;
  /** Up from each box after a round, and as many down. */
  promoted: number;
  daysPerRound: number;
  /** Everyone in a group meets twice. */
  isTwiceRound: boolean;
  hasThirdPlace: boolean;
  /** A second draw, for those who lose their first match. */
  hasConsolation: boolean;
}

export interface Progress {
  /** By fixture number. */
  outcomes: Outcome[];
  tables: TableRow[][];
}

export interface FormatStrategy {
  name: () => string;
  /** The settings that the organiser chooses, each with its label. */
  settings: () => Partial<Record<keyof FormatSettings, string>>;
  /** What choosing the format sets. */
  usual: Partial<FormatSettings>;
  /** Its settings in a few words each. */
  describe: (settings: FormatSettings) => (string | false)[];
  /** Its players agree their own times, and organising it may cost the league fee. */
  isLeague: boolean;

  /** For entrants in seed order. */
  plan: (entrants: string[], settings: FormatSettings) => Pick<DrawPlan, 'groups' | 'fixtures'>;
  groupName: (group: number) => string;
  /** A round's date, in days from the event's first. Without it, rounds have none. */
  roundDay?: (round: number, settings: FormatSettings) => number;
  /**
   * The seed order for one more round, from the tables of the last. A format that has this runs
   * until the organiser ends it, takes entries meanwhile, and a round's date is its deadline.
   */
  reseed?: (tables: TableRow[][], playing: string[], settings: FormatSettings) => string[];
  /** Who leads so far, and whether no match that is left can change that. */
  rank: (draw: Draw, progress: Progress) => { leaders: string[]; isDecided: boolean };
}

/** A format for players who enter alone, change partners every round and bank their side's points. */
export interface RotatingStrategy {
  name: () => string;
  /** How it pairs, in a sentence. */
  describe: () => string;
  /** It pairs from the table, so a round waits for every score of the last. */
  waitsForScores: boolean;
  planRound: (field: Field) => Pairing[];
}

/** What a next round is planned from. */
interface Field {
  /** Those who are there, in order of arrival. */
  players: string[];
  /** The same players, in the table's order. */
  ranked: string[];
  courts: number;
  played: PlayedRound[];
  /** Counting this one. */
  roundsLeft: number;
}
