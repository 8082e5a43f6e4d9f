import { expect, test } from '@jest/globals';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { launch, press } from './launch';
import { startStandIn } from './standIn';

test('the mirror’s camera turns with the phone, and the screen before it stays upright', async () => {
  await launch(startStandIn('player').account, '/mirror');
  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.PORTRAIT_UP);
  await press('New session');
  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.DEFAULT);
  await press('Back');
  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.PORTRAIT_UP);
});
