import type { HistoryFilter } from '@core/api/matchHistory';
import { t } from '@core/language';
import type { ScreenTable } from '@/navigation/types';
import type { LogLink } from '@/services/matches/openLog';

declare module '@/navigation/types' {
  interface ScreenParams {
    LogMatch: Partial<Record<keyof LogLink, string>> | undefined;
    UnsentMatch: { id: string };
    Match: { id: string };
    EditMatch: { id: string };
    History: HistoryFilter | undefined;
  }
}

export const matchesScreens = {
  LogMatch: { path: 'log', title: () => t('Log match'), access: 'player' },
  UnsentMatch: { path: 'log/:id', title: () => t('Log match'), access: 'player' },
  Match: { path: 'matches/:id', title: () => t('Match'), access: 'active' },
  EditMatch: { path: 'matches/:id/edit', title: () => t('Edit match'), access: 'player' },
  History: { path: 'history', title: () => t('History'), access: 'player' },
} satisfies ScreenTable;
