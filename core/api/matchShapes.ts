/** A match as it is sent and as it is shown. */
import { z } from 'zod';
import { tError } from '../language';
import { DISPUTE_REASON_NAMES, MATCH_STATUSES, MATCH_STEPS, type DisputeReason } from '../matches';
import { SET_FORMATS } from '../scoring';
import {
  courtRef,
  day,
  discipline,
  id,
  instant,
  person,
  requiredLine,
  sport,
  text,
} from './fields';
import { award } from './ranking';
import { appText, nameText, ownText, playerOrGuestName } from './texts';
import { matchScoreSchema, writtenScore } from './scores';

export const LONGEST_NOTE = 1000;
export const matchNote = text(LONGEST_NOTE);
export const matchVersion = z.int32().positive();
export const matchStatus = z.enum(MATCH_STATUSES);
export const disputeReason = z.enum(
  Object.keys(DISPUTE_REASON_NAMES) as DisputeReason[],
  tError('Choose what’s wrong.'),
);

const player = z.union(
  [
    z.object({ userId: id }),
    z.object({ guest: requiredLine(60, tError('Enter the guest’s name.')) }),
  ],
  tError('Choose a player, or name a guest in up to 60 characters.'),
);

/** What a log says of its match, under the same names in the draft, the outbox, the form and the row. */
const matchFields = z.object({
  sport,
  playedOn: day,
  isFriendly: z.boolean().default(false),
  /** A further match with the same players, day and score. */
  isRematch: z.boolean().default(false),
});
export type MatchFields = z.output<typeof matchFields>;
export const MATCH_FIELDS = matchFields.keyof().options;

/** The sender is on side a. */
export const matchForm = writtenScore.extend({
  ...matchFields.shape,
  courtId: id.nullable().default(null),
  partner: player.nullable().default(null),
  opponents: z.array(player).min(1, tError('Choose your opponent.')).max(2),
  format: z.enum(SET_FORMATS).default('standard'),
  /** The match plan that it is the result of. Without it, the server looks for one. */
  inviteId: id.optional(),
  /** The sender can put questions to its user, so it is also asked those that have a safe default. */
  canAnswer: z.boolean().optional(),
  /** The answers to the questions that a log may be refused with, each under its own field. */
  isSameMatch: z.boolean().optional(),
  isFixture: z.boolean().optional(),
  /** An edit without one keeps the note that was there. */
  note: matchNote.optional(),
});
export type MatchForm = z.output<typeof matchForm>;

export const matchReceipt = z.object({
  id,
  /** The match was there already, and this log became part of it. */
  hasJoined: z.boolean(),
});
export type MatchReceipt = z.infer<typeof matchReceipt>;

const competitor = person.extend({ name: playerOrGuestName('match'), isGuest: z.boolean() });

/** As one of its players sees it: they are on side a. */
export const matchSummary = z.object({
  id,
  sport,
  discipline,
  playedOn: day,
  court: courtRef.nullable(),
  /** The tournament that it was played in. */
  event: z.object({ name: nameText('match', 'event'), link: appText }).nullable(),
  partner: competitor.nullable(),
  opponents: z.array(competitor),
  score: matchScoreSchema,
  format: z.enum(SET_FORMATS),
  isFriendly: z.boolean(),
  isRematch: z.boolean(),
  status: matchStatus,
  isMyTurn: z.boolean(),
  /** Null until it has earned some. */
  points: z.int().nullable(),
  hasNote: z.boolean(),
});
export type MatchSummary = z.infer<typeof matchSummary>;

export const matchDetail = matchSummary.extend({
  version: matchVersion,
  expiresAt: instant,
  /** Null when an organiser entered it. */
  reporter: person.nullable(),
  confirmers: z.array(person),
  /** Its event holds it, so its organiser corrects it. */
  isHeldByEvent: z.boolean(),
  inviteId: id.nullable(),
  disputeReason: disputeReason.nullable(),
  whyUnranked: appText.nullable(),
  steps: z.array(z.enum(MATCH_STEPS)),
  award: award.nullable(),
  note: ownText,
});
export type MatchDetail = z.infer<typeof matchDetail>;
