import { t } from '@core/language';
import type { ScreenTable } from '@/navigation/types';
import type { ChildView } from './ChildScreen';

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
  Guardian: { path: 'guardian', title: () => t('Guardian dashboard'), access: 'public' },
  Child: { path: 'guardian/children/:id', title: () => t('Activity'), access: 'adult' },
  ChildChat: {
    path: 'guardian/children/:id/chats/:threadId',
    title: () => t('Chat'),
    access: 'adult',
  },
  DeleteChild: {
    path: 'guardian/children/:id/delete',
    title: () => t('Delete account'),
    access: 'adult',
  },
} satisfies ScreenTable;
