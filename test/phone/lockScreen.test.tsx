import { beforeAll, expect, test } from '@jest/globals';
import { dismissNotificationAsync, scheduleNotificationAsync } from 'expo-notifications';
import { createLiveActivity } from 'expo-widgets';
import { Platform } from 'react-native';
import { languageLoaded } from '@/services/language/appLanguage';
import { clearLeftCards, openLockScreen } from '@/services/lockScreen';

beforeAll(() => languageLoaded());

/** Each headline that the system was given, and whether it was there to stay. */
function handedOver() {
  if (Platform.OS === 'android')
    return scheduleNotificationAsync.mock.calls.map(([{ content }]) => [
      content.title,
      content.sticky,
    ]);
  const { start } = createLiveActivity();
  const { update, end } = start.mock.results[0].value;
  return [
    ...update.mock.calls.map(([card]) => [card.headline, true]),
    ...end.mock.calls.map(([, card]) => [card.headline, false]),
  ];
}

const SETTINGS = { kind: 'court-mirror', freshMs: { live: 60_000, paused: 30 * 60_000 } };

test('the lock screen follows a session in order, and ends on its summary', async () => {
  const show = openLockScreen(SETTINGS)!;
  await show({ sequence: 1, phase: 'live', headline: '2 strokes' });
  await show({ sequence: 3, phase: 'live', headline: '9 strokes' });
  await show({ sequence: 2, phase: 'live', headline: '5 strokes' });
  await show({ sequence: 4, phase: 'ended', headline: '12 strokes' });
  expect(handedOver()).toEqual([
    ['2 strokes', true],
    ['9 strokes', true],
    ['12 strokes', false],
  ]);
});

test('a killed session’s card doesn’t claim to go on, and the next start takes it down', async () => {
  await openLockScreen(SETTINGS)!({ sequence: 1, phase: 'paused', headline: '2 strokes' });
  if (Platform.OS === 'android') {
    const [{ identifier, content }] = scheduleNotificationAsync.mock.lastCall;
    expect(content.sticky).toBe(false);
    await clearLeftCards();
    expect(dismissNotificationAsync).toHaveBeenCalledWith(identifier);
    expect(dismissNotificationAsync).toHaveBeenCalledWith('scoreboard');
  } else {
    const { start, getInstances } = createLiveActivity();
    const left = start.mock.results.at(-1).value;
    const [, staleDate] = left.update.mock.lastCall;
    expect(Math.round((staleDate - Date.now()) / 60_000)).toBe(30);
    getInstances.mockReturnValue([left]);
    await clearLeftCards();
    expect(left.end).toHaveBeenLastCalledWith('immediate');
  }
});
