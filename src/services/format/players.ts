import { PACE_NAMES, STYLE_NAMES, type Pace, type Style } from '@core/profile';

/** Joins the parts that are there with a middle dot. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatLevel(level: number): string {
  return level.toFixed(1);
}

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
    `Level ${formatLevel(level)}`,
    style && STYLE_NAMES[style],
    pace && PACE_NAMES[pace],
  );
}
