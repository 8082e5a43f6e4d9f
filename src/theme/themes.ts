import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';
import { useSettings } from '@/stores/settings';
import { darkPalette, lightPalette } from './palettes';
import { typeScale } from './type';

export type Colors = MD3Theme['colors'] & typeof lightPalette;
type AppTheme = MD3Theme & { colors: Colors };

function themeFrom(base: MD3Theme, palette: typeof lightPalette): AppTheme {
  return { ...base, fonts: typeScale, colors: { ...base.colors, ...palette } };
}

const THEMES = {
  light: themeFrom(MD3LightTheme, lightPalette),
  dark: themeFrom(MD3DarkTheme, darkPalette),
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
