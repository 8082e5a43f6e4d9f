import { useWindowDimensions } from 'react-native';
import { SHORT_WINDOW } from '@/theme';

/** True on a small phone. */
export function useIsShort(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW;
}
