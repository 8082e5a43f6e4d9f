/** A mark stays with its thread until the server has it, so a chat read offline counts as read. */
import { noop } from 'es-toolkit/function';
import { callLive } from '../live/live';
import { showAsRead } from './listCache';
import { cachedThread, cachedThreadIds, cacheReadMark } from './threadCache';

function sendReadMark(threadId: string): void {
  const cached = cachedThread(threadId);
  if (!cached || cached.readHere <= cached.readByMe) return;
  // One that fails goes again with the next socket.
  callLive({ type: 'read', threadId, number: cached.readHere }).catch(noop);
}

export function markRead(threadId: string, number: number): void {
  cacheReadMark(threadId, 'readHere', number);
  showAsRead(threadId);
  sendReadMark(threadId);
}

export function sendReadMarks(): void {
  cachedThreadIds().forEach(sendReadMark);
}
