/** What a person is told when a rule that has no sentence of its own is broken. */
import { isNil } from 'es-toolkit';
import type { z } from 'zod';
import { t } from '../language';

type Issue = z.core.$ZodRawIssue;
type IssueOf<Code> = Extract<Issue, { code: Code }>;

const NOT_FILLED_IN = 'Fill this in.';
const ANYTHING_ELSE = 'Check this value.';

const BY_TYPE: Record<string, string> = {
  number: 'Enter a number.',
  int: 'Enter a whole number.',
  boolean: 'Choose yes or no.',
};

const BY_FORMAT: Record<string, string> = {
  email: 'Check this e-mail address.',
  url: 'Check this web address.',
  date: 'Choose a date.',
  time: 'Choose a time.',
  datetime: 'Choose a date and time.',
};

const written = (number: number | bigint): string => Number(number).toLocaleString('en');

function tooBig({ origin, maximum, inclusive }: IssueOf<'too_big'>): string {
  const most = written(maximum);
  if (origin === 'string') return `Use at most ${most} characters.`;
  if (origin === 'array') return `That’s too many. There is room for ${most}.`;
  if (maximum >= 2 ** 31 - 1) return t('That number is too large.');
  return inclusive ? `Enter ${most} or less.` : `Enter less than ${most}.`;
}

function tooSmall({ origin, minimum, inclusive }: IssueOf<'too_small'>): string {
  const least = written(minimum);
  if (origin === 'string') return minimum > 1 ? `Use at least ${least} characters.` : NOT_FILLED_IN;
  if (origin === 'array') return `Add at least ${least}.`;
  if (minimum <= -(2 ** 31)) return t('That number is too small.');
  return inclusive ? `Enter ${least} or more.` : `Enter more than ${least}.`;
}

export function issueText(issue: Issue): string {
  switch (issue.code) {
    case 'too_big':
      return tooBig(issue);
    case 'too_small':
      return tooSmall(issue);
    case 'not_multiple_of':
      return `Use steps of ${issue.divisor}.`;
    case 'invalid_value':
      return t('Choose one of the options.');
    case 'invalid_format':
      return BY_FORMAT[issue.format] ?? ANYTHING_ELSE;
    case 'invalid_type':
      return BY_TYPE[issue.expected] ?? (isNil(issue.input) ? NOT_FILLED_IN : ANYTHING_ELSE);
    default:
      return ANYTHING_ELSE;
  }
}
