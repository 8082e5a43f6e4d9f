import { accountsApi } from '@core/api/accounts';
import { Refusal } from '@core/api/errors';
import { playersApi } from '@core/api/players';
import { expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { refreshServerData } from '@/services/api/cache';
import { launch, settle } from './launch';
import { RECORDING, startStandIn } from './standIn';

const visits = Object.entries(RECORDING).flatMap(([login, { screens }]) =>
  Object.entries(screens).map(([pattern, path]) => ({ pattern, path, login })),
);

test.each(visits)('$pattern shows its data to the $login', async ({ path, login }) => {
  expect(path).not.toBeNull();
  await launch(startStandIn(login).account, path);
  expect(screen.queryAllByRole('heading').length).toBeGreaterThan(0);
  expect(
    screen.queryAllByText(/can’t find|Try again|into the net/).map(({ props }) => props.children),
  ).toEqual([]);
  expect(screen.queryAllByLabelText('Loading').length).toBe(0);
});

async function press(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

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
