/** A name that an operator removed is stored in no language, and worded for each reader. */
import { readName, REMOVED_NAME } from '@core/api/texts';
import { t } from '@core/language';
import type { FoundText } from './findTexts';

/** Cheap, so that an answer without one needn't be searched by its schema. */
export function holdsRemovedName(value: unknown): boolean {
  if (Array.isArray(value)) return value.some(holdsRemovedName);
  return value instanceof Object
    ? Object.values(value).some(holdsRemovedName)
    : value === REMOVED_NAME;
}

export function wordRemovedNames(texts: FoundText[]): void {
  for (const { rule, holder, key } of texts) {
    if (holder[key] !== REMOVED_NAME) continue;
    if (rule.kind === 'guestName') holder[key] = t('Guest');
    if (rule.kind === 'name' && rule.of) holder[key] = readName(rule.of, REMOVED_NAME);
  }
}
