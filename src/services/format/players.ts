import type { Person } from '@core/api/fields';
import { t } from '@core/language';
import { formatLevel, PACE_NAMES, STYLE_NAMES, type Pace, type Style } from '@core/profile';
import { firstName } from '@core/text';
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

/** A stand-in such as "Former user" has no first name. */
export const callName = ({ id, name }: Person): string => (id ? firstName(name) : name);
