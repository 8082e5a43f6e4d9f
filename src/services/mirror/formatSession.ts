import { t, translatedTable } from '@core/language';
import { STROKE_TYPES, type StrokeCounts, type StrokeType } from '@core/mirror/strokes';
import { formatMinutes } from '../format/club';

export const STROKE_NAMES: Record<StrokeType, string> = translatedTable(() => ({
  forehand: t('stroke::Forehand'),
  backhand: t('stroke::Backhand'),
  serve: t('stroke::Serve'),
  volley: t('stroke::Volley'),
}));

/** "40 s", "12 min" or "1 h 05". */
export function formatDuration(ms: number): string {
  const seconds = Math.round(ms / 1000);
  return seconds < 60 ? `${seconds} s` : formatMinutes(Math.round(seconds / 60));
}

export function formatStrokeTotal(count: number): string {
  return t('{count, plural, one {# stroke} other {# strokes}}', { count });
}

export function formatStrokeCount(type: StrokeType, count: number): string {
  switch (type) {
    case 'forehand':
      return t('{count, plural, one {# forehand} other {# forehands}}', { count });
    case 'backhand':
      return t('{count, plural, one {# backhand} other {# backhands}}', { count });
    case 'serve':
      return t('{count, plural, one {# serve} other {# serves}}', { count });
    case 'volley':
      return t('{count, plural, one {# volley} other {# volleys}}', { count });
  }
}

/** "21 forehands", "1 serve": those that were played. */
export function formatCounts(counts: StrokeCounts): string[] {
  return STROKE_TYPES.filter((type) => counts[type] > 0).map((type) =>
    formatStrokeCount(type, counts[type]),
  );
}
