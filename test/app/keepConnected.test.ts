import { PING_EVERY_MS } from '@core/api/live';
import { EventEmitter, once } from 'node:events';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { ANSWER_WAIT_MS, keepConnected } from '@/services/live/keepConnected';
import { startEchoSocket } from '../support/echoSocket';

const hello = { type: 'send', id: 'm1', to: { threadId: 't1' }, text: 'Hello' };
let echo, connection, heard, opened;

beforeEach(async () => {
  echo = await startEchoSocket();
  heard = new EventEmitter();
  opened = [];
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  connection = keepConnected(
    () => {
      opened.push(Date.now());
      return new WebSocket(echo.url).on('error', () => {});
    },
    {
      onReady: () => heard.emit('ready'),
      onEvent: (event) => heard.emit('event', event),
      onUnreached: () => heard.emit('unreached'),
    },
  );
  await once(heard, 'ready');
});

afterEach(async () => {
  connection.close();
  vi.useRealTimers();
  await echo.stop();
});

test('a call gets its answer, and a pushed event reaches the listener', async () => {
  const [[event], reply] = await Promise.all([once(heard, 'event'), connection.call(hello)]);
  expect(reply).toMatchObject({ id: 'm1', number: 1, text: 'Hello' });
  expect(event).toMatchObject({ type: 'message', message: reply });
});

test('a refusal carries the server’s reason', async () => {
  echo.refuse = () => ({ code: 'forbidden', reason: 'Not today.' });
  await expect(connection.call(hello)).rejects.toMatchObject({
    reason: 'Not today.',
    isPassing: false,
  });
});

test('after a cut it tries again at growing intervals, of 15 seconds at most', async () => {
  echo.isDown = true;
  const unanswered = connection.call(hello);
  echo.cut();
  await expect(unanswered).rejects.toMatchObject({ isPassing: true });
  await expect(connection.call(hello)).rejects.toMatchObject({ isPassing: true });

  for (const longest of [500, 1000, 2000, 4000, 8000, 15_000, 15_000]) {
    const failedAt = Date.now();
    const tries = opened.length;
    while (opened.length === tries) vi.advanceTimersToNextTimer();
    expect(opened.at(-1) - failedAt).toBeGreaterThanOrEqual(longest / 2 - 1);
    expect(opened.at(-1) - failedAt).toBeLessThanOrEqual(longest);
    await once(heard, 'unreached');
  }

  echo.isDown = false;
  connection.checkNow();
  await once(heard, 'ready');
  expect(await connection.call(hello)).toMatchObject({ number: 1 });
});

test('a socket that has died in silence is found out by a ping, and replaced', async () => {
  echo.isMute = true;
  vi.advanceTimersByTime(PING_EVERY_MS + ANSWER_WAIT_MS - 1);
  expect(opened).toHaveLength(1);
  vi.advanceTimersByTime(501);
  await once(heard, 'ready');
  expect(echo.connections).toBe(2);
});

test('once closed it stays closed, even with a call under way', async () => {
  echo.isMute = true;
  const unanswered = connection.call(hello);
  connection.close();
  await expect(unanswered).rejects.toMatchObject({ isPassing: true });
  vi.advanceTimersByTime(10 * PING_EVERY_MS);
  expect(opened).toHaveLength(1);
});
