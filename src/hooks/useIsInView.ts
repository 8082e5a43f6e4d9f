import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** False while another screen, another app or the lock screen covers this one. */
export function useIsInView(): boolean {
  const isAppActive = useSyncExternalStore(
    onAppStateChange,
    () => AppState.currentState === 'active',
  );
  return useIsFocused() && isAppActive;
}
