import { z } from 'zod';
import { endpoint } from '../endpoint';
import { day, discipline, id, person, rankClass, sport } from '../fields';
import { matchSummary } from '../matchShapes';
import { playerSummary } from '../players';
import { eventName } from '../texts';

const ranking = z.object({ sport, discipline });
export type CareerRanking = z.infer<typeof ranking>;

const career = ranking.extend({
  /** Every ranking that the career can be read in. */
  rankings: z.array(ranking),
  points: z.int(),
  position: z.int().nullable(),
  worthInviting: z.array(playerSummary.extend({ points: z.int() })),
  /** Over all sports, like the titles. Its sport and discipline are those of the latest match. */
  rival: ranking
    .extend({ player: person.extend({ id }), won: z.int(), lost: z.int(), canInvite: z.boolean() })
    .nullable(),
  /** Earliest first. Class 5 is reached with the first ranked match. */
  classesReached: z.array(z.object({ rankClass, day })),
  bestWins: z.array(matchSummary.extend({ opposingClass: rankClass })),
  titles: z.array(z.object({ id, name: eventName, endDay: day })),
});
export type Career = z.infer<typeof career>;

export const careerApi = {
  get: endpoint({
    method: 'GET',
    path: '/api/club/career',
    summary: 'My rival, my story and my next step: in one ranking, or where I have the most points',
    access: 'member',
    topics: ['matches', 'contacts'],
    query: ranking.partial(),
    reply: career,
  }),
};
