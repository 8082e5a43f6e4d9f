import { z } from 'zod';
import { tError } from '../language';
import { MOST_ENTRANTS } from '../tournament';
import { endpoint } from './endpoint';
import { day, done, id, idParams, queryNumber, seenVersion, text } from './fields';
import { writtenScore } from './scores';
import { adultChange } from './tournaments';
import { optionalTime } from './tournamentShapes';

const index = queryNumber.int().min(0);
const fixtureParams = idParams.extend({ no: index });
const roundParams = idParams.extend({ round: index });

/** Everyone who plays, best first, as the organiser left them in the preview. */
const seedOrder = z.object({ entryIds: z.array(id).max(MOST_ENTRANTS) });

const nextRoundForm = seedOrder.extend({ lastDay: day });
export type NextRoundForm = z.output<typeof nextRoundForm>;

const resultForm = z.object({
  /** The fixture as this device saw it. */
  seen: z.object({ version: z.int(), a: id, b: id }),
  /** `neither` turned up; null undoes the result. */
  result: z.union([writtenScore, z.literal('neither'), z.null()], tError('Check the score.')),
  playedOn: day.optional(),
  /** Asks before joining the same result that its players logged for a day close by. */
  canAnswer: z.boolean().optional(),
  /** The answer, where the result was refused with the question whether its players logged it. */
  isSameMatch: z.boolean().optional(),
});
export type ResultForm = z.output<typeof resultForm>;

export const bookingForm = z.object({
  court: text(40),
  /** On the city's clock. An empty time sets only the day. */
  start: z.object({ day, time: optionalTime }).nullable(),
  version: seenVersion,
});
export type BookingForm = z.output<typeof bookingForm>;

export const drawsApi = {
  preview: endpoint({
    method: 'GET',
    path: '/api/tournaments/:id/seeds',
    summary: 'The entrants in the order that they would be seeded; a lot is only cast at the draw',
    access: 'adult',
    topics: ['tournaments', 'matches'],
    params: idParams,
    reply: z.object({ entryIds: z.array(id) }),
  }),
  make: endpoint({
    method: 'PUT',
    path: '/api/tournaments/:id/draw',
    summary: 'Make the draw, or make it again until the first result',
    topics: ['tournaments', 'invites', 'matches'],
    ...adultChange,
    body: seedOrder.nullish(),
  }),
  undo: endpoint({
    method: 'DELETE',
    path: '/api/tournaments/:id/draw',
    summary: 'Take the draw back and open entries again, until the first result',
    topics: ['tournaments', 'invites', 'matches'],
    ...adultChange,
  }),
  setResult: endpoint({
    method: 'PUT',
    path: '/api/tournaments/:id/fixtures/:no/result',
    summary: 'Enter, correct or undo a result',
    access: 'active',
    topics: ['tournaments', 'invites', 'matches'],
    params: fixtureParams,
    body: resultForm,
    reply: done,
  }),
  book: endpoint({
    method: 'PUT',
    path: '/api/tournaments/:id/fixtures/:no/booking',
    summary: 'Set a fixture’s court and time',
    topics: ['tournaments', 'invites', 'matches'],
    ...adultChange,
    params: fixtureParams,
    body: bookingForm,
  }),
  setRoundDay: endpoint({
    method: 'PUT',
    path: '/api/tournaments/:id/rounds/:round',
    summary: 'Move a league’s round to another day',
    topics: ['tournaments', 'invites', 'matches'],
    ...adultChange,
    params: roundParams,
    body: z.object({ day, movesLaterRounds: z.boolean().default(false) }),
  }),
  startRound: endpoint({
    method: 'PUT',
    path: '/api/tournaments/:id/rounds/:round/draw',
    summary: 'Close a box league’s current round and start this one',
    topics: ['tournaments', 'invites', 'matches'],
    ...adultChange,
    params: roundParams,
    body: nextRoundForm,
  }),
  undoRound: endpoint({
    method: 'DELETE',
    path: '/api/tournaments/:id/rounds/:round/draw',
    summary: 'Take a box league’s newest round back, until its first result',
    topics: ['tournaments', 'invites', 'matches'],
    ...adultChange,
    params: roundParams,
  }),
  setLeaving: endpoint({
    method: 'PUT',
    path: '/api/tournaments/:id/entries/:entryId/leaving',
    summary: 'Say whether an entrant leaves a box league after its current round',
    topics: ['tournaments', 'invites', 'matches'],
    ...adultChange,
    params: idParams.extend({ entryId: id }),
    body: z.object({ isLeaving: z.boolean() }),
  }),
};
