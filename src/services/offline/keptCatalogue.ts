/** Runs in the service worker, and keeps the catalogue of the language in use and no other. */
import type { Language } from '@core/language';

/** This release's script for each language that has one. */
export type CatalogueFiles = Partial<Record<Language, string>>;

const cacheOf = (language: string): string => `catalogue-${language}`;

/** A language's cache is there for as long as it is in use, which tells the next release what to fetch. */
async function inUse(files: CatalogueFiles): Promise<{ cache: Cache; file: string } | undefined> {
  for (const [language, file] of Object.entries(files)) {
    if (await caches.has(cacheOf(language)))
      return { cache: await caches.open(cacheOf(language)), file };
  }
}

export async function saveCatalogue(files: CatalogueFiles): Promise<void> {
  const used = await inUse(files);
  if (used && !(await used.cache.match(used.file))) await used.cache.add(used.file);
}

export async function dropOlderCatalogues(files: CatalogueFiles): Promise<void> {
  const used = await inUse(files);
  if (!used) return;
  for (const saved of await used.cache.keys()) {
    if (!saved.url.endsWith(used.file)) await used.cache.delete(saved);
  }
}

export async function switchCatalogue(files: CatalogueFiles, chosen: Language): Promise<void> {
  for (const language of Object.keys(files)) {
    await (language === chosen ? caches.open(cacheOf(language)) : caches.delete(cacheOf(language)));
  }
  await saveCatalogue(files);
}
