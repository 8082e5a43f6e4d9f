/**
 * Running an open match, once or every week. The id is that of a date still to come.
 * In and Out are `invitesApi.answer`; moving the coming date is `propose`, and `withdraw` skips it.
 */
import { z } from 'zod';
import { MOST_PLACES } from '../invites';
import { tError } from '../language';
import { endpoint } from './endpoint';
import {
  day,
  done,
  id,
  idParams,
  instant,
  level,
  person,
  queryNumber,
  requiredLine,
  seenVersion,
} from './fields';
import { admission, genderRule, invite, planForm, yesOrNo } from './invites';
import { signature } from './unsubscribe';

const playerParams = idParams.extend({ playerId: id });

export const gameChanges = planForm
  .pick({ startsAt: true, courtId: true, note: true })
  .extend({
    /** With the host's and the guests'. */
    places: z.int().min(2).max(MOST_PLACES, tError('There isn’t room for that many players.')),
    minLevel: level,
    maxLevel: level,
    admission,
    genderRule,
    /** False ends a weekly game: this date is its last. */
    isWeekly: z.boolean(),
    version: seenVersion,
  })
  .partial();
export type GameChanges = z.infer<typeof gameChanges>;

export const guestForm = z.object({
  name: requiredLine(60, tError('Enter the guest’s name.')),
  /** Keeps their place every week. */
  isRegular: z.boolean().optional(),
});
export type GuestForm = z.infer<typeof guestForm>;

const joinRequest = person.extend({
  /** When they joined Letcord. */
  joinedAt: instant,
  /** In any sport. */
  confirmedMatches: z.int(),
  /** In the game's sport. */
  level: level.nullable(),
});
export type JoinRequest = z.infer<typeof joinRequest>;

export const gamesApi = {
  mine: endpoint({
    method: 'GET',
    path: '/api/me/open-matches',
    summary: 'The coming open matches that I host, play, wait for or am asked to, soonest first',
    access: 'active',
    topics: ['invites'],
    reply: z.object({ items: z.array(invite) }),
  }),
  edit: endpoint({
    method: 'PATCH',
    path: '/api/open-matches/:id',
    summary: 'Change my open match, for this date and every later one',
    access: 'active',
    topics: ['invites'],
    params: idParams,
    body: gameChanges,
    reply: done,
  }),
  setWeek: endpoint({
    method: 'PUT',
    path: '/api/open-matches/:id/weeks/:day',
    summary: 'Skip a week of my weekly game, or play a skipped one after all',
    access: 'active',
    topics: ['invites'],
    params: idParams.extend({ day }),
    body: z.object({ isSkipped: z.boolean() }),
    reply: done,
  }),
  requests: endpoint({
    method: 'GET',
    path: '/api/open-matches/:id/requests',
    summary: 'Those who wait for me to approve them, earliest first',
    access: 'active',
    topics: ['invites'],
    params: idParams,
    reply: z.object({ items: z.array(joinRequest) }),
  }),
  answerRequest: endpoint({
    method: 'POST',
    path: '/api/open-matches/:id/requests/:playerId/answer',
    summary: 'Approve or decline a request to join my open match',
    access: 'active',
    topics: ['invites'],
    params: playerParams,
    body: z.object({ answer: yesOrNo }),
    reply: done,
  }),
  removePlayer: endpoint({
    method: 'DELETE',
    path: '/api/open-matches/:id/players/:playerId',
    summary: 'Take a player out of my open match, until I invite them again',
    access: 'active',
    topics: ['invites'],
    params: playerParams,
    reply: done,
  }),
  markOut: endpoint({
    method: 'DELETE',
    path: '/api/open-matches/:id/places/:playerId',
    summary: 'Say Out for a player of my open match, for this date only',
    access: 'active',
    topics: ['invites'],
    params: playerParams,
    reply: done,
  }),
  handOver: endpoint({
    method: 'PUT',
    path: '/api/open-matches/:id/host',
    summary: 'Hand my open match over to a regular, or to a player who is In',
    access: 'active',
    topics: ['invites'],
    params: idParams,
    body: z.object({ playerId: id }),
    reply: done,
  }),
  addRegular: endpoint({
    method: 'PUT',
    path: '/api/open-matches/:id/regulars/:playerId',
    summary: 'Ask a player to every date of my weekly game',
    access: 'player',
    topics: ['invites'],
    params: playerParams,
    reply: done,
  }),
  removeRegular: endpoint({
    method: 'DELETE',
    path: '/api/open-matches/:id/regulars/:playerId',
    summary: 'Stop asking a regular of my game, or me, every week. An In for this date stands.',
    access: 'active',
    topics: ['invites'],
    params: playerParams,
    reply: done,
  }),
  addGuest: endpoint({
    method: 'POST',
    path: '/api/open-matches/:id/guests',
    summary: 'Keep a free place of my open match for someone without an account',
    access: 'adult',
    topics: ['invites'],
    params: idParams,
    body: guestForm,
    reply: done,
  }),
  removeGuest: endpoint({
    method: 'DELETE',
    path: '/api/open-matches/:id/guests/:guestId',
    summary: 'Free a guest’s place, for this date and every later one',
    access: 'adult',
    topics: ['invites'],
    params: idParams.extend({ guestId: id }),
    reply: done,
  }),
};

const signedSeat = {
  path: '/answer/:id/:playerId/:signature',
  access: 'public',
  params: playerParams.extend({ signature }),
  produces: 'text/html',
} as const;

export const mailAnswerApi = {
  ask: endpoint({
    ...signedSeat,
    method: 'GET',
    summary: 'The page that a game’s mail links to. Opening it changes nothing.',
    topics: ['invites'],
  }),
  answer: endpoint({
    ...signedSeat,
    method: 'POST',
    summary: 'Say In or Out for one date without signing in',
    topics: ['invites'],
    query: z.object({ answer: yesOrNo, version: queryNumber.pipe(z.int32()) }),
  }),
};
