import type { Ref } from 'react';
import type { View } from 'react-native';

/** A phone gives keys to text fields only. */
export function useHardwareKeys(_onKey: (key: string) => void): Ref<View> {
  return null;
}
