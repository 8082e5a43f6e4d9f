/** A draw as it travels: its rules, its plan and what was entered since. */
import { z } from 'zod';
import {
  FORMATS,
  LARGEST_GROUP,
  LONGEST_ROUND_DAYS,
  MOST_ADVANCING,
  MOST_PROMOTED,
  SMALLEST_GROUP,
  STAGES,
  USUAL_RULES,
} from '../tournament';
import { editVersion } from './fields';
import { scoreSchema } from './scores';
import { appText, courtLabel } from './texts';

export const drawRules = z.object({
  format: z.enum(FORMATS),
  groupSize: z.int().min(SMALLEST_GROUP).max(LARGEST_GROUP),
  advancing: z.int().min(1).max(MOST_ADVANCING),
  isTwiceRound: z.boolean(),
  hasThirdPlace: z.boolean(),
  daysPerRound: z.int().min(1).max(LONGEST_ROUND_DAYS),
  hasConsolation: z.boolean().default(USUAL_RULES.hasConsolation),
  promoted: z.int().min(1).max(MOST_PROMOTED).default(USUAL_RULES.promoted),
});

const source = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('entrant'), id: appText }),
  z.object({ kind: z.literal('bye') }),
  z.object({ kind: z.literal('place'), group: z.int(), place: z.int() }),
  z.object({ kind: z.enum(['winner', 'loser', 'first-loser']), fixture: z.int() }),
]);

/** A `ScheduledDraw` of core/tournament, whose `viewDraw` works out the tables and the bracket. */
export const scheduledDraw = z.object({
  rules: drawRules,
  entrants: z.array(appText),
  groups: z.array(z.array(appText)),
  fixtures: z.array(
    z.object({
      stage: z.enum(STAGES),
      group: z.int().nullable(),
      round: z.int(),
      a: source,
      b: source,
    }),
  ),
  closedRounds: z
    .array(z.object({ groupCount: z.int(), closedOn: appText, withdrawn: z.array(appText) }))
    .optional(),
  results: z.array(z.object({ a: appText, b: appText, score: scoreSchema.nullable() }).nullable()),
  withdrawn: z.array(appText),
  keptPlace: z.array(appText).optional(),
  bookings: z.array(
    z.object({
      no: z.int(),
      version: z.int(),
      court: courtLabel(),
      startsAt: appText.nullable(),
      /** Its players chose this time, which only they, their guardians and the organiser get. */
      isAgreed: z.boolean().optional(),
      plannedOn: appText.nullable(),
      bookingVersion: editVersion,
      playedOn: appText.nullable(),
      isStruckOut: z.boolean(),
    }),
  ),
  roundDays: z.array(appText),
});
