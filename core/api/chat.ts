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

const messageRange = z.object({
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
  /** How far I have read, and how far the other player has; 0 for them unless we are two. */
  readByMe: messageNumber,
  readByOther: messageNumber,
});
export type ThreadWindow = z.infer<typeof threadWindow>;

const chatHeading = z.object({
  /** In a game's thread, the game's name with no id. */
  other: person,
  /** Set in a game's thread. The invite is its latest date, or null once I am out of the game. */
  game: z.object({ inviteId: id.nullable() }).nullable(),
});

const chatSummary = chatHeading.extend({
  threadId: id,
  unread: z.int(),
  last: message
    .pick({ sender: true, text: true, inviteId: true, sentAt: true })
    .extend({ isMine: z.boolean() })
    .nullable(),
});
export type ChatSummary = z.infer<typeof chatSummary>;

const chat = chatHeading.extend({
  /** Null until the first message between two players. */
  threadId: id.nullable(),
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
    topics: ['chat', 'invites', 'notices'],
    query: pageQuery,
    reply: pageOf(chatSummary),
  }),
  unread: endpoint({
    method: 'GET',
    path: '/api/chats/unread',
    summary: 'How many messages in my chats I haven’t read',
    access: 'active',
    topics: ['chat', 'invites', 'notices'],
    reply: z.object({ count: z.int() }),
  }),
  get: endpoint({
    method: 'GET',
    path: '/api/chats/:id',
    summary: 'One of my chats, or by its `gameId` the thread of my open match',
    access: 'active',
    topics: ['chat', 'invites', 'contacts'],
    params: idParams,
    reply: chat,
  }),
  withPlayer: endpoint({
    method: 'GET',
    path: '/api/chats/with/:id',
    summary: 'My chat with a player, begun or not',
    access: 'active',
    topics: ['chat', 'invites', 'contacts'],
    params: idParams,
    reply: chat,
  }),
  propose: endpoint({
    method: 'POST',
    path: '/api/chats/with/:id/proposals',
    summary: 'Invite a player, with a card in our chat',
    access: 'player',
    topics: ['chat', 'invites'],
    params: idParams,
    body: proposalCard,
    reply: message,
  }),
  messages: endpoint({
    method: 'GET',
    path: '/api/threads/:id/messages',
    summary: 'The newest messages of a range, in any thread',
    access: 'active',
    topics: ['chat', 'groups', 'invites', 'notices'],
    params: idParams,
    query: messageRange,
    reply: threadWindow,
  }),
  report: endpoint({
    method: 'POST',
    path: '/api/messages/:id/reports',
    summary: 'Report a message',
    access: 'active',
    topics: ['moderation'],
    params: idParams,
    body: reportForm,
    reply: done,
  }),
};
