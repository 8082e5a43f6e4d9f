import type { PackedResult } from '../tournament/following/packedResult';

/** A result was entered, corrected or undone in an event that the user or their child is in. */
export interface ResultFrame {
  type: 'result';
  tournamentId: string;
  drawId: string;
  /** With this change. An app that holds one fewer has missed none. */
  resultCount: number;
  result: PackedResult;
}
