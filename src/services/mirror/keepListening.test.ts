import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { keepListening, withMicrophoneClosed } from './keepListening';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function listen() {
  const microphone = { state: 'working', opened: 0, open: 0 };
  async function open(onSound) {
    if (microphone.state === 'taken') throw new Error('In use');
    microphone.opened++;
    microphone.open++;
    let isBroken = false;
    const timer = setInterval(() => {
      isBroken ||= microphone.state !== 'working';
      if (microphone.state !== 'taken') onSound({ samples: Float32Array.of(isBroken ? 0 : 0.001) });
    }, 100);
    return () => {
      clearInterval(timer);
      microphone.open--;
    };
  }
  const events = [];
  const stop = keepListening(open, {
    onSound() {},
    onGap: () => events.push('gap'),
    onBack: () => events.push('back'),
  });
  return { microphone, events, stop };
}

test('a quiet court is no gap', async () => {
  const { microphone, events } = listen();
  await vi.advanceTimersByTimeAsync(60_000);
  expect([events, microphone.opened]).toEqual([[], 1]);
});

test.each(['taken', 'muted'])(
  'a microphone that is %s makes one gap each time, and is restarted',
  async (state) => {
    const { microphone, events } = listen();
    for (const next of ['working', state, 'working', state, 'working']) {
      microphone.state = next;
      await vi.advanceTimersByTimeAsync(20_000);
    }
    expect(events).toEqual(['gap', 'back', 'gap', 'back']);
    expect(microphone.open).toBe(1);
  },
);

test.each([
  ['reopens', 1],
  ['is stopped meanwhile', 0],
])('a microphone that is closed for a voice and %s makes no gap', async (_, openAfter) => {
  const { microphone, events, stop } = listen();
  await vi.advanceTimersByTimeAsync(1000);
  const openWhileSpeaking = [];
  withMicrophoneClosed(async () => {
    openWhileSpeaking.push(microphone.open);
    await new Promise((resolve) => setTimeout(resolve, 7000));
    openWhileSpeaking.push(microphone.open);
  });
  await vi.advanceTimersByTimeAsync(1000);
  if (openAfter === 0) stop();
  await vi.advanceTimersByTimeAsync(20_000);
  expect([openWhileSpeaking, events, microphone.open]).toEqual([[0, 0], [], openAfter]);
});

test.each([0, 1000])('stopping after %i ms leaves the microphone closed', async (ms) => {
  const { microphone, events, stop } = listen();
  await vi.advanceTimersByTimeAsync(ms);
  stop();
  await vi.advanceTimersByTimeAsync(20_000);
  expect([events, microphone.open]).toEqual([[], 0]);
});
