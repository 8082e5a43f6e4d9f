/** Gives each request, socket call and mail a language of its own. Anything else is in English. */
import {
  addCatalogue,
  LANGUAGES,
  readLocaleFrom,
  USUAL_LOCALES,
  type Language,
} from '@core/language';
import appInSpanish from '@core/language/catalogues/app.es.json';
import appInPortuguese from '@core/language/catalogues/app.pt.json';
import serverInSpanish from '@core/language/catalogues/server.es.json';
import serverInPortuguese from '@core/language/catalogues/server.pt.json';
import Negotiator from 'negotiator';
import { AsyncLocalStorage } from 'node:async_hooks';
import type { IncomingHttpHeaders } from 'node:http';

const current = new AsyncLocalStorage<Language>();

export function startTranslating(): void {
  addCatalogue('pt', { ...appInPortuguese, ...serverInPortuguese });
  addCatalogue('es', { ...appInSpanish, ...serverInSpanish });
  readLocaleFrom(() => USUAL_LOCALES[current.getStore() ?? 'en']);
}

export function inLanguage<Result>(language: Language, work: () => Result): Result {
  return current.run(language, work);
}

/** The one of ours that its `Accept-Language` likes best. */
export function acceptedLanguage(request: { headers: IncomingHttpHeaders }): Language {
  return (new Negotiator(request).language([...LANGUAGES]) as Language | undefined) ?? 'en';
}
