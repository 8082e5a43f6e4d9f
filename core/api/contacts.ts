import { z } from 'zod';
import { endpoint } from './endpoint';
import { done, id, idParams, instant, PAGE_SIZE, pageOf, pageQuery, person, text } from './fields';
import { invite, yesOrNo } from './invites';

const BOXES = ['received', 'sent'] as const;
export type Box = (typeof BOXES)[number];
const boxParams = z.object({ box: z.enum(BOXES) });

/** An entry as a tab showed it. When it changes it gets a later `at`, and is new again. */
const shownEntry = z.object({ id, at: instant });
export type ShownEntry = z.infer<typeof shownEntry>;

const listed = shownEntry.extend({ isNew: z.boolean() });
const contact = person.extend({ id });
export type ContactPerson = z.infer<typeof contact>;

const requestEntry = listed.extend({
  kind: z.literal('request'),
  person: contact,
  status: z.enum(['pending', 'accepted', 'declined']),
});
export type RequestEntry = z.infer<typeof requestEntry>;

const contactEntry = z.discriminatedUnion('kind', [
  requestEntry,
  listed.extend({ kind: z.literal('invite'), invite }),
]);
export type ContactEntry = z.infer<typeof contactEntry>;

export const contactsApi = {
  badges: endpoint({
    method: 'GET',
    path: '/api/contact-badges',
    summary: 'How many entries of Received and Sent are new, up to 100 each',
    access: 'active',
    topics: ['contacts', 'invites', 'notices'],
    reply: z.record(z.enum(BOXES), z.int()),
  }),
  list: endpoint({
    method: 'GET',
    path: '/api/contacts/:box',
    summary: 'The requests and invites that I received or sent, latest first',
    access: 'active',
    topics: ['contacts', 'invites', 'notices'],
    params: boxParams,
    query: pageQuery,
    reply: pageOf(contactEntry),
  }),
  markSeen: endpoint({
    method: 'POST',
    path: '/api/contacts/:box/seen',
    summary: 'Say which entries a tab has shown',
    access: 'active',
    topics: ['notices'],
    params: boxParams,
    body: z.object({ entries: z.array(shownEntry).min(1).max(PAGE_SIZE) }),
    reply: done,
  }),
};

/** `asked`: my request waits. `asking`: theirs does. `declined`: mine was, too recently to repeat. */
const connectionState = z.enum(['none', 'asked', 'asking', 'connected', 'declined']);
export type ConnectionState = z.infer<typeof connectionState>;

const connectionQuery = pageQuery.extend({ name: text(60).optional() });
export type ConnectionQuery = z.infer<typeof connectionQuery>;

export const connectionsApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/connections',
    summary: 'My connections, newest first',
    access: 'active',
    topics: ['contacts'],
    query: connectionQuery,
    reply: pageOf(contact.extend({ since: instant })),
  }),
  get: endpoint({
    method: 'GET',
    path: '/api/players/:id/connection',
    summary: 'How I stand with a player',
    access: 'active',
    topics: ['contacts'],
    params: idParams,
    reply: z.object({ tie: connectionState }),
  }),
  request: endpoint({
    method: 'POST',
    path: '/api/players/:id/connection',
    summary: 'Ask to connect; if they have asked too, that connects us',
    access: 'player',
    topics: ['contacts'],
    params: idParams,
    reply: z.object({ tie: connectionState }),
  }),
  answer: endpoint({
    method: 'POST',
    path: '/api/players/:id/connection/answer',
    summary: 'Accept or decline a player’s request',
    access: 'active',
    topics: ['contacts'],
    params: idParams,
    body: z.object({ answer: yesOrNo }),
    reply: done,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/api/players/:id/connection',
    summary: 'Take back my request, or end a connection',
    access: 'active',
    topics: ['contacts'],
    params: idParams,
    reply: done,
  }),
};
