export { default as NewAmericano } from './NewAmericanoScreen';
export { default as Americano } from './AmericanoScreen';
export { default as AmericanoPlayers } from './AmericanoPlayersScreen';
