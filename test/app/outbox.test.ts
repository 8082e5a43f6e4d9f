import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

const device = vi.hoisted(() => new Map<string, string>());
vi.mock('@/services/storage/deviceStorage', () => ({
  deviceStorage: {
    getItem: async (key) => device.get(key) ?? null,
    setItem: async (key, value) => void device.set(key, value),
    removeItem: async (key) => void device.delete(key),
  },
}));
vi.mock('@/services/storage/tokenVault', () => import('@/services/storage/tokenVault.web'));
vi.mock('@/services/device/buildConfig', () => ({ buildConfig: {} }));
vi.mock('@/services/crashes/crashReports', () => ({ reportCrash: vi.fn() }));

/** Starts the app's stores afresh from what the device holds. `answer` gives an error code, or nothing. */
async function coldStart(answer: (text: string) => string | void, userId = 'ana') {
  vi.clearAllTimers();
  vi.resetModules();
  const { Refusal } = await import('@core/api/errors');
  const session = await import('@/services/accounts/session');
  const { useSession, sessionRestored } = await import('@/stores/session');
  const { useOutbox, sendAgain } = await import('@/stores/outbox');
  const drafts = await import('@/stores/chatDrafts');
  const { sendOutbox } = await import('@/services/outbox/sendOutbox');
  const { outboxFor } = await import('@/services/outbox/outboxFor');
  const send = async (text) => {
    const code = answer(text);
    if (code) throw new Refusal(code, `Refused as ${code}`);
    return `Got ${text}`;
  };
  const [messages, matches] = [outboxFor('message', send), outboxFor('match', send)];
  await sessionRestored;
  await session.beginSession({ account: { id: userId }, token: null });
  const sendWaiting = () => sendOutbox([messages.sender, matches.sender]);
  useOutbox.subscribe(sendWaiting);
  void sendWaiting();
  const items = () => useOutbox.getState().items;
  return { messages, matches, items, sendAgain, useSession, ...session, ...drafts };
}

const offline = () => 'unavailable';
const aWhile = () => vi.advanceTimersByTimeAsync(10 * 60_000);

beforeEach(() => {
  device.clear();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
});
afterEach(() => vi.useRealTimers());

test('whichever tries fail, nothing is sent before all that came earlier was taken', async () => {
  let faults, tried;
  const app = await coldStart((text) => {
    const fault = faults.shift();
    tried.push({ text, fault });
    return fault;
  });
  const fault = fc.constantFrom(undefined, 'unavailable', 'signed_out');
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.boolean()),
      fc.array(fault, { maxLength: 30 }),
      async (kinds, drawn) => {
        [faults, tried] = [[...drawn], []];
        kinds.forEach((isMatch, index) =>
          (isMatch ? app.matches : app.messages).add(`${index}`, index),
        );
        await aWhile();
        let next = 0;
        for (const { text, fault } of tried) expect(text).toBe(fault ? next : next++);
        expect([next, app.items()]).toEqual([kinds.length, []]);
      },
    ),
    { seed: 5 },
  );
});

test('what waits outlives a restart and an expired sign-in', async () => {
  const before = await coldStart(offline);
  before.messages.add('1', 'first');
  before.matches.add('2', 'second');
  before.useSession.setState({ account: null });
  await aWhile();

  const sent = [];
  const after = await coldStart((text) => void sent.push(text));
  after.messages.add('3', 'third');
  await aWhile();
  expect(sent).toEqual(['first', 'second', 'third']);
});

test('a refused item keeps its text and the reason, holds up nothing, and can go again', async () => {
  const sent = [];
  let unwelcome = 'rude';
  const app = await coldStart((text) => (text === unwelcome ? 'forbidden' : void sent.push(text)));
  app.messages.add('1', 'rude');
  app.messages.add('2', 'kind');
  await aWhile();
  expect(app.items()).toMatchObject([{ payload: 'rude', refusal: 'Refused as forbidden' }]);

  unwelcome = '';
  app.sendAgain(app.items()[0]);
  await aWhile();
  expect([sent, app.items()]).toEqual([['kind', 'rude'], []]);
});

test('an item of an unknown kind is kept and mentioned, and holds up nothing', async () => {
  const sent = [];
  const app = await coldStart((text) => void sent.push(text));
  const { outboxFor } = await import('@/services/outbox/outboxFor');
  const { usePrompts } = await import('@/stores/prompts');
  outboxFor('from-a-later-version', vi.fn()).add('1', 'first');
  app.messages.add('2', 'second');
  await aWhile();
  expect(sent).toEqual(['second']);
  expect(app.items()).toMatchObject([{ payload: 'first', refusal: null }]);
  expect(usePrompts.getState().toast.text).toContain('Update it to send that.');
});

test('an item that always breaks the server is set aside in the end', async () => {
  const app = await coldStart((text) => (text === 'poison' ? 'server_error' : undefined));
  app.messages.add('1', 'poison');
  app.messages.add('2', 'fine');
  await aWhile();
  expect(app.items()).toMatchObject([{ payload: 'poison', refusal: 'Refused as server_error' }]);
});

test('a form hears the reply or the refusal, or else that its item waits', async () => {
  const app = await coldStart((text) => ({ wrong: 'invalid', far: 'unavailable' })[text]);
  expect(await app.matches.submit('1', 'right')).toBe('Got right');
  await expect(app.matches.submit('2', 'wrong')).rejects.toMatchObject({ code: 'invalid' });
  const waiting = app.matches.submit('3', 'far');
  await aWhile();
  expect(await waiting).toBeNull();
  expect(app.items()).toMatchObject([{ payload: 'far', refusal: null }]);
});

test('signing out leaves nothing unsent on the device', async () => {
  const ana = await coldStart(offline);
  ana.messages.add('1', 'a secret');
  ana.saveChatDraft('marta', 'a secret');
  await ana.forgetSession();
  await aWhile();
  expect([...device.values()].join()).not.toContain('a secret');
});

test('another account neither sends, sees nor erases what waits for the first to sign in again', async () => {
  const ana = await coldStart(offline);
  ana.matches.add('1', '6-3 6-4');
  ana.saveChatDraft('marta', 'See you at');
  ana.useSession.setState({ account: null });
  await aWhile();

  const send = vi.fn();
  const rui = await coldStart(send, 'rui');
  await aWhile();
  expect(send).not.toHaveBeenCalled();
  expect(rui.useChatDrafts.getState().texts).toEqual({});
  await rui.forgetSession();
  await aWhile();

  const back = await coldStart(send);
  await aWhile();
  expect(send.mock.calls).toEqual([['6-3 6-4']]);
  expect(back.useChatDrafts.getState().texts).toEqual({ marta: 'See you at' });
});
