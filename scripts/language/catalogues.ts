/** The files of translations, and the English that each should hold. */
import { LANGUAGES, type Catalogue } from '@core/language';
import { compact, difference, uniq, without } from 'es-toolkit';
import { existsSync, readFileSync } from 'node:fs';
import { findMessages } from './findMessages';

export interface CatalogueFile {
  path: string;
  /** In the order of the source, so that a screen's texts stand together. */
  messages: string[];
  translations: Catalogue;
}

const messagesOf = (...folders: string[]): string[] =>
  uniq(compact(folders.flatMap(findMessages).map(({ message }) => message)));

export function readCatalogues(): CatalogueFile[] {
  const app = messagesOf('core', 'src');
  const server = difference(messagesOf('server'), app);
  return Object.entries({ app, server }).flatMap(([part, messages]) =>
    without(LANGUAGES, 'en').map((language) => {
      const path = `core/language/catalogues/${part}.${language}.json`;
      return {
        path,
        messages,
        translations: existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : {},
      };
    }),
  );
}
