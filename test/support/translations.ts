import { languageOf, withoutMeaning } from '@core/language';
import { readFileSync } from 'node:fs';

const read = (language: string): Record<string, string> =>
  JSON.parse(readFileSync(`core/language/catalogues/app.${language}.json`, 'utf8'));

/** What the app shows for each English text, on a device with this locale. */
export function translationsIn(locale: string) {
  const language = languageOf(locale)!;
  const shown =
    language === 'en'
      ? Object.fromEntries(Object.keys(read('pt')).map((text) => [text, withoutMeaning(text)]))
      : read(language);
  return {
    texts: new Set(Object.values(shown)),
    say(english: string) {
      if (!shown[english]) throw new Error(`The app has no text “${english}”`);
      return shown[english];
    },
  };
}
