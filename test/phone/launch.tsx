import Bugsnag from '@bugsnag/expo';
import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { act, render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '@/App';
import { beginSession, forgetSession } from '@/services/accounts/session';
import { handInParts } from '@/services/parts';
import { sessionRestored, useSession } from '@/stores/session';

handInParts({ apiUrl: 'https://letcord.test' });

/** The socket has tests of its own; here it never opens. */
globalThis.WebSocket = class {
  close() {}
};

const complaints: unknown[] = [];

beforeEach(() => {
  jest.useFakeTimers();
  complaints.length = 0;
  for (const level of ['warn', 'error'] as const)
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words));
  jest.mocked(Bugsnag.notify).mockImplementation((error) => complaints.push(error));
});

afterEach(async () => {
  await act(forgetSession);
  expect(complaints).toEqual([]);
});

/** Lets requests, the requests that follow from them, and animations finish. */
export async function settle() {
  for (let round = 0; round < 6; round++) await act(() => jest.advanceTimersByTimeAsync(100));
}

/** Starts the whole app at an address, signed in to this account or to none. */
export async function launch(account, path = '/') {
  await sessionRestored;
  if (account) await beginSession({ account, token: 'a-token' });
  useSession.setState({ isRestored: true });
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`letcord:/${path}`);
  render(<App />);
  await settle();
}
