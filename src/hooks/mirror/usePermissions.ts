import { requestRecordingPermissionsAsync } from 'expo-audio';
import {
  useCameraPermissions,
  useMicrophonePermissions,
  type PermissionResponse,
} from 'expo-camera';
import { useEffect } from 'react';
import { useTask, type Runnable } from '..';
import { useIsInView } from '../useIsInView';

interface Permissions {
  /** Null until the device has answered. */
  camera: PermissionResponse | null;
  microphone: PermissionResponse | null;
  request: Runnable<void>;
}

export function usePermissions(): Permissions {
  const [camera, requestCamera, readCamera] = useCameraPermissions({ get: false });
  // In a browser, expo-audio can't read the microphone's permission without asking for it.
  const [microphone, , readMicrophone] = useMicrophonePermissions({ get: false });

  // Also on coming back from the system's settings.
  const isInView = useIsInView();
  useEffect(() => {
    if (isInView) void Promise.all([readCamera(), readMicrophone()]);
  }, [isInView, readCamera, readMicrophone]);

  const request = useTask(async () => {
    if (!(await requestCamera()).granted) return;
    await requestRecordingPermissionsAsync();
    await readMicrophone();
  });
  return { camera, microphone, request };
}
