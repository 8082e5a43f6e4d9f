/** The phone's own side of the libraries that jest-expo doesn't stand in for. */
import { jest } from '@jest/globals';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@bugsnag/expo', () => ({ isStarted: () => true, notify: jest.fn() }));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  useFrameOutput: jest.fn(),
  useOrientation: () => 'up',
  getUIRotation: () => 0,
}));
jest.mock('expo-audio', () => ({ useAudioStream: jest.fn() }));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(async () => {}),
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-camera', () => {
  const unasked = [
    { granted: false, canAskAgain: true, status: 'undetermined' },
    jest.fn(),
    jest.fn(),
  ];
  return { useCameraPermissions: () => unasked, useMicrophonePermissions: () => unasked };
});
// The only file that the app reads back is the pose model.
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: class {
    write() {}
    async bytes() {
      return jest
        .requireActual('node:fs')
        .readFileSync(require.resolve('@mediapipe/pose/pose_landmark_lite.tflite'));
    }
  },
}));
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: async () => ({}) }));
jest.mock('@kingstinct/react-native-healthkit', () => ({
  isHealthDataAvailableAsync: async () => false,
}));
jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  getSdkStatus: async () => 1,
}));

jest.mock('expo-secure-store', () => {
  const vault = new Map();
  return {
    getItemAsync: async (key) => vault.get(key) ?? null,
    setItemAsync: async (key, value) => void vault.set(key, value),
    deleteItemAsync: async (key) => void vault.delete(key),
  };
});

jest.mock('expo-widgets', () => {
  const widget = { updateTimeline: jest.fn(), reload: jest.fn() };
  const activity = { update: jest.fn(), end: jest.fn() };
  const activities = { getInstances: jest.fn(() => []), start: jest.fn(() => activity) };
  return { createWidget: () => widget, createLiveActivity: () => activities };
});
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  STATUS_AVAILABLE: 2,
  status: jest.fn(async () => 2),
  registerHeadlessTask: jest.fn(),
  scheduleTask: jest.fn(),
  finish: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  AndroidNotificationVisibility: {},
  requestPermissionsAsync: async () => ({ granted: true }),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(async () => {}),
}));
