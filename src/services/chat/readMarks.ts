/** A mark stays with its thread until the server has it, so a chat read offline counts as read. */
import { ROOM_MARK_EVERY_MS } from '@core/chat';
import { noop } from 'es-toolkit/function';
import { callLive } from '../live/live';
import { showAsRead } from './listCache';
import { cachedThread, cachedThreadIds, cacheReadMark } from './threadCache';

let followedRoomId: string | null = null;

function sendReadMark(threadId: string): void {
  const cached = cachedThread(threadId);
  if (!cached || cached.readHere <= cached.readByMe) return;
  // One that fails goes again with the next socket.
  callLive({ type: 'read', threadId, number: cached.readHere }).catch(noop);
}

export function markRead(threadId: string, number: number): void {
  cacheReadMark(threadId, 'readHere', number);
  showAsRead(threadId);
  if (!isFollowing(threadId)) sendReadMark(threadId);
}

export function sendReadMarks(): void {
  cachedThreadIds().forEach(sendReadMark);
}

/** Whether this room's messages are being read as they come. */
export const isFollowing = (threadId: string): boolean => threadId === followedRoomId;

/** Sends a room's mark by the clock, and not for each message. Returns the way to stop, which sends the last. */
export function followRoom(threadId: string): () => void {
  const send = (): void => sendReadMark(threadId);
  const timer = setInterval(send, ROOM_MARK_EVERY_MS);
  followedRoomId = threadId;
  return () => {
    clearInterval(timer);
    if (isFollowing(threadId)) followedRoomId = null;
    send();
  };
}
