import type { Catalogue, Language } from '@core/language';

/** A phone has the whole catalogue at hand. */
export async function firstTexts(_language: Language): Promise<Catalogue | undefined> {
  return undefined;
}
