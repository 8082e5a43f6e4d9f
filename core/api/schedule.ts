import { z } from 'zod';
import { endpoint } from './endpoint';
import { done, idParams, queryNumber } from './fields';
import { invite, timeAndCourt } from './invites';
import { appText } from './texts';

const fixtureParams = idParams.extend({ no: queryNumber.int().min(0) });
const calendarAddress = z.object({ url: appText.nullable() });

export const scheduleApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/schedule',
    summary: 'My agreed matches and booked fixtures that aren’t over, soonest first',
    access: 'active',
    topics: ['invites', 'tournaments'],
    reply: z.object({ items: z.array(invite) }),
  }),
  unscored: endpoint({
    method: 'GET',
    path: '/api/schedule/unscored',
    summary: 'My agreed matches, from a week ago to a day ahead, that have no result; latest first',
    access: 'active',
    topics: ['invites', 'matches', 'tournaments'],
    reply: z.object({ items: z.array(invite) }),
  }),
  skipScore: endpoint({
    method: 'DELETE',
    path: '/api/schedule/unscored/:id',
    summary: 'Stop asking me for this match’s score',
    access: 'active',
    topics: ['invites'],
    params: idParams,
    reply: done,
  }),
};

export const fixturePlansApi = {
  get: endpoint({
    method: 'GET',
    path: '/api/tournaments/:id/fixtures/:no/plan',
    summary: 'The time that was proposed or agreed for a league fixture of mine',
    access: 'active',
    topics: ['invites', 'tournaments'],
    params: fixtureParams,
    reply: z.object({ plan: invite.nullable() }),
  }),
  propose: endpoint({
    method: 'POST',
    path: '/api/tournaments/:id/fixtures/:no/plan',
    summary: 'Propose a time and court to the other players of my league fixture',
    access: 'player',
    topics: ['invites', 'tournaments'],
    params: fixtureParams,
    body: timeAndCourt,
    reply: invite,
  }),
};

const ownAddress = {
  path: '/api/schedule/calendar-address',
  access: 'adult',
  reply: calendarAddress,
} as const;

export const calendarApi = {
  address: endpoint({
    ...ownAddress,
    method: 'GET',
    summary: 'The secret address of my schedule, if I have made one',
    topics: ['account'],
  }),
  replaceAddress: endpoint({
    ...ownAddress,
    method: 'POST',
    summary: 'Make a secret address for my schedule, in place of any earlier one',
    topics: ['account'],
  }),
  removeAddress: endpoint({
    ...ownAddress,
    method: 'DELETE',
    summary: 'Turn the secret address of my schedule off',
    topics: ['account'],
  }),
  feed: endpoint({
    method: 'GET',
    path: '/api/calendars/:secret/letcord.ics',
    summary: 'A schedule for a calendar to subscribe to',
    access: 'public',
    topics: ['invites', 'tournaments'],
    params: z.object({ secret: z.base64url() }),
    produces: 'text/calendar',
  }),
};
