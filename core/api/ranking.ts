import { z } from 'zod';
import { AGE_BANDS } from '../age';
import { tError } from '../language';
import { townRef } from './cities';
import { endpoint } from './endpoint';
import {
  day,
  discipline,
  instant,
  pageOf,
  pageQuery,
  person,
  queryCityId,
  queryFlag,
  queryNumber,
  rankClass,
  sport,
} from './fields';

/** Where someone stands in one ranking. */
export const placing = z.object({ sport, discipline, points: z.int(), position: z.int() });
export type Placing = z.infer<typeof placing>;

const rankedPlayer = z.object({
  position: z.int(),
  points: z.int(),
  /** Ranked matches. */
  won: z.int(),
  lost: z.int(),
  player: person,
  /** Null for a player whom I may not see. */
  town: townRef.nullable(),
});
export type RankedPlayer = z.infer<typeof rankedPlayer>;

/** What one match gave one player, and what that changed. */
export const award = z.object({
  points: z.int(),
  ownClass: rankClass,
  opposingClass: rankClass,
  totalAfter: z.int(),
  positionBefore: z.int().nullable(),
  positionAfter: z.int().nullable(),
});
export type Award = z.infer<typeof award>;

const tableQuery = pageQuery.extend({
  /** A calendar year, for its season table instead of the ranking. */
  season: queryNumber.pipe(z.int().min(1900).max(9999)).optional(),
});

const rankingQuery = tableQuery
  .extend({
    sport,
    discipline,
    /** My own unless given. */
    band: z.enum(AGE_BANDS).optional(),
    rankClass: queryNumber.pipe(rankClass).optional(),
    /** They keep their positions in the area, and the list begins at its top. */
    onlyMyTown: queryFlag.optional(),
    /** Where the first page begins: at the top, or just above me. */
    from: z.enum(['top', 'me']).default('top'),
  })
  .refine(({ season, rankClass }) => !season || !rankClass, {
    ...tError('A season table has no classes.'),
    path: ['rankClass'],
  });
export type RankingQuery = z.output<typeof rankingQuery>;

const pointsHistory = z.object({
  sport,
  discipline,
  /** The total before the first step. */
  start: z.int(),
  /** In the order of `day`, on which the match was played. It was confirmed `at`. */
  steps: z.array(z.object({ day, at: instant, total: z.int() })),
});
export type PointsHistory = z.infer<typeof pointsHistory>;

export const rankingApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/ranking',
    summary: 'A page of a city’s ranking or season table in my pool, with my own place',
    access: 'active',
    topics: ['matches', 'contacts'],
    query: rankingQuery,
    reply: pageOf(rankedPlayer).extend({ mine: placing.nullable(), skipsTop: z.boolean() }),
  }),
  pointsHistory: endpoint({
    method: 'GET',
    path: '/api/me/points',
    summary: 'How my points have moved lately, in each of my rankings',
    access: 'active',
    topics: ['matches'],
    reply: z.object({ items: z.array(pointsHistory) }),
  }),
  publicPage: endpoint({
    method: 'GET',
    path: '/r/:cityId/:sport/:discipline',
    summary: 'A city’s adult ranking or season table, for anyone',
    access: 'public',
    topics: ['matches'],
    params: z.object({ cityId: queryCityId, sport, discipline }),
    query: tableQuery,
    produces: 'text/html',
  }),
};
