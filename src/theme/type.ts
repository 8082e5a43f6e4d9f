import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { mapValues } from 'es-toolkit/object/mapValues';
import { configureFonts, type MD3Theme } from 'react-native-paper';

export const FONT_FILES = { Manrope_500Medium, Manrope_700Bold };

/** Weight comes from the family: a `fontWeight` on top would make Android drop the font. */
export const font = { regular: 'Manrope_500Medium', bold: 'Manrope_700Bold' } as const;

/** Material's type scale in Manrope: body text is medium, everything else bold. */
export const typeScale = mapValues(configureFonts(), (style, variant) => ({
  ...style,
  fontFamily: /^(body|default)/.test(variant) ? font.regular : font.bold,
  fontWeight: 'normal',
  letterSpacing: 0,
})) as MD3Theme['fonts'];
