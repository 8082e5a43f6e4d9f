import Bugsnag from '@bugsnag/expo';
import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import App from '@/App';
import { beginSession, forgetSession } from '@/services/accounts/session';
import { languageLoaded } from '@/services/language/appLanguage';
import { handInParts } from '@/services/parts';
import { sessionRestored, useSession } from '@/stores/session';
import { DEMO_TIME } from '../support/demoTime';
import { sockets, StandInSocket } from './sockets';
// Otherwise Babel's work on the app's later parts would count against the first test's time.
import '@/components/common/gestures/gestureLibraries';
import '@/screens/shell/laterScreens';

handInParts({ apiUrl: 'https://letcord.test' });

globalThis.WebSocket = StandInSocket;
// The preset gives no state, and an app that isn't in front reads nothing.
AppState.currentState = 'active';

const complaints: unknown[] = [];

// One clock for a whole file, since the app's modules keep their timers from test to test.
jest.useFakeTimers({ now: DEMO_TIME });

beforeEach(() => {
  complaints.length = 0;
  sockets.length = 0;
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

export async function press(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

/** Starts the whole app at a path or a link, signed in to this account or to none. */
export async function launch(account, path = '/') {
  await Promise.all([sessionRestored, languageLoaded()]);
  if (account) await beginSession({ account, token: 'a-token' });
  useSession.setState({ isRestored: true });
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path.replace(/^\//, 'letcord://'));
  render(<App />);
  await settle();
}
