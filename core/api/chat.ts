import { z } from 'zod';
import { LONGEST_MESSAGE } from '../chat';
import { tError } from '../language';
import { endpoint } from './endpoint';
import {
  done,
  id,
  idParams,
  instant,
  pageOf,
  pageQuery,
  person,
  queryNumber,
  requiredText,
} from './fields';
import { inviteForm } from './invites';
import { reportForm } from './reports';
import { appText, chatText } from './texts';

/** A message's place in its thread, from 1; 0 lies before the first. */
export const messageNumber = z.int32().min(0);
export const messageText = requiredText(LONGEST_MESSAGE, tError('Write a message.'));

export const message = z.object({
  id,
  threadId: id,
  number: messageNumber,
  sender: person,
  /** Empty for a proposal. */
  text: chatText,
  /** The invite that a proposal card shows. */
  inviteId: id.nullable(),
  sentAt: instant,
});
export type Message = z.infer<typeof message>;

/** Where a message goes. The first one to a player starts the thread. */
export const destination = z.union([z.object({ threadId: id }), z.object({ playerId: id })]);
export type Destination = z.infer<typeof destination>;

export const messageRange = z.object({
  /** To catch up: the last number that the caller holds. */
  after: queryNumber.pipe(messageNumber).optional(),
  /** To page back: the highest number wanted. */
  upTo: queryNumber.pipe(messageNumber).optional(),
});
export type MessageRange = z.output<typeof messageRange>;

const threadSlice = z.object({
  after: messageNumber,
  upTo: messageNumber,
  items: z.array(message),
});

const threadWindow = threadSlice.extend({
  /** How far I have read, and how far the other player has; always 0 for them in a room. */
  readByMe: messageNumber,
  readByOther: messageNumber,
});
export type ThreadWindow = z.infer<typeof threadWindow>;

const chatSummary = z.object({
  threadId: id,
  other: person,
  unread: z.int(),
  last: message
    .pick({ text: true, inviteId: true, sentAt: true })
    .extend({ isMine: z.boolean() })
    .nullable(),
});
export type ChatSummary = z.infer<typeof chatSummary>;

const chat = z.object({
  /** Null until the first message. */
  threadId: id.nullable(),
  other: person,
  /** Given even if they are out of reach, so that someone who blocks me can be blocked in return. */
  blockableId: id.nullable(),
  /** Why I can't write here; null when I can. */
  closedReason: appText.nullable(),
  isBlockedByMe: z.boolean(),
});
export type Chat = z.infer<typeof chat>;

const proposalCard = inviteForm.extend({
  /** The message's, made by the app, so that a card sent twice makes one invite. */
  id: id.optional(),
});
export type ProposalCard = z.infer<typeof proposalCard>;

export const chatApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/chats',
    summary: 'My chats, the latest first',
    access: 'active',
    query: pageQuery,
    reply: pageOf(chatSummary),
  }),
  unread: endpoint({
    method: 'GET',
    path: '/api/chats/unread',
    summary: 'How many messages in my chats I haven’t read',
    access: 'active',
    reply: z.object({ count: z.int() }),
  }),
  get: endpoint({
    method: 'GET',
    path: '/api/chats/:id',
    summary: 'One of my chats',
    access: 'active',
    params: idParams,
    reply: chat,
  }),
  withPlayer: endpoint({
    method: 'GET',
    path: '/api/chats/with/:id',
    summary: 'My chat with a player, begun or not',
    access: 'active',
    params: idParams,
    reply: chat,
  }),
  propose: endpoint({
    method: 'POST',
    path: '/api/chats/with/:id/proposals',
    summary: 'Invite a player, with a card in our chat',
    access: 'player',
    params: idParams,
    body: proposalCard,
    reply: message,
  }),
  messages: endpoint({
    method: 'GET',
    path: '/api/threads/:id/messages',
    summary: 'The newest messages of a range, in a chat or a room',
    access: 'active',
    params: idParams,
    query: messageRange,
    reply: threadWindow,
  }),
  report: endpoint({
    method: 'POST',
    path: '/api/messages/:id/reports',
    summary: 'Report a message',
    access: 'active',
    params: idParams,
    body: reportForm,
    reply: done,
  }),
};
