/** How the app follows an event: packed, and in parts that are sent only when they have changed. */
import { z } from 'zod';
import { endpoint } from './endpoint';
import { id, idParams, text } from './fields';
import { appText } from './texts';
import { tournament } from './tournamentShapes';

/** Those in an event hear of changes at once. This is how often those who only follow it ask. */
export const FOLLOW_MS = 30_000;

const draw = tournament.shape.draw.unwrap();
const numbers = z.array(z.number());

export const tournamentParts = z.object({
  id,
  details: tournament.omit({ entries: true, draw: true }),
  entries: tournament.shape.entries,
  schedule: draw.pick({ withdrawn: true, keptPlace: true, roundDays: true }).extend({
    bookings: z.array(draw.shape.bookings.element.omit({ version: true, playedOn: true })),
  }),
});
export type TournamentParts = z.infer<typeof tournamentParts>;

const packedPlan = draw.pick({ entrants: true, closedRounds: true }).extend({
  groups: z.array(numbers),
  groupRounds: z.array(z.object({ group: z.int(), round: z.int(), sides: numbers })),
  bracket: draw.shape.fixtures,
});

const tournamentUpdate = tournamentParts.partial().extend({
  id,
  /** The next request's `since`. */
  cursor: appText,
  /** New with each plan. Results that were held under another one no longer count. */
  drawId: id,
  plan: packedPlan.nullable().optional(),
  /** How often a result of this draw was entered, corrected or undone: the sum of their versions. */
  resultCount: z.int(),
  /** Each is a `PackedResult`, and replaces its fixture's earlier one. */
  results: z.array(numbers),
});
export type TournamentUpdate = z.infer<typeof tournamentUpdate>;

export const updatesApi = {
  get: endpoint({
    method: 'GET',
    path: '/api/tournaments/:id/updates',
    summary: 'What has changed in this category since an earlier answer, or else all of it, packed',
    access: 'active',
    topics: ['tournaments'],
    params: idParams,
    query: z.object({ since: text(200).optional() }),
    reply: tournamentUpdate,
  }),
};
