import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { isAppInFront, onAppStateChange } from '@/services/device/appState';

/** False while another screen, another app or the lock screen covers this one. */
export function useIsInView(): boolean {
  const isAppActive = useSyncExternalStore(onAppStateChange, isAppInFront);
  return useIsFocused() && isAppActive;
}
