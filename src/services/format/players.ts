import { t } from '@core/language';
import { formatLevel, PACE_NAMES, STYLE_NAMES, type Pace, type Style } from '@core/profile';
import { dotted } from './dotted';

/** "Level 3.5 · All-court · Medium". */
export function formatTraits({
  level,
  style,
  pace,
}: {
  level: number;
  style: Style | null;
  pace: Pace | null;
}): string {
  return dotted(
    t('Level {level}', { level: formatLevel(level) }),
    style && STYLE_NAMES[style],
    pace && PACE_NAMES[pace],
  );
}
