import type { ScreenTable } from '@/navigation/types';
import DeleteChildScreen from './DeleteChildScreen';
import GuardianScreen from './GuardianScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Guardian: undefined;
    DeleteChild: { id: string };
  }
}

export const youthScreens = {
  // Public, so that the mailed link can explain itself before it asks for a sign-in.
  Guardian: {
    path: 'guardian',
    title: 'Guardian dashboard',
    access: 'public',
    screen: GuardianScreen,
  },
  DeleteChild: {
    path: 'guardian/children/:id/delete',
    title: 'Delete account',
    access: 'adult',
    screen: DeleteChildScreen,
  },
} satisfies ScreenTable;
