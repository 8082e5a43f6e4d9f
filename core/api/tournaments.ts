import { z } from 'zod';
import { POOLS } from '../age';
import { money } from '../money';
import { LONGEST_LIST, MOST_ENTRANTS } from '../tournament';
import { endpoint } from './endpoint';
import {
  day,
  done,
  id,
  idParams,
  pageOf,
  pageQuery,
  queryFlag,
  queryNumber,
  sport,
  text,
} from './fields';
import { reportForm } from './reports';
import { writtenScore } from './scores';
import {
  entrantName,
  ENTRY_STATES,
  entryPlayer,
  timeOfDay,
  tournament,
  tournamentForm,
  tournamentSummary,
} from './tournamentShapes';

const index = queryNumber.int().min(0);
const entryParams = idParams.extend({ entryId: id });
const fixtureParams = idParams.extend({ no: index });
const adultChange = { access: 'adult', params: idParams, reply: done } as const;

const listQuery = pageQuery.extend({
  status: z.enum(['open', 'running', 'finished']).default('open'),
  sport: sport.optional(),
  /** A guardian may ask for youth events. */
  pool: z.enum(POOLS).optional(),
});
export type TournamentSearch = z.output<typeof listQuery>;

const myTournament = tournamentSummary.extend({
  isOrganiser: z.boolean(),
  /** Of my entry, or my child's. Here `invited` means that it waits for me. */
  entryState: z.enum(ENTRY_STATES).nullable(),
});
export type MyTournament = z.infer<typeof myTournament>;

export const tournamentsApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/tournaments',
    summary: 'My city’s events: open ones soonest first, others latest first',
    access: 'active',
    query: listQuery,
    reply: pageOf(tournamentSummary),
  }),
  mine: endpoint({
    method: 'GET',
    path: '/api/me/tournaments',
    summary: 'Events that I organise, or that I or my children are entered in',
    access: 'active',
    query: pageQuery.extend({ unfinished: queryFlag.default(false) }),
    reply: pageOf(myTournament).extend({ isGuardian: z.boolean() }),
  }),
  get: endpoint({
    method: 'GET',
    path: '/api/tournaments/:id',
    summary: 'An event with its entries and draw',
    access: 'active',
    params: idParams,
    reply: tournament,
  }),
  leagueFee: endpoint({
    method: 'GET',
    path: '/api/me/league-fee',
    summary: 'What organising a league would cost me',
    access: 'adult',
    reply: z.object({ quote: z.object({ full: money, mine: money }).nullable() }),
  }),
  create: endpoint({
    method: 'POST',
    path: '/api/tournaments',
    summary: 'Start an event in my city, as a draft',
    access: 'adult',
    body: tournamentForm,
    reply: idParams,
  }),
  update: endpoint({
    method: 'PUT',
    path: '/api/tournaments/:id',
    summary: 'Change my event',
    ...adultChange,
    body: tournamentForm,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/api/tournaments/:id',
    summary: 'Delete my event, until its first result',
    ...adultChange,
  }),
  publish: endpoint({
    method: 'POST',
    path: '/api/tournaments/:id/publication',
    summary: 'Open my draft for entries',
    ...adultChange,
  }),
  cutShort: endpoint({
    method: 'PUT',
    path: '/api/tournaments/:id/end',
    summary: 'End my event with fixtures unplayed, or take it up again',
    ...adultChange,
    body: z.object({ isCutShort: z.boolean() }),
  }),
  setLink: endpoint({
    method: 'PUT',
    path: '/api/tournaments/:id/link',
    summary: 'Turn the public link on or off',
    ...adultChange,
    body: z.object({ isOn: z.boolean() }),
  }),
  report: endpoint({
    method: 'POST',
    path: '/api/tournaments/:id/reports',
    summary: 'Report an event',
    ...adultChange,
    access: 'active',
    body: reportForm,
  }),
  resultsSheet: endpoint({
    method: 'GET',
    path: '/api/tournaments/:id/results',
    summary: 'Every fixture and result, as CSV',
    access: 'active',
    params: idParams,
    produces: 'text/csv',
  }),
  publicPage: endpoint({
    method: 'GET',
    path: '/t/:slug',
    summary: 'The page behind an event’s public link',
    access: 'public',
    params: z.object({ slug: text(100) }),
    produces: 'text/html',
  }),
};

const newEntrant = z.object({
  players: z.array(entryPlayer).min(1).max(2),
  seed: z.int().min(1).max(MOST_ENTRANTS).optional(),
});
export type NewEntrant = z.output<typeof newEntrant>;

const joinForm = z.object({
  /** In a youth event: the guardian's child, under the name that the organiser will see. */
  child: z.object({ id, name: entrantName }).optional(),
  partner: entryPlayer.optional(),
});
export type JoinForm = z.output<typeof joinForm>;

export const entriesApi = {
  add: endpoint({
    method: 'POST',
    path: '/api/tournaments/:id/entries',
    summary: 'Add guests to my event, and invite account holders',
    ...adultChange,
    body: z.object({
      entrants: z.array(newEntrant).min(1).max(MOST_ENTRANTS),
      /** If there are too few left. */
      addsPlaces: z.boolean().default(false),
    }),
  }),
  join: endpoint({
    method: 'POST',
    path: '/api/tournaments/:id/requests',
    summary: 'Ask for a place for me or my child',
    ...adultChange,
    body: joinForm,
  }),
  accept: endpoint({
    method: 'POST',
    path: '/api/tournaments/:id/entries/:entryId/acceptance',
    summary: 'Say yes to an entry, as its organiser or as an invited player',
    ...adultChange,
    params: entryParams,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/api/tournaments/:id/entries/:entryId',
    summary: 'Decline, remove or leave an entry that isn’t in a draw',
    ...adultChange,
    params: entryParams,
  }),
  renameGuest: endpoint({
    method: 'PUT',
    path: '/api/tournaments/:id/entries/:entryId/guest',
    summary: 'Correct a guest’s name',
    ...adultChange,
    params: entryParams,
    body: z.object({ seat: z.int().min(0).max(1), name: entrantName }),
  }),
  setWithdrawn: endpoint({
    method: 'PUT',
    path: '/api/tournaments/:id/entries/:entryId/withdrawal',
    summary: 'Withdraw an entrant from the draw, or put them back',
    ...adultChange,
    params: entryParams,
    body: z.object({ isWithdrawn: z.boolean() }),
  }),
  setSeeds: endpoint({
    method: 'PUT',
    path: '/api/tournaments/:id/seeds',
    summary: 'Seed these entries by hand, best first',
    ...adultChange,
    body: z.object({ entryIds: z.array(id).max(MOST_ENTRANTS) }),
  }),
  readFile: endpoint({
    method: 'POST',
    path: '/api/entrant-files',
    summary: 'The text of a saved list, whatever its encoding. Nothing is stored.',
    access: 'adult',
    body: z.object({ base64: z.base64().max(2 * LONGEST_LIST, 'This file is too large.') }),
    reply: z.object({ text: z.string() }),
  }),
};

const resultForm = z.object({
  /** The fixture as this device saw it. */
  seen: z.object({ version: z.int(), a: id, b: id }),
  /** `neither` turned up; null undoes the result. */
  result: z.union([writtenScore, z.literal('neither'), z.null()], 'Check the score.'),
  playedOn: day.optional(),
});
export type ResultForm = z.output<typeof resultForm>;

const bookingForm = z.object({
  court: text(40),
  /** On the city's clock. */
  start: z.object({ day, time: timeOfDay }).nullable(),
});
export type BookingForm = z.output<typeof bookingForm>;

export const drawsApi = {
  preview: endpoint({
    method: 'GET',
    path: '/api/tournaments/:id/seeds',
    summary: 'The entrants in the order that they would be seeded; a lot is only cast at the draw',
    access: 'adult',
    params: idParams,
    reply: z.object({ entryIds: z.array(id) }),
  }),
  make: endpoint({
    method: 'PUT',
    path: '/api/tournaments/:id/draw',
    summary: 'Make the draw, or make it again until the first result',
    ...adultChange,
  }),
  undo: endpoint({
    method: 'DELETE',
    path: '/api/tournaments/:id/draw',
    summary: 'Take the draw back and open entries again, until the first result',
    ...adultChange,
  }),
  setResult: endpoint({
    method: 'PUT',
    path: '/api/tournaments/:id/fixtures/:no/result',
    summary: 'Enter, correct or undo a result',
    access: 'active',
    params: fixtureParams,
    body: resultForm,
    reply: done,
  }),
  book: endpoint({
    method: 'PUT',
    path: '/api/tournaments/:id/fixtures/:no/booking',
    summary: 'Set a fixture’s court and time',
    ...adultChange,
    params: fixtureParams,
    body: bookingForm,
  }),
  setRoundDay: endpoint({
    method: 'PUT',
    path: '/api/tournaments/:id/rounds/:round',
    summary: 'Move a league’s round to another day',
    ...adultChange,
    params: idParams.extend({ round: index }),
    body: z.object({ day, movesLaterRounds: z.boolean().default(false) }),
  }),
};
