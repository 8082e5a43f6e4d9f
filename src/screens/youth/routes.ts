import { t } from '@core/language';
import type { ScreenTable } from '@/navigation/types';
import ChildChatScreen from './ChildChatScreen';
import ChildScreen, { type ChildView } from './ChildScreen';
import DeleteChildScreen from './DeleteChildScreen';
import GuardianScreen from './GuardianScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    Guardian: undefined;
    Child: { id: string; view?: ChildView };
    ChildChat: { id: string; threadId: string };
    DeleteChild: { id: string };
  }
}

export const youthScreens = {
  // Public, so that the mailed link can explain itself before it asks for a sign-in.
  Guardian: {
    path: 'guardian',
    title: () => t('Guardian dashboard'),
    access: 'public',
    screen: GuardianScreen,
  },
  Child: {
    path: 'guardian/children/:id',
    title: () => t('Activity'),
    access: 'adult',
    screen: ChildScreen,
  },
  ChildChat: {
    path: 'guardian/children/:id/chats/:threadId',
    title: () => t('Chat'),
    access: 'adult',
    screen: ChildChatScreen,
  },
  DeleteChild: {
    path: 'guardian/children/:id/delete',
    title: () => t('Delete account'),
    access: 'adult',
    screen: DeleteChildScreen,
  },
} satisfies ScreenTable;
