/** How a score travels in a request. */
import { z } from 'zod';
import {
  ENDINGS,
  LONGEST_SCORE,
  otherSide,
  readScore,
  SIDES,
  writeScore,
  type Score,
  type SetFormat,
} from '../scoring';
import { Refusal } from './errors';
import { text } from './fields';

export const writtenScore = z.object({
  /** In any usual spelling, from side a's view. */
  score: text(LONGEST_SCORE),
  /** Who retired or didn't turn up. */
  gaveUp: z.enum(SIDES).default('b'),
});
export type WrittenScore = z.output<typeof writtenScore>;

/** A `Score` in an answer. */
export const scoreSchema = z.object({
  sets: z.array(z.object({ a: z.int(), b: z.int() })),
  ending: z.enum(ENDINGS),
  winner: z.enum(SIDES),
});

export function toWrittenScore(score: Score): WrittenScore {
  return { score: writeScore(score), gaveUp: otherSide(score.winner) };
}

export function requireScore({ score, gaveUp }: WrittenScore, format?: SetFormat): Score {
  const reading = readScore(score, { format, gaveUp });
  if (!reading.ok) throw new Refusal('invalid', reading.reason, 'score');
  return reading.score;
}
