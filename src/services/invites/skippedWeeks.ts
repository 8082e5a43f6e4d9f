/** How a weekly game's weeks off are put into words. */
import type { Weekly } from '@core/invites';
import { t } from '@core/language';
import type { Day } from '@core/time';
import type { Question } from '@/stores/prompts';
import { formatDay, formatDayWith } from '../format';

/** Empty when no week is skipped. */
export function formatSkipped({ skippedDays }: Weekly): string {
  const days = skippedDays.map((day) => formatDayWith(day, { day: 'numeric', month: 'short' }));
  return days.length > 0 ? t('No game on {days}', { days: days.join(', ') }) : '';
}

/** Before a week that is earlier than the coming one is played after all. */
export function restoreQuestion(weekly: Weekly, day: Day): Question {
  return {
    title: t('Play on {day} after all?', { day: formatDay(day) }),
    message: t('We’ll ask the regulars again. Any answers for {day} are cleared.', {
      day: formatDay(weekly.day),
    }),
    confirmLabel: t('Ask them'),
    isDestructive: false,
  };
}
