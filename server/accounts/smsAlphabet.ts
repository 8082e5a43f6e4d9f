import { deburr } from 'es-toolkit';

/** GSM 03.38 has only these of our languages' accents. One other would cut a segment from 160 to 70. */
const BEYOND_GSM = /[^ -~àéÉñÑüÜÇ¡¿]/g;

/** "código" gives "codigo", and "contraseña" stays. */
export function inSmsAlphabet(text: string): string {
  return text
    .replace(/[‘’]/g, "'")
    .replace(/[“”«»]/g, '"')
    .replace(BEYOND_GSM, deburr);
}
