import { t } from '@core/language';
import type { ScreenTable } from '@/navigation/types';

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
  },
  ScoreboardLog: { path: 'scoreboard/log', title: () => t('Log match'), access: 'player' },
} satisfies ScreenTable;
