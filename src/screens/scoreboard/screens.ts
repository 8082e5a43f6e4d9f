export { default as Scoreboard } from './ScoreboardScreen';
export { default as ScoreboardLog } from './ScoreboardLogScreen';
