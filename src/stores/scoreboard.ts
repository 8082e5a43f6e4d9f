/** The match whose score is being kept. It is written to the device at every point. */
import type { CourtRef, Person } from '@core/api/fields';
import type { MatchFields } from '@core/api/matchShapes';
import type { Discipline, Sport } from '@core/profile';
import type { ScoreClaim, ScoringRules, SetFormat, Side } from '@core/scoring';
import type { SeenFixture } from '@core/tournament';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { inEveryTab } from './inEveryTab';
import { keepForOwner } from './keepForOwner';
import { onDevice } from './persisted';

interface AnyMatch {
  /** The same for one plan or fixture, however it is reached. Other matches have none. */
  key?: string;
  sport: Sport;
  discipline: Discipline;
  /** An event's, which its players can't change. */
  format?: SetFormat;
}

/** It ends in the match log, with the user on side a. */
export interface MatchToLog extends AnyMatch, Partial<Omit<MatchFields, 'sport'>> {
  endsIn: 'log';
  partner: Person | null;
  opponents: (Person | null)[];
  court?: CourtRef | null;
  note?: string;
  inviteId?: string;
  /** Spares the log its question of whether this was an event's match. */
  isFixture?: boolean;
}

/** It ends in a fixture's result, with the sides of the draw. */
export interface FixtureToEnter extends AnyMatch {
  endsIn: 'fixture';
  tournamentId: string;
  no: number;
  /** As it was at the first point. */
  seen: SeenFixture;
  players: Record<Side, Person[]>;
}

export type ScoredMatch = MatchToLog | FixtureToEnter;

export interface Scoreboard {
  id: string;
  match: ScoredMatch;
  rules: ScoringRules;
  /** Null until the first tap says who. */
  firstServer: Side | null;
  pointWinners: Side[];
  /** Each time that a pair reversed their order of serving, which holds from that set on. */
  serverSwaps: { side: Side; set: number }[];
  /** What the log or the fixture was given. Any later change takes it back. */
  result: ScoreClaim | null;
}

interface Scoreboards {
  board: Scoreboard | null;
  /** Where the user's last choices differ from a sport's usual rules. */
  chosenRules: Partial<Record<Sport, Partial<ScoringRules>>>;
}

export const useScoreboard = create<Scoreboards>()(
  persist((): Scoreboards => ({ board: null, chosenRules: {} }), onDevice('scoreboard')),
);

export const saveScoreboard = inEveryTab('scoreboard', (changes: Partial<Scoreboards>) =>
  useScoreboard.setState(changes),
);

export function clearScoreboard(): void {
  saveScoreboard({ board: null });
}

keepForOwner(useScoreboard);
