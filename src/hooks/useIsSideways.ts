import { useWindowDimensions } from 'react-native';
import { useTurning } from '@/stores/turning';
import { COLUMN_WIDTH } from '@/theme';

/** True while a phone lies on its side and shows a screen that `canTurn`, which then has the whole width. */
export function useIsSideways(): boolean {
  const { width, height } = useWindowDimensions();
  return useTurning(({ canTurn }) => canTurn && width > height && height <= COLUMN_WIDTH);
}
