import { ROOM_MARK_EVERY_MS } from '@core/chat';
import { expect, test, vi } from 'vitest';
import { followRoom, markRead } from '@/services/chat/readMarks';
import { cacheMessage, cacheReadMark } from '@/services/chat/threadCache';
import { callLive } from '@/services/live/live';

vi.mock('@/services/storage/deviceStorage', () => ({ deviceStorage: undefined }));
vi.mock('@/services/device/buildConfig', () => ({ buildConfig: {} }));
vi.mock('@/services/api/client', () => ({}));
vi.mock('@/services/live/live', () => ({ callLive: vi.fn() }));

test('an open room sends its mark by the clock and on leaving, and any other thread at once', () => {
  vi.useFakeTimers();
  const sent: string[] = [];
  vi.mocked(callLive).mockImplementation(async ({ threadId, number }: any) => {
    sent.push(`${threadId} ${number}`);
    cacheReadMark(threadId, 'readByMe', number);
  });
  function read(threadId: string, number: number) {
    cacheMessage({ id: `${threadId} ${number}`, threadId, number } as never);
    markRead(threadId, number);
  }

  const leave = followRoom('room');
  read('room', 1);
  read('room', 2);
  read('chat', 1);
  expect(sent.splice(0)).toEqual(['chat 1']);
  vi.advanceTimersByTime(3 * ROOM_MARK_EVERY_MS);
  expect(sent.splice(0)).toEqual(['room 2']);
  read('room', 3);
  leave();
  expect(sent).toEqual(['room 3']);
  vi.useRealTimers();
});
