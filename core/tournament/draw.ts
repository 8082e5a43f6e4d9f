/** A draw holds only its plan and what was entered. `settleDraw` works out everything else. */
import type { Score, Side } from '../scoring';

/** Where one side of a fixture comes from. Groups and places count from 0. */
export type Source =
  | { kind: 'entrant'; id: string }
  | { kind: 'bye' }
  | { kind: 'place'; group: number; place: number }
  | { kind: 'winner' | 'loser'; fixture: number };

export const STAGES = ['group', 'knockout', 'third-place'] as const;
export type Stage = (typeof STAGES)[number];

export interface PlannedFixture extends Record<Side, Source> {
  stage: Stage;
  group: number | null;
  /** From 0, within its stage. */
  round: number;
}

export interface DrawPlan {
  /** In seed order, best first. */
  entrants: string[];
  groups: string[][];
  /** A fixture's number is its index here, and it comes after all that feed it. */
  fixtures: PlannedFixture[];
}

/** Names who played, so that it can never pass to someone else. No score: neither turned up. */
export interface Result extends Record<Side, string> {
  score: Score | null;
}

export interface Draw extends DrawPlan {
  /** By fixture number. */
  results: (Result | null)[];
  /** In the order that they withdrew. */
  withdrawn: string[];
  /** Those of them who keep their place in the table, because a match was played on its strength. */
  keptPlace?: string[];
}
