import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, type Ref } from 'react';
import type { View } from 'react-native';

const TAKES_ITS_OWN_KEYS = 'input,textarea,[aria-modal]';

/** Hears the keyboard for the view that gets this ref, unless a field or a sheet above it has it. */
export function useHardwareKeys(onKey: (key: string) => void): Ref<View> {
  const ref = useRef<View & Element>(null);
  const isFocused = useIsFocused();
  const hear = useEffectEvent(({ key, target, ctrlKey, metaKey }: KeyboardEvent) => {
    if (!isFocused || ctrlKey || metaKey) return;
    const holder = (target as Element).closest(TAKES_ITS_OWN_KEYS);
    if (holder === ref.current?.closest(TAKES_ITS_OWN_KEYS)) onKey(key);
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent): void => hear(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
  return ref;
}
