import { t, translatedTable } from '@core/language';
import type { Trouble } from '@core/mirror/trouble';
import { formatDuration } from './formatSession';

/** The title is short enough to be set large, and to fit on a watch. */
export const TROUBLE_WARNINGS = translatedTable(
  (): Record<Trouble, { title: string; advice: string; spoken: string }> => ({
    slow: {
      title: t('Phone too busy'),
      advice: t(
        'Strokes may be missed. Close other apps, turn off battery saving and keep the phone in the shade.',
      ),
      spoken: t('The phone is too busy, and may miss strokes.'),
    },
    unseen: {
      title: t('Can’t see you'),
      advice: t('Step into the picture, or move the phone back until it shows you head to toe.'),
      spoken: t('I can’t see you. Step into the picture.'),
    },
    noPicture: {
      title: t('No picture'),
      advice: t('Close any other app that uses the camera, then pause and resume.'),
      spoken: t('The camera gives no picture, so I can’t count.'),
    },
  }),
);

const SUMMARY_NOTES: Record<Trouble, (time: string) => string> = {
  slow: (time) =>
    t(
      'For {time} the phone couldn’t keep up, so this count may be low. Next time close other apps, turn off battery saving and keep it in the shade.',
      { time },
    ),
  unseen: (time) =>
    t(
      'For {time} the mirror couldn’t see you, so this count may be low. Next time set the phone farther back, and tap where you’ll stand.',
      { time },
    ),
  noPicture: (time) =>
    t(
      'For {time} the camera gave no picture, so this count may be low. Next time close any other app that uses it.',
      { time },
    ),
};

export function formatTrouble(trouble: Trouble, ms: number): string {
  return SUMMARY_NOTES[trouble](formatDuration(ms));
}
