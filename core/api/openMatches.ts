import { z } from 'zod';
import { MOST_PLACES } from '../invites';
import { tError } from '../language';
import { endpoint } from './endpoint';
import { done, idParams, level, pageOf, pageQuery, queryFlag, sport } from './fields';
import { admission, genderRule, invite, inviteAnswer, participant, planForm } from './invites';

const openPlaces = z.object({
  minLevel: level,
  maxLevel: level,
  /** Besides the host. */
  playersWanted: z
    .int()
    .min(1)
    .max(MOST_PLACES - 1, tError('There isn’t room for that many players.')),
});

export const openMatchForm = planForm
  .omit({ cityId: true })
  .extend({
    ...openPlaces.shape,
    isWeekly: z.boolean().optional(),
    /** Unless given, the host of a group's game approves each joiner, and any other match takes anyone. */
    admission: admission.optional(),
    genderRule: genderRule.optional(),
  })
  .refine(({ minLevel, maxLevel }) => minLevel <= maxLevel, {
    ...tError('The lowest level can’t be above the highest.'),
    path: ['maxLevel'],
  });
export type OpenMatchForm = z.infer<typeof openMatchForm>;

const openMatchQuery = pageQuery.extend({
  sport: sport.optional(),
  /** Only those whose range holds my level. */
  fitsMe: queryFlag.optional(),
  onlyMyTown: queryFlag.optional(),
  genderRule: genderRule.optional(),
});
export type OpenMatchQuery = z.output<typeof openMatchQuery>;

export const openMatchesApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/open-matches',
    summary: 'Matches of my city and pool that have a free place, soonest first',
    access: 'player',
    topics: ['invites', 'contacts'],
    query: openMatchQuery,
    reply: pageOf(invite),
  }),
  post: endpoint({
    method: 'POST',
    path: '/api/open-matches',
    summary: 'Offer places in a match to my city',
    access: 'player',
    topics: ['invites'],
    body: openMatchForm,
    reply: invite,
  }),
  join: endpoint({
    method: 'POST',
    path: '/api/open-matches/:id/players',
    summary: 'Take a place in the version that I saw, or ask or wait for one',
    access: 'player',
    topics: ['invites'],
    params: idParams,
    body: inviteAnswer.pick({ version: true }),
    reply: done.extend(participant.pick({ answer: true }).shape),
  }),
};
