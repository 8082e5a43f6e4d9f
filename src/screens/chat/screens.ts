export { default as Chats } from './ChatsScreen';
export { default as Chat } from './ChatScreen';
export { default as ChatWith } from './ChatWithScreen';
export { default as ProposeMatch } from './ProposeMatchScreen';
export { default as BlockedPlayers } from './BlockedPlayersScreen';
