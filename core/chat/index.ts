export * from './threadSlice';

export const LONGEST_MESSAGE = 2000;
/** Unread messages are counted up to this. */
export const MOST_UNREAD = 100;
/** Hundreds may be following a room, and none sees another's read mark, so each sends it only this often. */
export const ROOM_MARK_EVERY_MS = 20_000;

export const chatLink = (threadId: string): string => `/chats/${threadId}`;
