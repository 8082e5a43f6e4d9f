/** A browser starts with Manrope's Latin letters, and fetches the whole font only for a text that needs more. */
import latinMedium from '@fontsource/manrope/files/manrope-latin-500-normal.woff2';
import latinBold from '@fontsource/manrope/files/manrope-latin-700-normal.woff2';
import ranges from '@fontsource/manrope/unicode.json';
import { create } from 'zustand';
import { font, FONT_FILES } from './type';

const { latin, ...otherRanges } = ranges;

function addFace(family: string, file: unknown, unicodeRange: string): FontFace {
  const face = new FontFace(family, `url("${file}")`, { unicodeRange, display: 'swap' });
  document.fonts.add(face);
  return face;
}

function loadFamily(family: keyof typeof FONT_FILES, latinFile: string): Promise<FontFace> {
  addFace(family, FONT_FILES[family], Object.values(otherRanges).join());
  return addFace(family, latinFile, latin).load();
}

export const useTypeface = create<boolean>(() => false);

void Promise.allSettled([
  loadFamily(font.regular, latinMedium),
  loadFamily(font.bold, latinBold),
]).then(() => useTypeface.setState(true));
