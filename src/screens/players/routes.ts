import { t } from '@core/language';
import type { Discipline, Sport } from '@core/profile';
import type { ScreenTable } from '@/navigation/types';

declare module '@/navigation/types' {
  interface ScreenParams {
    Player: { id: string; sport?: Sport; discipline?: Discipline };
  }
}

export const playersScreens = {
  Player: { path: 'players/:id', title: () => t('Player'), access: 'active' },
} satisfies ScreenTable;
