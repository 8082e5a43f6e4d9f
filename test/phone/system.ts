/** What the phone tells an app: that it is in front or not, and which network it is on. */
import { jest } from '@jest/globals';
import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import { AppState } from 'react-native';

const system = new EventEmitter().setMaxListeners(0);

function listen(event: string, listener) {
  system.on(event, listener);
  return () => void system.off(event, listener);
}

AppState.currentState = 'active';
jest
  .mocked(AppState.addEventListener)
  .mockImplementation((event, listener) => ({ remove: listen(event, listener) }));
jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => listen('network', listener));

export const setAppState = (state: 'active' | 'background') =>
  act(async () => {
    AppState.currentState = state;
    system.emit('change', state);
  });

export const setNetwork = (type: 'none' | 'wifi' | 'cellular') =>
  act(async () => void system.emit('network', { type, isConnected: type !== 'none' }));
