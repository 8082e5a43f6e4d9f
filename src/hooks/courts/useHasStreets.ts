import { Platform } from 'react-native';
import { buildConfig } from '@/services/device/buildConfig';

/** Whether maps show streets. Android's do only with a key. */
export function useHasStreets(): boolean {
  return Platform.OS === 'ios' || buildConfig.hasAndroidMapsKey;
}
