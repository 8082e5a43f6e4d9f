import { useFocusEffect, useIsFocused, useNavigation } from '@react-navigation/native';
import { startTransition, useCallback, useState, useSyncExternalStore } from 'react';
import { isAppInFront, onAppStateChange } from '@/services/device/appState';

const useIsAppInFront = (): boolean => useSyncExternalStore(onAppStateChange, isAppInFront);

/** False while another screen, another app or the lock screen covers this one. */
export function useIsInView(): boolean {
  const isAppActive = useIsAppInFront();
  return useIsFocused() && isAppActive;
}

/** The same, but a screen hears late that it is covered, so that the one on top is painted first. */
export function useNeedsFreshData(): boolean {
  const navigation = useNavigation();
  const [isOnTop, setOnTop] = useState(() => navigation.isFocused());
  useFocusEffect(
    useCallback(() => {
      setOnTop(true);
      return () => startTransition(() => setOnTop(false));
    }, []),
  );
  return useIsAppInFront() && isOnTop;
}
