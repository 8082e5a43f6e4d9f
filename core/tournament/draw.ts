/** A draw holds only its plan and what was entered. `settleDraw` works out everything else. */
import { range } from 'es-toolkit/math';
import type { Score, Side } from '../scoring';
import type { Day } from '../time';
import type { DrawRules } from './formats';

/** Where one side of a fixture comes from. Groups and places count from 0. */
export type Source =
  | { kind: 'entrant'; id: string }
  | { kind: 'bye' }
  | { kind: 'place'; group: number; place: number }
  | { kind: 'winner' | 'loser'; fixture: number }
  /** Whoever starts from this fixture and loses the first match that they play. */
  | { kind: 'first-loser'; fixture: number };

export const entrantSource = (id: string): Source => ({ kind: 'entrant', id });

export const STAGES = ['group', 'knockout', 'third-place', 'consolation'] as const;
export type Stage = (typeof STAGES)[number];

export interface PlannedFixture extends Record<Side, Source> {
  stage: Stage;
  group: number | null;
  /** From 0, within its stage. */
  round: number;
}

/** A round that a later one has followed. */
export interface ClosedRound {
  /** With those of the rounds before it. */
  groupCount: number;
  /** The day that the next round started. */
  closedOn: Day;
  /** When it closed. Later withdrawals leave it as it was. */
  withdrawn: string[];
}

export interface DrawPlan {
  /** In seed order, best first. */
  entrants: string[];
  groups: string[][];
  /** A fixture's number is its index here, and it comes after all that feed it. */
  fixtures: PlannedFixture[];
  /** In a format that adds rounds. */
  closedRounds?: ClosedRound[];
}

/** Names who played, so that it can never pass to someone else. No score: neither turned up. */
export interface Result extends Record<Side, string> {
  score: Score | null;
}

export interface Draw extends DrawPlan {
  rules: DrawRules;
  /** By fixture number. */
  results: (Result | null)[];
  /** In the order that they withdrew. */
  withdrawn: string[];
  /** Those of them who keep their place in the table, because a match was played on its strength. */
  keptPlace?: string[];
}

/** What is stored of a draw, apart from what was entered. */
export function planOf({ entrants, groups, fixtures, closedRounds }: DrawPlan): DrawPlan {
  return { entrants, groups, fixtures, closedRounds };
}

/** The numbers of each closed round's groups, and last those of the groups that are playing. */
export function groupsByRound({ groups, closedRounds = [] }: DrawPlan): number[][] {
  const ends = [...closedRounds.map(({ groupCount }) => groupCount), groups.length];
  return ends.map((end, round) => range(ends[round - 1] ?? 0, end));
}

/** Where the winner or the loser of a fixture plays next. */
export function fixtureFedBy(
  { fixtures }: DrawPlan,
  kind: 'winner' | 'loser',
  no: number,
): number | undefined {
  const isFed = (source: Source): boolean => source.kind === kind && source.fixture === no;
  const next = fixtures.findIndex(({ a, b }) => isFed(a) || isFed(b));
  return next < 0 ? undefined : next;
}
