import { STROKE_TYPES, type StrokeCounts, type StrokeType } from '@core/mirror/strokes';
import { counted } from '@core/text';
import { formatMinutes } from '../format/club';

export const STROKE_NAMES: Record<StrokeType, string> = {
  forehand: 'Forehand',
  backhand: 'Backhand',
  serve: 'Serve',
  volley: 'Volley',
};

/** "40 s", "12 min" or "1 h 05". */
export function formatDuration(ms: number): string {
  const seconds = Math.round(ms / 1000);
  return seconds < 60 ? `${seconds} s` : formatMinutes(Math.round(seconds / 60));
}

/** "21 forehands", "1 serve": those that were played. */
export function formatCounts(counts: StrokeCounts): string[] {
  return STROKE_TYPES.filter((type) => counts[type] > 0).map((type) => counted(counts[type], type));
}
