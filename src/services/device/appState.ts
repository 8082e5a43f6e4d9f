import { AppState } from 'react-native';

export const isAppInFront = (): boolean => AppState.currentState === 'active';

/** Calls back when the app comes to the front or leaves it. Returns the way to stop. */
export function onAppStateChange(listener: (isInFront: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}
