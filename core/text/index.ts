import { deburr } from 'es-toolkit/string/deburr';

/** Text as it is compared in a search: no case, accents or punctuation. */
export function foldForSearch(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}

/** The folded words of a search. None holds anything that SQL would read as a wildcard or as syntax. */
export function searchTerms(text: string): string[] {
  return foldForSearch(text).split(' ').filter(Boolean);
}

const wordsOf = (name: string): string[] => name.trim().split(/\s+/);
const initialOf = (word: string): string => ([...word][0] ?? '').toUpperCase();

export function firstName(name: string): string {
  return wordsOf(name)[0];
}

/** "Marta dos Reis" gives "MR". */
export function initials(name: string): string {
  const [first, ...rest] = wordsOf(name);
  return [first, ...rest.slice(-1)].map(initialOf).join('');
}

/** "Marta dos Reis" gives "M.R.", and so does "M.R." itself. Only letters count. */
export function dottedInitials(name: string): string {
  return initials(name.replaceAll('.', ' ').replace(/[^\p{L}\s]/gu, '')).replace(/./gu, '$&.');
}

/** "Marta dos Reis" gives "Marta R.". */
export function shortName(name: string): string {
  const [first, ...rest] = wordsOf(name);
  return [first, ...rest.slice(-1).map((last) => `${initialOf(last)}.`)].join(' ');
}

/** A guest, or a stand-in such as "Former user", has no id. */
interface Named {
  id: string | null;
  name: string;
}

/**
 * What someone is called on court: the shortest of "Bruno", "Bruno A." and "Bruno Alves" that fits
 * nobody else there. A name without an account stays whole.
 */
export function callName({ id, name }: Named, among: readonly Named[] = []): string {
  if (!id) return name;
  const others = among.filter((other) => other.id !== id);
  const shorten = [firstName, shortName].find((form) =>
    others.every((other) => foldForSearch(form(other.name)) !== foldForSearch(form(name))),
  );
  return shorten?.(name) ?? name;
}

/** Tells these people apart from each other, and from any `others` who are named near them. */
export function callNames(people: readonly Named[], others: readonly Named[] = []): string[] {
  return people.map((person) => callName(person, [...people, ...others]));
}
