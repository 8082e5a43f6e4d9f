/** How people report a played match: mostly right, and at times with a slip of score or day. */
import { scoreSeenBy, writeScore } from '@core/scoring';
import { daysAfter } from '@core/time';
import type { Match } from '@server/matches/tables';
import { reversed, type Played, type World } from './world';

const LAST_SET = '10-8';

const fromWinner = ({ score }: Match) => writeScore(scoreSeenBy(score.winner ?? 'a', score));

export function playedIn({ played }: World, match: Match): Played {
  return played.find(({ firstSets }) => fromWinner(match).startsWith(firstSets))!;
}

export const isTrue = (match: Match) => fromWinner(match).endsWith(LAST_SET);

export function report({ chance }: World, { firstSets, day }: Played, isFromWinner: boolean) {
  const score = `${firstSets} ${chance.float() < 0.75 ? LAST_SET : '10-6'}`;
  return {
    score: isFromWinner ? score : reversed(score),
    playedOn: daysAfter(day, chance.choice([0, 0, -1, -2])!),
  };
}
