import { expect, test } from '@jest/globals';
import { scheduleNotificationAsync } from 'expo-notifications';
import { createLiveActivity } from 'expo-widgets';
import { Platform } from 'react-native';
import { openLockScreen } from '@/services/lockScreen';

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

test('the lock screen follows a session in order, and ends on its summary', async () => {
  const show = openLockScreen()!;
  await show({ sequence: 1, phase: 'live', strokeCount: 2, detail: '' });
  await show({ sequence: 3, phase: 'live', strokeCount: 9, detail: '' });
  await show({ sequence: 2, phase: 'live', strokeCount: 5, detail: '' });
  await show({ sequence: 4, phase: 'ended', strokeCount: 12, detail: '' });
  expect(handedOver()).toEqual([
    ['2 strokes', true],
    ['9 strokes', true],
    ['12 strokes', false],
  ]);
});
