/** Text for people is written in English where it is used, in ICU syntax, and looked up by that English. */
import { memoize } from 'es-toolkit/function';
import { IntlMessageFormat } from 'intl-messageformat';
import { currentLanguage } from './currentLocale';
import type { Language } from './languages';

export type Catalogue = Record<string, string>;
export type TextValues = Record<string, string | number | boolean>;
export type RuleMessage = { error: () => string };

const catalogues: Record<Language, Catalogue> = { en: {}, pt: {}, es: {} };

// Brazil's own rule gives "0 jogo", which nobody there says.
const PLURAL_LOCALES: Record<Language, string> = { en: 'en', pt: 'pt-PT', es: 'es' };

const formatsIn = memoize((language: Language) =>
  memoize(
    (message: string) =>
      new IntlMessageFormat(message, PLURAL_LOCALES[language], undefined, { ignoreTag: true }),
  ),
);

export function addCatalogue(language: Language, catalogue: Catalogue): void {
  Object.assign(catalogues[language], catalogue);
}

/** Where one English text has two meanings, a prefix tells them apart: "status::Open". */
export function withoutMeaning(message: string): string {
  return message.replace(/^[a-z ]+::/, '');
}

/** `t('{count, plural, one {# match} other {# matches}}', { count })`, in the current language. */
export function t(message: string, values?: TextValues): string {
  const language = currentLanguage();
  const translated = catalogues[language][message] || withoutMeaning(message);
  return values ? (formatsIn(language)(translated).format(values) as string) : translated;
}

/** A zod rule's message, which is translated when the rule is broken. */
export function tError(message: string, values?: TextValues): RuleMessage {
  return { error: () => t(message, values) };
}

/** A table of texts, such as the sports' names, whose entries are always in the current language. */
export function translatedTable<Table extends object>(build: () => Table): Table {
  const built = memoize((_: Language) => build());
  const table = {} as Table;
  for (const key of Object.keys(build()) as (keyof Table)[]) {
    Object.defineProperty(table, key, {
      enumerable: true,
      get: () => built(currentLanguage())[key],
    });
  }
  return table;
}
