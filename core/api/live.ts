/** The socket's contract. Every frame is one JSON object. */
import { z } from 'zod';
import { LANGUAGES } from '../language';
import { destination, messageNumber, messageText, type Message } from './chat';
import type { errorSchema } from './errors';
import { id } from './fields';
import type { ResultFrame } from './resultFrame';
import type { Topics } from './topics';

export const LIVE_PATH = '/api/live';
/**
 * Only our own page can set this cookie. Repeating it as the address's `proof` shows where a socket
 * comes from when its `Origin` was lost on the way.
 */
export const SOCKET_PROOF_COOKIE = '__Host-letcord_socket';
/** A browser can't set a socket's `Accept-Language`, so the address may name the language. */
export const liveQuery = z.object({ language: z.enum(LANGUAGES).optional().catch(undefined) });
/** Room for the longest message with every character escaped. */
export const LARGEST_FRAME_BYTES = 16 * 1024;
export const PING_EVERY_MS = 25_000;

/** What the server pushes to a user's open apps. */
export type LiveEvent =
  /** The app reloads what shows these topics. Only the user who made a write gets its `requestId`. */
  | { type: 'changed'; topics: Topics; requestId?: string }
  | ResultFrame
  /** Some of the user's sign-ins ended: each socket checks its own, and closes if it is gone. */
  | { type: 'sessions-ended' }
  /** The user became or stopped being someone's guardian. Like the last, it stays on the server. */
  | { type: 'children-changed' }
  /** Revoked or deleted. Unlike an expired sign-in, this leaves nothing on the device, sent or not. */
  | { type: 'account-closed' }
  /** It is direct unless it is in a room, so its thread is in the chat list. */
  | { type: 'message'; message: Message; isDirect: boolean }
  | { type: 'read'; threadId: string; readerId: string; number: number };

/** What an app may ask. */
export const liveCall = z.discriminatedUnion('type', [
  z.object({ type: z.literal('send'), id, to: destination, text: messageText }),
  z.object({ type: z.literal('read'), threadId: id, number: messageNumber }),
  z.object({ type: z.literal('ping') }),
]);
export type LiveCall = z.infer<typeof liveCall>;
export type LiveReply<Call extends LiveCall> = Call extends { type: 'send' } ? Message : null;

/** A call travels with a number of the app's choosing, which its answer repeats; 0 if unreadable. */
export const callFrame = z.looseObject({ ref: z.int() });

export type ServerFrame =
  | LiveEvent
  /** The first frame. From here until the socket closes, no event is missed. */
  | { type: 'ready'; userId: string }
  | { type: 'answered'; ref: number; reply: LiveReply<LiveCall> }
  | { type: 'refused'; ref: number; error: z.infer<typeof errorSchema> };
