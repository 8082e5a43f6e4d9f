import { z } from 'zod';
import { tError } from '../../language';
import { city } from '../cities';
import { endpoint } from '../endpoint';
import {
  cityId,
  day,
  done,
  editVersion,
  id,
  idParams,
  instant,
  pageOf,
  pageQuery,
  person,
  requiredLine,
  seenVersion,
  text,
  timeOfDay,
} from '../fields';
import { appText } from '../texts';

const MOST_PLACES = 500;
const PLACES_RANGE = tError('Enter a number from 1 to {most}.', { most: MOST_PLACES });

export const eventForm = z.object({
  title: requiredLine(80, tError('Give the event a title.')),
  about: text(2000),
  cityId,
  venue: requiredLine(120, tError('Say where it is.')),
  /** On the city's clock. */
  day,
  time: timeOfDay,
  places: z.coerce
    .number<number | string>(PLACES_RANGE)
    .int(PLACES_RANGE)
    .min(1, PLACES_RANGE)
    .max(MOST_PLACES, PLACES_RANGE),
  version: seenVersion,
});
export type EventForm = z.output<typeof eventForm>;

const clubEvent = z.object({
  id,
  title: appText,
  about: appText,
  city,
  venue: appText,
  startsAt: instant,
  places: z.int(),
  placesTaken: z.int(),
  isGoing: z.boolean(),
  hasStarted: z.boolean(),
});
export type ClubEvent = z.infer<typeof clubEvent>;

const eventWithGuests = clubEvent.extend({ version: editVersion, guests: z.array(person) });
export type EventWithGuests = z.infer<typeof eventWithGuests>;

export const clubEventsApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/club/events',
    summary: 'Coming members’ events: in my city, where I travel, and those I signed up for',
    access: 'member',
    topics: ['club'],
    query: pageQuery,
    reply: pageOf(clubEvent),
  }),
  get: endpoint({
    method: 'GET',
    path: '/api/club/events/:id',
    summary: 'A members’ event, and who is going',
    access: 'member',
    topics: ['club'],
    params: idParams,
    reply: eventWithGuests,
  }),
  takePlace: endpoint({
    method: 'PUT',
    path: '/api/club/events/:id/place',
    summary: 'Take one of an event’s places',
    access: 'member',
    topics: ['club'],
    params: idParams,
    reply: done,
  }),
  giveUpPlace: endpoint({
    method: 'DELETE',
    path: '/api/club/events/:id/place',
    summary: 'Give my place back',
    access: 'member',
    topics: ['club'],
    params: idParams,
    reply: done,
  }),
  listAll: endpoint({
    method: 'GET',
    path: '/api/operator/club/events',
    summary:
      'Members’ events in every city: those under way and to come, or past ones, latest first',
    access: 'operator',
    topics: ['club'],
    query: pageQuery.extend({ when: z.enum(['coming', 'past']).default('coming') }),
    reply: pageOf(clubEvent),
  }),
  inspect: endpoint({
    method: 'GET',
    path: '/api/operator/club/events/:id',
    summary: 'An event with its whole guest list',
    access: 'operator',
    topics: ['club'],
    params: idParams,
    reply: eventWithGuests,
  }),
  publish: endpoint({
    method: 'POST',
    path: '/api/operator/club/events',
    summary: 'Publish a members’ event',
    access: 'operator',
    topics: ['club'],
    body: eventForm,
    reply: z.object({ id }),
  }),
  edit: endpoint({
    method: 'PUT',
    path: '/api/operator/club/events/:id',
    summary: 'Change an event; its guests hear of a new time or place',
    access: 'operator',
    topics: ['club'],
    params: idParams,
    body: eventForm,
    reply: done,
  }),
  cancel: endpoint({
    method: 'DELETE',
    path: '/api/operator/club/events/:id',
    summary: 'Cancel an event, and tell its guests',
    access: 'operator',
    topics: ['club'],
    params: idParams,
    reply: done,
  }),
};
