import { fillRound } from './fillRound';
import type { LineUp } from './lineUp';
import { Meetings } from './Meetings';
import { RoundImprover } from './RoundImprover';
import type { SitOuts } from './SitOuts';

/** For a whole plan, so that a long one takes little longer than a short one. */
const WORK_ALLOWED = 32_000;
const WORK_A_SPOT = 1000;
/** What filling a spot takes before any of it is improved. */
const WORK_TO_FILL = 8;
const SHARE_FOR_SINGLE_ROUNDS = 0.6;

/** Rounds to follow the `earlier` ones: each as fair as it can be in turn, then all together. */
export function searchRounds(
  players: number,
  spots: number,
  rounds: number,
  earlier: LineUp[],
  sitOuts: SitOuts,
): LineUp[] {
  if (rounds === 0) return [];
  // On few courts, who plays now decides who is left to play next, so look that far ahead.
  const ahead = Math.max(rounds, Math.floor(players / spots));
  const lineUps = [...earlier];
  const meetings = new Meetings(players, spots, earlier.length + ahead);
  for (const lineUp of earlier) meetings.addRound(lineUp);
  const costOfEarlier = meetings.cost;
  const improver = new RoundImprover(players, lineUps, meetings, sitOuts);
  const work = Math.min(WORK_ALLOWED - WORK_TO_FILL * spots * ahead, WORK_A_SPOT * spots * ahead);

  for (let round = 0; round < ahead; round++) {
    const costSoFar = meetings.cost;
    const lineUp = fillRound(spots, meetings, sitOuts);
    lineUps.push(lineUp);
    sitOuts.addRound(lineUp);
    meetings.addRound(lineUp);
    const share = (work * SHARE_FOR_SINGLE_ROUNDS - improver.work) / (ahead - round);
    improver.improve(lineUps.length - 1, share, costSoFar);
  }
  improver.improve(earlier.length, work - improver.work, costOfEarlier);
  return lineUps.slice(earlier.length, earlier.length + rounds);
}
