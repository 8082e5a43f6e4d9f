/** The phone's side of a live session, against stand-ins built from the native libraries' types. */
import '@/services/language/pluralRules';
import Bugsnag from '@bugsnag/expo';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { HybridFrameConverter } from 'react-native-vision-camera';
import LiveSession from '@/components/mirror/live/LiveSession';
import { useFrameTurn } from '@/hooks/mirror/useFrameTurn';
import { startSession } from '@/services/mirror/runningSession';
import { useMirror } from '@/stores/mirror';
import { useOutbox } from '@/stores/outbox';
import { landmarksAt } from '../support/mirror/madeUpPlayer';
import { setAppState } from './system';

const mockPhone = {
  onFrame: null,
  cards: [],
  openFrames: 0,
  isListening: false,
  presence: 1,
  said: [],
  device: 'up',
};

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
  useNavigation: () => ({ canGoBack: () => false }),
  usePreventRemove() {},
}));
jest.mock('@/components/common/Sheet', () => () => null);
jest.mock('@/services/lockScreen', () => ({
  openLockScreen: () => (card) => mockPhone.cards.push(card),
}));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///pose' }) }) },
}));
jest.mock('expo-audio', () => {
  const stream = {
    start: async () => (mockPhone.isListening = true),
    stop: () => (mockPhone.isListening = false),
    addListener: () => ({ remove() {} }),
  };
  return { useAudioStream: () => ({ stream }), setAudioModeAsync: async () => {} };
});
jest.mock('expo-speech', () => ({
  speak(text, { onDone }) {
    mockPhone.said.push({ text, isListening: mockPhone.isListening });
    onDone();
  },
}));
jest.mock('react-native-fast-tflite', () => ({
  loadTensorflowModel: async () => ({ run: mockRunModel }),
}));
jest.mock('react-native-worklets', () => ({
  scheduleOnRN: (work, ...input) => work(...input),
  createSynchronizable: (value) => ({
    getBlocking: () => value,
    setBlocking: (next) => (value = next),
  }),
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  useOrientation: (source) => (source === 'device' ? mockPhone.device : 'up'),
  getUIRotation(output, screen) {
    const degrees = { up: 0, right: 90, left: -90 };
    return degrees[screen] - degrees[output];
  },
  useFrameOutput: ({ onFrame }) => (mockPhone.onFrame = onFrame),
  HybridFrameConverter: { convertFrameToImage: () => mockImage(720, 1280) },
}));

function mockImage(width, height) {
  return {
    width,
    height,
    cropAsync: async (left, top, right, bottom) => mockImage(right - left, bottom - top),
    resizeAsync: async (...size) => mockImage(...size),
    toRawPixelDataAsync: async () => ({
      buffer: new ArrayBuffer(width * height * 4),
      pixelFormat: 'BGRA',
    }),
    dispose() {},
  };
}

async function mockRunModel() {
  return [
    landmarksAt(['serve', 'backhand'], Date.now()).buffer,
    Float32Array.of(mockPhone.presence).buffer,
  ];
}

function deliverFrame() {
  mockPhone.openFrames++;
  mockPhone.onFrame({ dispose: () => mockPhone.openFrames-- });
}

/** Frames come in pairs, so the second always finds the model busy. */
async function film(ms, frameMs = 100) {
  for (let passed = 0; passed < ms; passed += frameMs) {
    await act(async () => {
      deliverFrame();
      deliverFrame();
      await jest.advanceTimersByTimeAsync(frameMs);
    });
  }
}

function Live() {
  const running = useMirror((mirror) => mirror.running);
  return running && <LiveSession session={running} onEnded={() => {}} />;
}

beforeEach(() => void Object.assign(mockPhone, { presence: 1, said: [], device: 'up' }));

test('a phone counts from its frames, pauses while locked, and ends with the summary', async () => {
  jest.useFakeTimers({ now: 0 });
  await setAppState('active');
  startSession(true);
  render(<Live />);
  await screen.findByText('Looking for you');

  await film(3500);
  expect(screen.getByLabelText('1 serve')).toBeOnTheScreen();
  expect(mockPhone).toMatchObject({ isListening: true, openFrames: 0 });

  await setAppState('background');
  expect(mockPhone.isListening).toBe(false);
  expect(mockPhone.cards.at(-1)).toMatchObject({ phase: 'paused', headline: '1 stroke' });

  await setAppState('active');
  await film(1500);
  await act(async () => fireEvent.press(screen.getByText('End session')));
  expect(mockPhone.cards.at(-1)).toMatchObject({ phase: 'ended', headline: '2 strokes' });
  expect(useOutbox.getState().items).toMatchObject([
    { payload: { strokes: [{ type: 'serve' }, { type: 'backhand' }] } },
  ]);
}, 120_000);

test('too few frames and a missing player are told on the screen and the watch, and saved', async () => {
  jest.useFakeTimers({ now: 0 });
  startSession(false);
  render(<Live />);
  await screen.findByText('Looking for you');

  await film(5000, 250);
  expect(screen.getByText('Phone too busy')).toBeOnTheScreen();
  await film(3000, 50);
  expect(screen.queryByText('Phone too busy')).toBeNull();

  mockPhone.presence = 0;
  await film(5000, 80);
  mockPhone.presence = 1;
  expect(screen.getByText('Can’t see you')).toBeOnTheScreen();
  expect(mockPhone.cards.at(-1)).toMatchObject({ phase: 'live', status: 'Can’t see you' });

  await act(async () => fireEvent.press(screen.getByText('End session')));
  const { slow, unseen } = useOutbox.getState().items.at(-1).payload.troubleMs;
  expect(Math.min(slow, unseen)).toBeGreaterThanOrEqual(1000);
});

test.each([
  [false, []],
  [true, [{ text: 'I can’t see you. Step into the picture.', isListening: false }]],
])(
  'a lasting warning is said with the microphone closed, if wanted: %s',
  async (warnsAloud, said) => {
    jest.useFakeTimers({ now: 0 });
    useMirror.setState({ warnsAloud });
    mockPhone.presence = 0;
    startSession(true);
    render(<Live />);
    await screen.findByText('Looking for you');

    await film(10_000, 1000);
    expect(mockPhone).toMatchObject({ said, isListening: true });
  },
);

test('with the rotation locked and the phone turned clockwise, the drawing turns back', () => {
  mockPhone.device = Platform.select({ ios: 'right', android: 'left' });
  expect(renderHook(() => useFrameTurn(false)).result.current).toBe(-90);
});

test('a frame that can’t be read stops the camera, is reported once, and can be resumed from', async () => {
  jest.useFakeTimers({ now: 0 });
  startSession(false);
  render(<Live />);
  await screen.findByText('Looking for you');
  const convert = jest.spyOn(HybridFrameConverter, 'convertFrameToImage').mockImplementation(() => {
    throw new Error('Unknown pixel format');
  });

  await film(1500);
  expect(screen.getByText('The camera stopped')).toBeOnTheScreen();
  expect(mockPhone.said).toMatchObject([{ text: 'The camera stopped' }]);
  expect(Bugsnag.notify).toHaveBeenCalledTimes(1);
  expect(mockPhone.openFrames).toBe(0);

  convert.mockRestore();
  await act(async () => fireEvent.press(screen.getByText('Resume')));
  await film(500);
  expect(screen.getByText('Following you')).toBeOnTheScreen();
});

test('the second half of a double tap on Start doesn’t end the session', async () => {
  jest.useFakeTimers({ now: 0 });
  startSession(false);
  render(<Live />);
  await act(() => jest.advanceTimersByTimeAsync(400));
  await act(async () => fireEvent.press(screen.getByText('End session')));
  expect(useMirror.getState().running).not.toBeNull();
});
