import { z } from 'zod';
import { GENDERS, GOALS } from '../profile';
import { RADAR_WEIGHTS, type RadarPart } from '../radar';
import { townRef } from './cities';
import { endpoint } from './endpoint';
import {
  done,
  id,
  idParams,
  level,
  pageOf,
  pageQuery,
  person,
  queryFlag,
  queryList,
  queryNumber,
  slot,
  sport,
  text,
} from './fields';
import { playProfile } from './profile';
import { reportForm } from './reports';
import { appText, prose } from './texts';

export const playerSummary = person.extend({
  id,
  town: townRef,
  level,
  style: playProfile.shape.style,
  pace: playProfile.shape.pace,
});
export type PlayerSummary = z.infer<typeof playerSummary>;

const reason = z.object({
  part: z.enum(Object.keys(RADAR_WEIGHTS) as RadarPart[]),
  points: z.number(),
  text: appText,
});

/** A slot in a query string, as weekday-start-end: "1-18-21". */
const querySlot = z
  .string()
  .transform((written) => {
    const [weekday, startHour, endHour] = written.split('-').map(Number);
    return { weekday, startHour, endHour };
  })
  .pipe(slot);

const searchQuery = pageQuery.extend({
  sport,
  name: text(60).optional(),
  minLevel: queryNumber.pipe(level).optional(),
  maxLevel: queryNumber.pipe(level).optional(),
  /** Free for an hour of any of these, and showing their hours to me. */
  slots: queryList(querySlot).optional(),
  goal: z.enum(GOALS).optional(),
  /** For adults only. */
  gender: z.enum(GENDERS).optional(),
  onlyMyTown: queryFlag.optional(),
  /** Looks in the areas around mine instead. It finds nobody without a name. */
  inNeighbours: queryFlag.optional(),
});
export type PlayerSearch = z.output<typeof searchQuery>;

const playerProfile = person.extend({
  ...playProfile.omit({ onlyConnectionsSeeHours: true }).shape,
  id,
  /** From me, so `availability` is empty. */
  hidesHours: z.boolean(),
  about: prose('profile'),
  /** Of their town. */
  cityName: appText,
  isMember: z.boolean(),
});
export type PlayerProfile = z.infer<typeof playerProfile>;

export const playersApi = {
  search: endpoint({
    method: 'GET',
    path: '/api/players',
    summary: 'Players of my city and pool: members first, then by name',
    access: 'active',
    topics: ['contacts', 'matches'],
    query: searchQuery,
    reply: pageOf(playerSummary.extend({ goals: playProfile.shape.goals, isMember: z.boolean() })),
  }),
  radar: endpoint({
    method: 'GET',
    path: '/api/radar',
    summary: 'The 20 players who suit me best',
    access: 'player',
    topics: ['contacts', 'matches'],
    query: z.object({ sport, onlyMyTown: queryFlag.optional() }),
    reply: z.object({
      items: z.array(playerSummary.extend({ score: z.number(), reasons: z.array(reason) })),
    }),
  }),
  profile: endpoint({
    method: 'GET',
    path: '/api/players/:id',
    summary: 'A player’s profile',
    access: 'active',
    topics: ['contacts', 'chat', 'invites', 'matches', 'tournaments'],
    params: idParams,
    reply: playerProfile,
  }),
  report: endpoint({
    method: 'POST',
    path: '/api/players/:id/reports',
    summary: 'Report a player',
    access: 'active',
    topics: ['moderation'],
    params: idParams,
    body: reportForm,
    reply: done,
  }),
};
