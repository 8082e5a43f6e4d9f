/** What a person is told when a rule that has no sentence of its own is broken. */
import { isNil } from 'es-toolkit/predicate/isNil';
import type { z } from 'zod';
import { currentLocale, t, translatedTable } from '../language';

type Issue = z.core.$ZodRawIssue;
type IssueOf<Code> = Extract<Issue, { code: Code }>;

const notFilledIn = (): string => t('Fill this in.');
const anythingElse = (): string => t('Check this value.');

const BY_TYPE: Record<string, string> = translatedTable(() => ({
  number: t('Enter a number.'),
  int: t('Enter a whole number.'),
  boolean: t('Choose yes or no.'),
}));

const BY_FORMAT: Record<string, string> = translatedTable(() => ({
  email: t('Check this e-mail address.'),
  url: t('Check this web address.'),
  date: t('Choose a date.'),
  time: t('Choose a time.'),
  datetime: t('Choose a date and time.'),
}));

const written = (number: number | bigint): string => Number(number).toLocaleString(currentLocale());

function tooBig({ origin, maximum, inclusive }: IssueOf<'too_big'>): string {
  const most = written(maximum);
  if (origin === 'string') return t('Use at most {most} characters.', { most });
  if (origin === 'array') return t('That’s too many. There is room for {most}.', { most });
  if (maximum >= 2 ** 31 - 1) return t('That number is too large.');
  return inclusive ? t('Enter {most} or less.', { most }) : t('Enter less than {most}.', { most });
}

function tooSmall({ origin, minimum, inclusive }: IssueOf<'too_small'>): string {
  const least = written(minimum);
  if (origin === 'string')
    return minimum > 1 ? t('Use at least {least} characters.', { least }) : notFilledIn();
  if (origin === 'array') return t('Add at least {least}.', { least });
  if (minimum <= -(2 ** 31)) return t('That number is too small.');
  return inclusive
    ? t('Enter {least} or more.', { least })
    : t('Enter more than {least}.', { least });
}

export function issueText(issue: Issue): string {
  switch (issue.code) {
    case 'too_big':
      return tooBig(issue);
    case 'too_small':
      return tooSmall(issue);
    case 'not_multiple_of':
      return t('Use steps of {step}.', { step: written(issue.divisor) });
    case 'invalid_value':
      return t('Choose one of the options.');
    case 'invalid_format':
      return BY_FORMAT[issue.format] ?? anythingElse();
    case 'invalid_type':
      return BY_TYPE[issue.expected] ?? (isNil(issue.input) ? notFilledIn() : anythingElse());
    default:
      return anythingElse();
  }
}
