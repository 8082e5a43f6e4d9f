import { t } from '@core/language';
import type { ScreenTable } from '@/navigation/types';

declare module '@/navigation/types' {
  interface ScreenParams {
    Operator: undefined;
    ReportQueue: undefined;
    ReportCase: { id: string };
    Appeals: undefined;
    CourtClaims: undefined;
    AccountCase: { id: string };
    AccountMatches: { id: string };
    HandCourt: { id: string };
    ActionLog: undefined;
  }
}

const access = 'operator';

export const moderationScreens = {
  Operator: { path: 'operator', title: () => t('Operator'), access },
  ReportQueue: { path: 'operator/reports', title: () => t('Reports'), access },
  ReportCase: { path: 'operator/reports/:id', title: () => t('noun::Report'), access },
  Appeals: { path: 'operator/appeals', title: () => t('Appeals'), access },
  CourtClaims: { path: 'operator/court-claims', title: () => t('Court claims'), access },
  AccountCase: { path: 'operator/accounts/:id', title: () => t('Account'), access },
  AccountMatches: {
    path: 'operator/accounts/:id/matches',
    title: () => t('Their matches'),
    access,
  },
  HandCourt: { path: 'operator/accounts/:id/court', title: () => t('Hand over a court'), access },
  ActionLog: { path: 'operator/log', title: () => t('Action log'), access },
} satisfies ScreenTable;
