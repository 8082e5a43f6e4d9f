export { default as Player } from './PlayerScreen';
