/** Whose language text is in: the user's in the app, and a request's or a mail's on the server. */
import { languageOf, USUAL_LOCALES, type Language } from './languages';

let readLocale = (): string => USUAL_LOCALES.en;

/** The app and the server each call this once, as they start. */
export function readLocaleFrom(source: () => string): void {
  readLocale = source;
}

/** For `Intl`. */
export function currentLocale(): string {
  return readLocale();
}

export function currentLanguage(): Language {
  return languageOf(readLocale()) ?? 'en';
}
