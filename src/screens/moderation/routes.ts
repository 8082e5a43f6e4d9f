import type { ScreenTable } from '@/navigation/types';
import AccountCaseScreen from './AccountCaseScreen';
import ActionLogScreen from './ActionLogScreen';
import AppealsScreen from './AppealsScreen';
import OperatorScreen from './OperatorScreen';
import ReportCaseScreen from './ReportCaseScreen';
import ReportQueueScreen from './ReportQueueScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Operator: undefined;
    ReportQueue: undefined;
    ReportCase: { id: string };
    Appeals: undefined;
    AccountCase: { id: string };
    ActionLog: undefined;
  }
}

const access = 'operator';

export const moderationScreens = {
  Operator: { path: 'operator', title: 'Operator', access, screen: OperatorScreen },
  ReportQueue: { path: 'operator/reports', title: 'Reports', access, screen: ReportQueueScreen },
  ReportCase: { path: 'operator/reports/:id', title: 'Report', access, screen: ReportCaseScreen },
  Appeals: { path: 'operator/appeals', title: 'Appeals', access, screen: AppealsScreen },
  AccountCase: {
    path: 'operator/accounts/:id',
    title: 'Account',
    access,
    screen: AccountCaseScreen,
  },
  ActionLog: { path: 'operator/log', title: 'Action log', access, screen: ActionLogScreen },
} satisfies ScreenTable;
