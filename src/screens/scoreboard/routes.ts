import { t } from '@core/language';
import type { ScreenTable } from '@/navigation/types';
import ScoreboardLogScreen from './ScoreboardLogScreen';
import ScoreboardScreen from './ScoreboardScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Scoreboard: undefined;
    ScoreboardLog: undefined;
  }
}

export const scoreboardScreens = {
  Scoreboard: {
    path: 'scoreboard',
    title: () => t('Scoreboard'),
    // An organiser who doesn't play can keep a fixture's score.
    access: 'active',
    canTurn: true,
    screen: ScoreboardScreen,
  },
  ScoreboardLog: {
    path: 'scoreboard/log',
    title: () => t('Log match'),
    access: 'player',
    screen: ScoreboardLogScreen,
  },
} satisfies ScreenTable;
