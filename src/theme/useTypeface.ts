import { useFonts } from 'expo-font';
import { FONT_FILES } from './type';

/** True once text can be drawn: in Manrope or, if that failed to load, in the system's type. */
export function useTypeface(): boolean {
  const [isLoaded, error] = useFonts(FONT_FILES);
  return isLoaded || error !== null;
}
