/** How a score travels in a request. */
import { z } from 'zod';
import {
  ENDINGS,
  LONGEST_SCORE,
  otherSide,
  readMatchScore,
  readScore,
  SIDES,
  writeSet,
  type MatchScore,
  type Score,
  type ScoreReading,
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

/** A `MatchScore` in an answer. */
export const matchScoreSchema = z.discriminatedUnion('ending', [
  scoreSchema,
  scoreSchema.extend({ ending: z.literal('unfinished'), winner: z.null() }),
]);

/** Unlike `writeScore`, it is the same in every language. */
export function toWrittenScore({ sets, ending, winner }: MatchScore): WrittenScore {
  const words = [...sets.map(writeSet), ...(ending === 'completed' ? [] : [ending])];
  return { score: words.join(' '), gaveUp: otherSide(winner ?? 'a') };
}

function required<Read>(reading: ScoreReading<Read>): Read {
  if (!reading.ok) throw new Refusal('invalid', reading.reason, 'score');
  return reading.score;
}

export function requireScore({ score, gaveUp }: WrittenScore, format?: SetFormat): Score {
  return required(readScore(score, { format, gaveUp }));
}

export function requireMatchScore({ score, gaveUp }: WrittenScore, format: SetFormat): MatchScore {
  return required(readMatchScore(score, { format, gaveUp }));
}
