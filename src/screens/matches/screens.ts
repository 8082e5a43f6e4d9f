export { default as LogMatch } from './LogMatchScreen';
export { default as UnsentMatch } from './UnsentMatchScreen';
export { default as Match } from './MatchScreen';
export { default as EditMatch } from './EditMatchScreen';
export { default as History } from './HistoryScreen';
