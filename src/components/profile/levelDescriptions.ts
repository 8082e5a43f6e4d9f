import { t, translatedTable } from '@core/language';

export const LEVEL_DESCRIPTIONS: Record<number, string> = translatedTable(() => ({
  1: t('I’m picking up a racket for the first time.'),
  1.5: t('I’m working on getting the ball over the net.'),
  2: t('I know the strokes, but rallies end quickly.'),
  2.5: t('I keep a slow rally going and can play points.'),
  3: t('I’m steady at medium pace, but can’t always aim.'),
  3.5: t('I aim most shots and am starting to come to the net.'),
  4: t('Both sides are reliable, and I build points on purpose.'),
  4.5: t('I use power and spin, and change plans to suit the opponent.'),
  5: t('I have a weapon, read the game and win club events.'),
  5.5: t('I hold my game under pressure in regional tournaments.'),
  6: t('I have trained for national competition.'),
  6.5: t('I compete nationally, or on the lower professional tours.'),
  7: t('I play for a living.'),
}));
