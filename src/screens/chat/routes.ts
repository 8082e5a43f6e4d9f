import { t } from '@core/language';
import type { ContestKind } from '@core/ranking';
import type { ScreenTable } from '@/navigation/types';

declare module '@/navigation/types' {
  interface ScreenParams {
    Chats: undefined;
    Chat: { id: string };
    ChatWith: { playerId: string } & Partial<ContestKind>;
    ProposeMatch: { playerId: string } & Partial<ContestKind>;
    BlockedPlayers: undefined;
  }
}

export const chatScreens = {
  Chats: { path: 'chats', title: () => t('Chats'), access: 'active' },
  Chat: { path: 'chats/:id', title: () => t('Chat'), access: 'active' },
  ChatWith: { path: 'chats/with/:playerId', title: () => t('Chat'), access: 'active' },
  ProposeMatch: {
    path: 'chats/with/:playerId/propose',
    title: () => t('Propose a match'),
    access: 'player',
  },
  BlockedPlayers: { path: 'blocked', title: () => t('Blocked players'), access: 'active' },
} satisfies ScreenTable;
