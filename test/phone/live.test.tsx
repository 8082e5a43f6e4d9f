/** The whole app's socket, through what a phone does to it. */
import { accountsApi } from '@core/api/accounts';
import { chatApi } from '@core/api/chat';
import { Refusal } from '@core/api/errors';
import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { ANSWER_WAIT_MS } from '@/services/live/keepConnected';
import { startSession } from '@/services/mirror/runningSession';
import { launch, press, settle } from './launch';
import { sockets } from './sockets';
import { RECORDING, startStandIn } from './standIn';
import { setAppState, setNetwork } from './system';

const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const type = (text: string) => fireEvent.changeText(screen.getByLabelText('Message'), text);
const textsIn = ({ messages }) => messages.map(({ text }) => text);

async function say(text: string) {
  type(text);
  await press('Send');
}

async function acceptNewest({ account }) {
  const socket = sockets.at(-1)!;
  expect(socket.isClosed).toBe(false);
  await act(async () => socket.accept(account.id));
  await settle();
  return socket;
}

async function openChat(login: string) {
  const standIn = startStandIn(login);
  const { threadId } = RECORDING[login].answers[chatApi.list.path].data.items[0];
  await launch(standIn.account, `/chats/${threadId}`);
  return { standIn, socket: await acceptNewest(standIn) };
}

test('the token goes in a header, and never in the address', async () => {
  const { socket } = await openChat('player');
  expect(socket.url).toBe('wss://letcord.test/api/live');
  expect(socket.options.headers).toEqual({
    Authorization: 'Bearer a-token',
    'Accept-Language': 'en',
  });
});

test('back from the background, it reconnects at once and asks for what it missed', async () => {
  const { standIn, socket } = await openChat('player');
  await wait(5000);
  await setAppState('background');
  // No timer runs while an app is suspended.
  await act(async () => socket.close());
  jest.setSystemTime(Date.now() + 3_600_000);

  await setAppState('active');
  expect(sockets).toHaveLength(2);
  expect(NetInfo.refresh).toHaveBeenCalled();
  await settle();
  standIn.requests.length = 0;
  const renewed = await acceptNewest(standIn);
  expect(standIn.requests.map(({ contract }) => contract.path)).toContain(chatApi.messages.path);
  await say('Back again');
  expect(textsIn(renewed)).toEqual(['Back again']);
});

test('a socket that outlived the background is kept', async () => {
  await openChat('player');
  await setAppState('background');
  await setAppState('active');
  await wait(ANSWER_WAIT_MS + 1000);
  expect(sockets).toMatchObject([{ isClosed: false }]);
});

test('from Wi-Fi to mobile, what went into the dead socket is sent again, in order', async () => {
  const { standIn, socket } = await openChat('player');
  socket.isDead = true;
  await setNetwork('cellular');
  await say('One');
  await say('Two');
  await wait(ANSWER_WAIT_MS);
  expect(socket.isClosed).toBe(true);

  const renewed = await acceptNewest(standIn);
  expect(textsIn(renewed)).toEqual(['One', 'Two']);
  // The same id, by which the server knows a repeat.
  expect(socket.messages).toEqual([renewed.messages[0]]);
});

test('without a network a message waits, and goes as soon as there is one', async () => {
  const { standIn, socket } = await openChat('player');
  standIn.isReachable = false;
  await setNetwork('none');
  await act(async () => socket.close());
  await say('In the tunnel');
  await act(async () => sockets.at(-1)!.close());
  expect(screen.getByText(/offline/i)).toBeOnTheScreen();

  standIn.isReachable = true;
  await setNetwork('wifi');
  expect(textsIn(await acceptNewest(standIn))).toEqual(['In the tunnel']);
  expect(screen.queryByText(/offline/i)).toBeNull();
});

/** Leaves a youth's traces on the phone. `kept` then names those that are still there. */
async function youthWithTraces() {
  const { standIn, socket } = await openChat('youth');
  socket.isDead = true;
  await say('Never sent');
  type('Half typed');
  await act(async () => startSession(false));
  const traces = {
    token: 'a-token',
    name: standIn.account.name,
    chat: standIn.recorded(chatApi.messages).items[0].text,
    unsent: 'Never sent',
    draft: 'Half typed',
    mirror: 'micGaps',
  };
  async function kept() {
    // What was fetched is saved a second later.
    await wait(2000);
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    const everything = [stored, await getItemAsync('session-token')].join();
    return Object.keys(traces).filter((name) => everything.includes(traces[name]));
  }
  expect(await kept()).toEqual(Object.keys(traces));
  return { standIn, socket, kept };
}

test('revoking a youth signs them out and leaves nothing on the phone', async () => {
  const { socket, kept } = await youthWithTraces();
  await act(async () => socket.push({ type: 'account-closed' }));
  expect(await kept()).toEqual([]);
  expect(screen.queryByLabelText('Message')).toBeNull();
  expect(sockets).toMatchObject([{ isClosed: true }]);
});

test('a phone that slept through the revoking keeps only the youth’s own unsent work', async () => {
  const { standIn, socket, kept } = await youthWithTraces();
  await setAppState('background');
  await act(async () => socket.close());
  standIn.answer(accountsApi.me, new Refusal('signed_out', 'Sign in to continue.'));

  await setAppState('active');
  await act(async () => sockets.at(-1)!.close());
  expect(await kept()).toEqual(['unsent', 'draft', 'mirror']);
  expect(screen.queryByLabelText('Message')).toBeNull();
});
