/** What a guardian reads of their child's account. Other players are first names, with no id or photo. */
import { z } from 'zod';
import { americano } from './americanos';
import { chatApi, message } from './chat';
import { endpoint } from './endpoint';
import { done, id, idParams, instant, pageOf, pageQuery } from './fields';
import { invite } from './invites';
import { matchSummary } from './matchShapes';
import { reportForm } from './reports';
import { ownText } from './texts';

const childContact = z.object({
  id,
  name: ownText,
  state: z.enum(['connected', 'sent', 'received']),
  since: instant,
});
export type ChildContact = z.infer<typeof childContact>;

const read = { method: 'GET', access: 'adult', params: idParams, query: pageQuery } as const;

export const childActivityApi = {
  schedule: endpoint({
    method: 'GET',
    path: '/api/guardian/children/:id/schedule',
    summary: 'The matches that my child has agreed to or is booked for',
    access: 'adult',
    topics: ['invites', 'tournaments'],
    params: idParams,
    reply: z.object({ items: z.array(invite) }),
  }),
  callOff: endpoint({
    method: 'POST',
    path: '/api/guardian/children/:id/invites/:inviteId/withdrawal',
    summary: 'Take my child out of one match',
    access: 'adult',
    topics: ['invites', 'tournaments'],
    params: idParams.extend({ inviteId: id }),
    reply: done,
  }),
  invites: endpoint({
    ...read,
    path: '/api/guardian/children/:id/invites',
    summary: 'Every invite from or to my child, however it was answered, latest first',
    topics: ['invites'],
    reply: pageOf(invite),
  }),
  contacts: endpoint({
    ...read,
    path: '/api/guardian/children/:id/contacts',
    summary: 'My child’s connections and open requests, newest first',
    topics: ['contacts'],
    reply: pageOf(childContact),
  }),
  matches: endpoint({
    ...read,
    path: '/api/guardian/children/:id/matches',
    summary: 'My child’s matches, without their notes',
    topics: ['matches'],
    reply: pageOf(matchSummary),
  }),
  americanos: endpoint({
    ...read,
    path: '/api/guardian/children/:id/americanos',
    summary: 'The Americanos that my child started or played in',
    topics: ['americanos'],
    reply: pageOf(americano),
  }),
  chats: endpoint({
    ...read,
    path: '/api/guardian/children/:id/chats',
    summary: 'My child’s chats, also with those whom they blocked',
    topics: ['chat', 'invites', 'notices'],
    reply: chatApi.list.reply,
  }),
  messages: endpoint({
    ...read,
    path: '/api/guardian/children/:id/chats/:threadId',
    summary: 'One chat of my child’s, newest first; nothing is marked as read',
    topics: ['chat', 'invites'],
    params: idParams.extend({ threadId: id }),
    reply: pageOf(message.extend({ proposal: invite.nullable() })).extend({
      childName: ownText,
      /** The other player's, or the game's. */
      otherName: ownText,
      isOfGame: z.boolean(),
    }),
  }),
  reportMessage: endpoint({
    method: 'POST',
    path: '/api/guardian/children/:id/messages/:messageId/reports',
    summary: 'Report a message that my child received',
    access: 'adult',
    topics: ['moderation'],
    params: idParams.extend({ messageId: id }),
    body: reportForm,
    reply: done,
  }),
};
