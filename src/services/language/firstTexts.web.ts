import type { Catalogue, Language } from '@core/language';

/** The part of a catalogue that the first script uses, which the build cuts out and names in the page. */
export async function firstTexts(language: Language): Promise<Catalogue | undefined> {
  const named = document.querySelector<HTMLMetaElement>(`meta[name=first-texts-${language}]`);
  // A service worker has the whole catalogue at hand.
  if (!named || navigator.serviceWorker?.controller) return undefined;
  return fetch(named.content)
    .then((answer) => (answer.ok ? answer.json() : undefined))
    .catch(() => undefined);
}
