import { t } from '@core/language';
import type { ScreenTable } from '@/navigation/types';
import AccountCaseScreen from './AccountCaseScreen';
import AccountMatchesScreen from './AccountMatchesScreen';
import ActionLogScreen from './ActionLogScreen';
import AppealsScreen from './AppealsScreen';
import CourtClaimsScreen from './CourtClaimsScreen';
import HandCourtScreen from './HandCourtScreen';
import OperatorScreen from './OperatorScreen';
import ReportCaseScreen from './ReportCaseScreen';
import ReportQueueScreen from './ReportQueueScreen';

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
  Operator: { path: 'operator', title: () => t('Operator'), access, screen: OperatorScreen },
  ReportQueue: {
    path: 'operator/reports',
    title: () => t('Reports'),
    access,
    screen: ReportQueueScreen,
  },
  ReportCase: {
    path: 'operator/reports/:id',
    title: () => t('noun::Report'),
    access,
    screen: ReportCaseScreen,
  },
  Appeals: { path: 'operator/appeals', title: () => t('Appeals'), access, screen: AppealsScreen },
  CourtClaims: {
    path: 'operator/court-claims',
    title: () => t('Court claims'),
    access,
    screen: CourtClaimsScreen,
  },
  AccountCase: {
    path: 'operator/accounts/:id',
    title: () => t('Account'),
    access,
    screen: AccountCaseScreen,
  },
  AccountMatches: {
    path: 'operator/accounts/:id/matches',
    title: () => t('Their matches'),
    access,
    screen: AccountMatchesScreen,
  },
  HandCourt: {
    path: 'operator/accounts/:id/court',
    title: () => t('Hand over a court'),
    access,
    screen: HandCourtScreen,
  },
  ActionLog: {
    path: 'operator/log',
    title: () => t('Action log'),
    access,
    screen: ActionLogScreen,
  },
} satisfies ScreenTable;
