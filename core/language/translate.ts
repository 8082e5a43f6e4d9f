/** Text for people is written in English where it is used, in ICU syntax, and looked up by that English. */
import { memoize } from 'es-toolkit/function';
import { IntlMessageFormat, type Formatters } from 'intl-messageformat';
import { currentLanguage, currentLocale } from './currentLocale';
import { languageOf, type Language } from './languages';

export type Catalogue = Record<string, string>;
export type TextValues = Record<string, string | number | boolean>;
export type RuleMessage = { error: () => string };

const catalogues: Record<Language, Catalogue> = { en: {}, pt: {}, es: {} };

// Brazil's own rule gives "0 jogo", which nobody there says.
const PLURAL_LOCALES: Record<Language, string> = { en: 'en', pt: 'pt-PT', es: 'es' };

/** Building a formatter is slow, so each is built once. */
function byOptions<Formatter>(
  build: (options?: object) => Formatter,
): (locales: unknown, options?: object) => Formatter {
  const built = memoize(build, { getCacheKey: (options) => JSON.stringify(options) });
  return (_, options) => built(options);
}

const formatsIn = memoize((locale: string) => {
  const pluralLocale = PLURAL_LOCALES[languageOf(locale) ?? 'en'];
  const formatters: Formatters = {
    getPluralRules: byOptions((options) => new Intl.PluralRules(pluralLocale, options)),
    getNumberFormat: byOptions((options) => new Intl.NumberFormat(locale, options)),
    getDateTimeFormat: byOptions((options) => new Intl.DateTimeFormat(locale, options)),
  };
  return memoize(
    (message: string) =>
      new IntlMessageFormat(message, locale, {}, { ignoreTag: true, formatters }),
  );
});

export function addCatalogue(language: Language, catalogue: Catalogue): void {
  // A new object, so that a table which was read before these texts came is built again.
  catalogues[language] = { ...catalogues[language], ...catalogue };
}

/** Where one English text has two meanings, a prefix tells them apart: "status::Open". */
export function withoutMeaning(message: string): string {
  return message.replace(/^[a-z ]+::/, '');
}

/** `t('{count, plural, one {# match} other {# matches}}', { count })`, in the current language. */
export function t(message: string, values?: TextValues): string {
  const translated = catalogues[currentLanguage()][message] || withoutMeaning(message);
  return values ? (formatsIn(currentLocale())(translated).format(values) as string) : translated;
}

/** A zod rule's message, which is translated when the rule is broken. */
export function tError(message: string, values?: TextValues): RuleMessage {
  return { error: () => t(message, values) };
}

/** A table of texts, such as the sports' names, whose entries are always in the current language. */
export function translatedTable<Table extends object>(build: () => Table): Table {
  const built = memoize((_: Catalogue) => build());
  const table = {} as Table;
  for (const key of Object.keys(build()) as (keyof Table)[]) {
    Object.defineProperty(table, key, {
      enumerable: true,
      get: () => built(catalogues[currentLanguage()])[key],
    });
  }
  return table;
}
