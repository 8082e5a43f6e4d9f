import { accountsApi } from '@core/api/accounts';
import { chatApi } from '@core/api/chat';
import { Refusal } from '@core/api/errors';
import { playersApi } from '@core/api/players';
import { updatesApi } from '@core/api/tournamentUpdates';
import { expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { AccessibilityInfo, Modal, Platform } from 'react-native';
import { refreshServerData } from '@/services/api/refresh';
import { toast } from '@/stores/prompts';
import { dateTimeFormatWithout } from '../support/oldZoneList';
import { launch, press, settle } from './launch';
import { missingData } from './shownData';
import { RECORDING, startStandIn } from './standIn';

// Android 8 and 9 don't know this zone, so on Android every screen is shown in it.
if (Platform.OS === 'android') {
  Intl.DateTimeFormat = dateTimeFormatWithout('Europe/Kyiv');
  const inKyiv = (key: string, value: unknown) => (key === 'timeZone' ? 'Europe/Kyiv' : value);
  Object.assign(RECORDING, JSON.parse(JSON.stringify(RECORDING, inKyiv)));
}

const visits = Object.entries(RECORDING).flatMap(([login, { screens }]) =>
  Object.entries(screens).map(([pattern, path]) => ({ pattern, path, login })),
);

test.each(visits)('$pattern shows its data to the $login', async ({ pattern, path, login }) => {
  expect(path).not.toBeNull();
  await launch(startStandIn(login).account, path);
  expect(screen.queryAllByRole('heading').length).toBeGreaterThan(0);
  expect(
    screen.queryAllByText(/can’t find|Try again|Back to Home/).map(({ props }) => props.children),
  ).toEqual([]);
  expect(screen.queryAllByLabelText('Loading').length).toBe(0);
  expect(missingData(pattern, login)).toBeNull();
});

test('a refused sign-in says why; an accepted one keeps its token in the secure store', async () => {
  const standIn = startStandIn('player');
  await launch(null, '/sign-in');
  fireEvent.changeText(screen.getByLabelText('E-mail or phone'), standIn.account.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'a long password');

  standIn.answer(accountsApi.signIn, new Refusal('invalid', 'They don’t match.', 'password'));
  await press('Sign in');
  expect(screen.getByText('They don’t match.')).toBeOnTheScreen();

  standIn.answer(accountsApi.signIn, { account: standIn.account, token: 'fresh' });
  await press('Sign in');
  expect(await getItemAsync('session-token')).toBe('fresh');
  expect(standIn.requests.at(-1)!.authorization).toBe('Bearer fresh');
});

test('a list stays, under the offline banner, when the server can’t be reached', async () => {
  const standIn = startStandIn('player');
  await launch(standIn.account, '/players');
  standIn.isReachable = false;
  act(() => void refreshServerData());
  await settle();
  expect(screen.getByText(/offline/i)).toBeOnTheScreen();
  expect(screen.getByText(standIn.recorded(playersApi.search).items[0].name)).toBeOnTheScreen();
});

test('a link from a mail opens its screen', async () => {
  await launch(startStandIn('player').account, 'https://letcord.test/settings');
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test.each([
  ['a player', '/players/:id', /^More options$/],
  ['an event', '/tournaments/:id', /^More$/],
  ['a message', '/chats/:id', /: Rude words/],
])('the report on %s opens in the modal that its menu is in', async (_, pattern, menu) => {
  const { account, answer, recorded } = startStandIn('player');
  const page = recorded(chatApi.messages);
  const theirs = page.items.find(({ sender }) => sender.id !== account.id);
  answer(chatApi.messages, { ...page, items: [{ ...theirs, inviteId: null, text: 'Rude words' }] });
  const update = recorded(updatesApi.get);
  answer(updatesApi.get, { ...update, details: { ...update.details, isOrganiser: false } });
  await launch(account, visits.find((visit) => visit.pattern === pattern)!.path);

  await press(menu);
  const { instance } = screen.UNSAFE_getByType(Modal);
  await press(/^Report/);
  expect(screen.getByRole('button', { name: 'Send report' })).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(Modal).instance === instance).toBe(true);
});

test('a toast reaches the screen reader once', async () => {
  await launch(startStandIn('player').account, '/settings');
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  act(() => toast('Saved'));
  // Android reads a live region, which iOS doesn't have.
  expect(screen.UNSAFE_getByProps({ role: 'status', 'aria-live': 'polite' })).toBeDefined();
  expect(announce.mock.calls).toEqual(Platform.OS === 'ios' ? [['Saved', { queue: true }]] : []);
});
