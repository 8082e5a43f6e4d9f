import { foldForSearch } from '../text';
import { metresBetween, type Place } from './distance';

/** Two pins this close are on the same grounds, whatever their names. */
const SAME_GROUNDS_METRES = 150;
/** A pin placed by hand can be this far off. */
export const SAME_NAME_METRES = 2000;

const COMMON_WORD =
  /^(the|and|courts?|clube?|cent(re|er|ro)|tenn?is|padel|beach|sports?|park|academy|arena|municipal|.{1,2})$/;

const distinctiveWords = (name: string): string[] =>
  foldForSearch(name)
    .split(' ')
    .filter((word) => word && !COMMON_WORD.test(word));

interface Listing {
  name: string;
  pin: Place;
}

export function isLikelyDuplicate(a: Listing, b: Listing): boolean {
  const metres = metresBetween(a.pin, b.pin);
  if (metres > SAME_NAME_METRES) return false;
  if (metres <= SAME_GROUNDS_METRES || foldForSearch(a.name) === foldForSearch(b.name)) return true;
  const words = distinctiveWords(b.name);
  return distinctiveWords(a.name).some((word) => words.includes(word));
}
