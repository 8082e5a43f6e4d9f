import { afterEach, beforeEach, expect, test, vi } from 'vitest';

const { device, call, cards } = vi.hoisted(() => ({ device: new Map(), call: vi.fn(), cards: [] }));
vi.mock('@/services/storage/deviceStorage', () => ({
  deviceStorage: {
    getItem: (key) => device.get(key) ?? null,
    setItem: (key, value) => device.set(key, value),
    removeItem: (key) => device.delete(key),
  },
}));
vi.mock('@/services/storage/tokenVault', () => import('@/services/storage/tokenVault.web'));
vi.mock('@/services/device/buildConfig', () => ({ buildConfig: {} }));
vi.mock('@/services/crashes/crashReports', () => ({}));
vi.mock('@/services/api/client', () => ({ call }));
vi.mock('@/services/lockScreen', () => ({ openLockScreen: () => (card) => cards.push(card) }));
vi.mock('expo-crypto', () => import('node:crypto'));

/** Opens the app from what the device holds, as after a crash. */
async function openApp() {
  vi.resetModules();
  const { beginSession, forgetSession } = await import('@/services/accounts/session');
  await (
    await import('@/stores/session')
  ).sessionRestored;
  await beginSession({ account: { id: 'ana' }, token: null });
  const app = {
    ...(await import('@/services/mirror/runningSession')),
    ...(await import('@/services/mirror/onLockScreen')),
    ...(await import('@/services/mirror/uploads')),
    ...(await import('@/services/outbox/sendOutbox')),
  };
  const { useMirror } = await import('@/stores/mirror');
  app.rescueSession();

  function hitAfter(ms, type) {
    vi.setSystemTime(Date.now() + ms);
    app.addStroke({ t: Date.now() - 1000, type });
  }
  return { ...app, hitAfter, forgetSession, running: () => useMirror.getState().running };
}

async function playOneServe() {
  const app = await openApp();
  app.startSession(true);
  app.hitAfter(5000, 'serve');
  return app;
}

const uploads = () => call.mock.calls.map(([, { body }]) => body);

beforeEach(() => {
  device.clear();
  call.mockReset();
  vi.useFakeTimers({ toFake: ['Date'], now: new Date('2026-05-04T17:00:00Z') });
});
afterEach(() => vi.useRealTimers());

test('a session that a crash cut short is uploaded the next day, ending where it stopped', async () => {
  await playOneServe();
  vi.setSystemTime('2026-05-05T09:00:00Z');
  const app = await openApp();
  await app.sendOutbox([app.sessionUploads.sender]);
  expect(uploads()).toMatchObject([
    { endedAt: '2026-05-04T17:00:05.000Z', strokes: [{ t: 4000, type: 'serve' }] },
  ]);
  expect(app.running()).toBeNull();
});

test('a session carried on after a crash is sent whole, even if it ends while its first part is on the way', async () => {
  await playOneServe();
  const app = await openApp();
  const sending = app.sendOutbox([app.sessionUploads.sender]);
  app.hitAfter(3000, 'forehand');
  app.finishSession();
  await sending;
  expect(uploads().map(({ strokes }) => strokes.length)).toEqual([1, 2]);
});

test.each([-3_600_000, 5 * 3_600_000])(
  'a clock that jumps by %i ms leaves a session that the server takes',
  async (jump) => {
    const { mirrorApi } = await import('@core/api/mirror');
    const app = await playOneServe();
    app.hitAfter(jump, 'volley');
    expect(mirrorApi.save.body.parse(app.running()).strokes).toHaveLength(2);
  },
);

test('a session deleted before it was ever uploaded leaves nothing waiting', async () => {
  const app = await playOneServe();
  const { notFound } = await import('@core/api/errors');
  const { useOutbox } = await import('@/stores/outbox');
  const { id } = app.running();
  app.finishSession();
  app.deleteSession(id);
  call.mockRejectedValue(notFound('session'));
  await app.sendOutbox([app.sessionUploads.sender, app.sessionRemovals.sender]);
  expect(call.mock.calls.map(([{ method }]) => method)).toEqual(['DELETE']);
  expect(useOutbox.getState().items).toEqual([]);
});

test('signing out leaves no session for the next user', async () => {
  await (await playOneServe()).forgetSession();
  expect((await openApp()).running()).toBeNull();
});

test('the lock screen follows the count, says when it is paused, and ends with the summary', async () => {
  const app = await playOneServe();
  const setPhase = app.showOnLockScreen(app.running());
  for (const phase of ['live', 'paused', 'live']) setPhase(phase);
  app.hitAfter(115_000, 'forehand');
  app.finishSession();
  setPhase('ended');
  expect(cards.map(({ sequence, phase, figure }) => `${sequence} ${phase} ${figure}`)).toEqual([
    '0 live 1',
    '1 paused 1',
    '2 live 1',
    '3 live 2',
    '4 ended 2',
  ]);
  expect(cards.at(-1)).toMatchObject({
    status: 'Session over',
    headline: '2 strokes',
    detail: '1 forehand · 1 serve · 2 min',
  });
});
