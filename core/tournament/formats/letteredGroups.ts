/** Groups of equal strength, in words. */
import { range } from 'es-toolkit/math';
import { t } from '../../language';
import { LARGEST_GROUP } from '../rules';
import type { FormatSettings } from './strategy';

const LETTERS = range(26).map((at) => String.fromCharCode(65 + at));

/** Group Z is followed by Group AA. */
export function groupLetter(group: number): string {
  const first = LETTERS[Math.floor(group / LETTERS.length) - 1] ?? '';
  return first + LETTERS[group % LETTERS.length];
}

export function groupName(group: number): string {
  return t('Group {letter}', { letter: groupLetter(group) });
}

export function describeGroupSize({ groupSize }: FormatSettings): string | false {
  return groupSize < LARGEST_GROUP && t('Groups of up to {size}', { size: groupSize });
}
