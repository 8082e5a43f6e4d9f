import { Platform } from 'react-native';
import { getUIRotation, useOrientation } from 'react-native-vision-camera';

/**
 * Degrees clockwise from the screen's top to a frame's. Frames turn with the phone, even where its
 * rotation lock holds the screen.
 */
export function useFrameTurn(isLandscape: boolean): number {
  const device = useOrientation('device');
  const screen = useOrientation('interface');
  if (!device) return 0;
  // A phone turned clockwise is "left" to VisionCamera on Android, and "right" on iOS.
  if (Platform.OS === 'android') return getUIRotation(screen ?? 'up', device);
  // On iOS it reads the screen only as the phone turns, which may be before the screen has.
  return isLandscape ? 0 : getUIRotation(device, 'up');
}
