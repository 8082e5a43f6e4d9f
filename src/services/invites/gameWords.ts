/** How an open match's places and rules are put into words. */
import type { Admission, Answer, GenderRule } from '@core/invites';
import { t, translatedTable } from '@core/language';
import { formatLevelRange } from '@core/profile';
import { compact } from 'es-toolkit/array';
import { formatTimeOfDay, formatWeekday } from '../format';
import type { OpenMatch } from './openMatch';

type Opening = OpenMatch['opening'];

export const ADMISSION_NAMES = translatedTable<Record<Admission, string>>(() => ({
  anyone: t('admission::Anyone'),
  approved: t('Players I approve'),
  invited: t('Only those I invite'),
}));

export const GENDER_RULE_NAMES = translatedTable<Record<GenderRule, string>>(() => ({
  any: t('Any gender'),
  women: t('Women only'),
  mixed: t('match::Mixed'),
}));

/** Empty for a match that has none. */
export const formatGenderRule = (rule: GenderRule): string =>
  rule === 'any' ? '' : GENDER_RULE_NAMES[rule];

/** "Every Tuesday at 19:00". */
export function formatWeekly({ weekday, time }: { weekday: number; time: string }): string {
  return t('Every {weekday} at {time}', {
    weekday: formatWeekday(weekday, 'long'),
    time: formatTimeOfDay(time),
  });
}

/** Such as "Level 3.0–4.0", "Every week" and "Women only". The range doesn't apply to a regular. */
export function gameTraits({ opening, me }: OpenMatch): string[] {
  return compact([
    !me?.isRegular && formatLevelRange(opening),
    opening.weekly && t('Every week'),
    formatGenderRule(opening.genderRule),
  ]);
}

export function formatRoom({ placesLeft, queueLength }: Opening): string {
  if (placesLeft > 0)
    return t('{count, plural, one {# place left} other {# places left}}', { count: placesLeft });
  return queueLength > 0 ? t('Full · {count} waiting', { count: queueLength }) : t('game::Full');
}

export function formatRequests(count: number): string {
  return t('{count, plural, one {# request to join} other {# requests to join}}', { count });
}

export function formatQueueNo(queueNo: number): string {
  return queueNo === 1
    ? t('You’re next on the waiting list')
    : t('You’re number {queueNo} on the waiting list', { queueNo });
}

export function answerOutcome(answer: Answer): string {
  if (answer === 'declined') return t('You’re out this time.');
  if (answer === 'requested') return t('The host has your request.');
  return answer === 'queued' ? t('You’re on the waiting list.') : t('invite::You’re in.');
}
