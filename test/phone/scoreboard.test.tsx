import { expect, jest, test } from '@jest/globals';
import { act, screen, within } from '@testing-library/react-native';
import { dismissNotificationAsync, scheduleNotificationAsync } from 'expo-notifications';
import { createLiveActivity } from 'expo-widgets';
import { AccessibilityInfo, Platform } from 'react-native';
import { forgetSession } from '@/services/accounts/session';
import { showOnLockScreen } from '@/services/mirror/onLockScreen';
import { startSession } from '@/services/mirror/runningSession';
import { useMirror } from '@/stores/mirror';
import { useScoreboard } from '@/stores/scoreboard';
import { launch, press, settle } from './launch';
import { startStandIn } from './standIn';

/** Returns what the system would be showing: each card's headline and detail. */
function watchLockScreen() {
  const cards = new Map();
  scheduleNotificationAsync.mockImplementation(({ identifier, content }) =>
    cards.set(identifier, [content.title, content.body]),
  );
  dismissNotificationAsync.mockImplementation((identifier) => cards.delete(identifier));
  createLiveActivity().start.mockImplementation((key) => ({
    update: ({ headline, detail }) => cards.set(key, [headline, detail]),
    end: (when) => when === 'immediate' && cards.delete(key),
  }));
  return async () => {
    await settle();
    return Object.fromEntries(cards.values());
  };
}

test('the score shows on the lock screen beside a mirror session, and goes with its account', async () => {
  const lockScreen = watchLockScreen();
  await launch(startStandIn('player').account, '/log?sport=tennis');
  await press('Keep score');
  await press('First to serve: You');
  expect(await lockScreen()).toEqual({});

  for (let point = 0; point < 4; point++) await press('Point: You');
  expect(await lockScreen()).toEqual({ '1-0 · 0-0': 'Change ends · Serving: Opponent' });
  const said = '1-0. Change ends. Serving: Opponent';
  if (Platform.OS === 'android') {
    expect(within(screen.UNSAFE_getByProps({ role: 'status' })).getByText(said)).toBeOnTheScreen();
  } else {
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
    expect(announce.mock.lastCall[0]).toBe(said);
  }

  await press('Undo');
  await press('Back');
  act(() => startSession(false));
  showOnLockScreen(useMirror.getState().running)('live');
  expect(await lockScreen()).toEqual({
    '0-0 · 40-0': 'Serving: You',
    '0 strokes': expect.any(String),
  });

  await act(forgetSession);
  expect(Object.keys(await lockScreen())).toEqual(['0 strokes']);
  expect(useScoreboard.getState().board).toBeNull();
}, 120_000);
