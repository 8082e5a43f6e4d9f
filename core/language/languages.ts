/** The languages that Letcord speaks. */

export const LANGUAGES = ['en', 'pt', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/* eslint-disable letcord/translated-text -- each is named in itself */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  pt: 'Português',
  es: 'Español',
};
/* eslint-enable letcord/translated-text */

/** How dates and numbers are written where the reader's own region isn't known. */
export const USUAL_LOCALES: Record<Language, string> = { en: 'en-GB', pt: 'pt-BR', es: 'es-ES' };

/** "pt-PT" gives "pt". Undefined for a language that we don't speak. */
export function languageOf(locale: string): Language | undefined {
  return LANGUAGES.find((language) => language === locale.split('-')[0]);
}
