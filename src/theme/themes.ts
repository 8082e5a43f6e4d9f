import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { useTheme, type MD3Theme } from 'react-native-paper';
import { useSettings } from '@/stores/settings';
import { darkPalette, lightPalette } from './palettes';
import { typeScale } from './type';

export type Colors = typeof lightPalette;
type AppTheme = Pick<MD3Theme, 'dark' | 'mode' | 'fonts'> & { colors: Colors };

// Paper's provider fills in the rest. Importing its own themes would bring every component with them.
const THEMES: Record<'light' | 'dark', AppTheme> = {
  light: { dark: false, fonts: typeScale, colors: lightPalette },
  dark: { dark: true, mode: 'adaptive', fonts: typeScale, colors: darkPalette },
};

// The web's own useColorScheme can miss a change that comes during a render.
function watchSystemScheme(onChange: () => void): () => void {
  const listener = Appearance.addChangeListener(onChange);
  return () => listener.remove();
}

export function useChosenTheme(): AppTheme {
  const systemScheme = useSyncExternalStore(watchSystemScheme, () =>
    Appearance.getColorScheme() === 'dark' ? 'dark' : 'light',
  );
  const appearance = useSettings((settings) => settings.appearance);
  return THEMES[appearance === 'automatic' ? systemScheme : appearance];
}

export function useColors(): Colors {
  return useTheme<AppTheme>().colors;
}
