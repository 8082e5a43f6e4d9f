/** Hermes has no `Intl.ListFormat`. */
import { t } from './translate';

const parts = (items: string[]) => ({ first: items.slice(0, -1).join(', '), last: items.at(-1)! });

/** "Ana, Rui and Bea". */
export function listAll(items: string[]): string {
  return items.length > 1 ? t('{first} and {last}', parts(items)) : items.join();
}

/** "Ana or Rui". */
export function listAny(items: string[]): string {
  return items.length > 1 ? t('{first} or {last}', parts(items)) : items.join();
}
