import { t } from '@core/language';
import type { ContestKind } from '@core/ranking';
import type { ScreenTable } from '@/navigation/types';
import BlockedPlayersScreen from './BlockedPlayersScreen';
import ChatScreen from './ChatScreen';
import ChatsScreen from './ChatsScreen';
import ChatWithScreen from './ChatWithScreen';
import ProposeMatchScreen from './ProposeMatchScreen';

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
  Chats: { path: 'chats', title: () => t('Chats'), access: 'active', screen: ChatsScreen },
  Chat: { path: 'chats/:id', title: () => t('Chat'), access: 'active', screen: ChatScreen },
  ChatWith: {
    path: 'chats/with/:playerId',
    title: () => t('Chat'),
    access: 'active',
    screen: ChatWithScreen,
  },
  ProposeMatch: {
    path: 'chats/with/:playerId/propose',
    title: () => t('Propose a match'),
    access: 'player',
    screen: ProposeMatchScreen,
  },
  BlockedPlayers: {
    path: 'blocked',
    title: () => t('Blocked players'),
    access: 'active',
    screen: BlockedPlayersScreen,
  },
} satisfies ScreenTable;
