import { z } from 'zod';
import { endpoint } from './endpoint';
import { id, idParams, level, pageOf, pageQuery, sport } from './fields';
import { matchSummary } from './matchShapes';
import { placing } from './ranking';

const historyFilter = z.object({ sport: sport.optional(), opponentId: id.optional() });
export type HistoryFilter = z.output<typeof historyFilter>;

const winRecord = z.object({ played: z.int(), won: z.int(), streak: z.int(), bestStreak: z.int() });

const measuredLevel = z.object({
  level: z.number(),
  /** The true level is most likely within this much, either way. */
  margin: z.number(),
  certainty: z.enum(['low', 'fair', 'high']),
  matches: z.int(),
  /** The level to offer for the profile, when the self-rated one is clearly off. */
  suggestion: level.nullable(),
});
export type MeasuredLevel = z.infer<typeof measuredLevel>;

const sportRecord = z.object({
  sport,
  selfRated: level,
  measured: measuredLevel.nullable(),
  record: winRecord,
  placings: z.array(placing),
});
export type SportRecord = z.infer<typeof sportRecord>;

export const historyApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/matches',
    summary: 'My matches, the latest first',
    access: 'active',
    topics: ['matches'],
    query: historyFilter.extend(pageQuery.shape),
    reply: pageOf(matchSummary),
  }),
  awaitingMe: endpoint({
    method: 'GET',
    path: '/api/me/results-to-answer',
    summary: 'Matches that wait for my confirmation or correction',
    access: 'active',
    topics: ['matches'],
    reply: z.object({ items: z.array(matchSummary) }),
  }),
  record: endpoint({
    method: 'GET',
    path: '/api/me/record',
    summary: 'My wins and streaks',
    access: 'active',
    topics: ['matches'],
    query: historyFilter,
    reply: winRecord,
  }),
  export: endpoint({
    method: 'GET',
    path: '/api/me/matches.csv',
    summary: 'My matches as a sheet',
    access: 'active',
    topics: ['matches'],
    query: historyFilter,
    produces: 'text/csv',
  }),
  playerRecord: endpoint({
    method: 'GET',
    path: '/api/players/:id/record',
    summary: 'A player’s levels, results and places, and my record against them',
    access: 'active',
    topics: ['matches', 'contacts'],
    params: idParams,
    reply: z.object({ sports: z.array(sportRecord), headToHead: winRecord }),
  }),
};
