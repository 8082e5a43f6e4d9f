import { z } from 'zod';
import { POOLS } from '../age';
import { money } from '../money';
import { OWN_ENTRY_STATES } from '../tournament';
import { endpoint } from './endpoint';
import { done, id, idParams, pageOf, pageQuery, queryFlag, sport, text } from './fields';
import { reportForm } from './reports';
import { tournament, tournamentForm, tournamentSummary } from './tournamentShapes';

export const adultChange = { access: 'adult', params: idParams, reply: done } as const;

const listQuery = pageQuery.extend({
  status: z.enum(['open', 'running', 'finished']).default('open'),
  sport: sport.optional(),
  onlyMyTown: queryFlag.optional(),
  /** A guardian may ask for youth events. */
  pool: z.enum(POOLS).optional(),
});
export type TournamentSearch = z.output<typeof listQuery>;

const myTournament = tournamentSummary.extend({
  isOrganiser: z.boolean(),
  /** Of my entry, or my child's. Null without one, or if the draw left it out. */
  entryState: z.enum(OWN_ENTRY_STATES).nullable(),
  /** The running categories that I or my children play in. */
  playingIn: z.array(id),
});
export type MyTournament = z.infer<typeof myTournament>;

export const tournamentsApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/tournaments',
    summary: 'My city’s events: open ones soonest first, others latest first',
    access: 'active',
    topics: ['tournaments'],
    query: listQuery,
    reply: pageOf(tournamentSummary),
  }),
  mine: endpoint({
    method: 'GET',
    path: '/api/me/tournaments',
    summary: 'Events that I organise, or that I or my children are entered in',
    access: 'active',
    topics: ['tournaments'],
    query: pageQuery.extend({ unfinished: queryFlag.default(false) }),
    reply: pageOf(myTournament).extend({ isGuardian: z.boolean() }),
  }),
  get: endpoint({
    method: 'GET',
    path: '/api/tournaments/:id',
    summary: 'An event, with the entries and draw of this category',
    access: 'active',
    topics: ['tournaments'],
    params: idParams,
    reply: tournament,
  }),
  leagueFee: endpoint({
    method: 'GET',
    path: '/api/me/league-fee',
    summary: 'What organising a league would cost me',
    access: 'adult',
    topics: ['club'],
    reply: z.object({ quote: z.object({ full: money, mine: money }).nullable() }),
  }),
  create: endpoint({
    method: 'POST',
    path: '/api/tournaments',
    summary: 'Start an event in my city, as a draft',
    access: 'adult',
    topics: ['tournaments'],
    body: tournamentForm,
    reply: idParams,
  }),
  update: endpoint({
    method: 'PUT',
    path: '/api/tournaments/:id',
    summary: 'Change this category, and what all of my event’s share',
    topics: ['tournaments', 'invites', 'matches'],
    ...adultChange,
    body: tournamentForm,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/api/tournaments/:id',
    summary: 'Delete my event with all its categories, until its first result',
    topics: ['tournaments', 'invites', 'matches'],
    ...adultChange,
  }),
  publish: endpoint({
    method: 'POST',
    path: '/api/tournaments/:id/publication',
    summary: 'Open my draft for entries',
    topics: ['tournaments'],
    ...adultChange,
  }),
  cutShort: endpoint({
    method: 'PUT',
    path: '/api/tournaments/:id/end',
    summary: 'End my event with fixtures unplayed, or take it up again',
    topics: ['tournaments', 'invites', 'matches'],
    ...adultChange,
    body: z.object({ isCutShort: z.boolean() }),
  }),
  setLink: endpoint({
    method: 'PUT',
    path: '/api/tournaments/:id/link',
    summary: 'Turn the public link on or off',
    topics: ['tournaments'],
    ...adultChange,
    body: z.object({ isOn: z.boolean() }),
  }),
  report: endpoint({
    method: 'POST',
    path: '/api/tournaments/:id/reports',
    summary: 'Report an event',
    ...adultChange,
    access: 'active',
    topics: ['moderation'],
    body: reportForm,
  }),
  resultsSheet: endpoint({
    method: 'GET',
    path: '/api/tournaments/:id/results',
    summary: 'Every fixture and result, as CSV',
    access: 'active',
    topics: ['tournaments'],
    params: idParams,
    produces: 'text/csv',
  }),
  publicPage: endpoint({
    method: 'GET',
    path: '/t/:slug',
    summary: 'The page behind an event’s public link',
    access: 'public',
    topics: ['tournaments'],
    params: z.object({ slug: text(100) }),
    /** `name` shows only that name's matches, and `refresh=off` keeps the page from reloading. */
    query: z.object({ name: text(80).optional(), refresh: text(10).optional() }),
    produces: 'text/html',
  }),
};
