/**
 * Every screen but Welcome and Players, by the name of its route. They are one script, since the
 * bundler adds whatever two later scripts share to the first load, and the areas share much.
 */
export * from '../accounts/screens';
export * from '../americanos/screens';
export * from '../chat/screens';
export * from '../club/groups/screens';
export * from '../club/operator/screens';
export * from '../club/screens';
export * from '../courts/screens';
export * from '../invites/screens';
export * from '../legal/screens';
export * from '../links/screens';
export * from '../matches/screens';
export * from '../mirror/screens';
export * from '../moderation/screens';
export * from '../players/screens';
export * from '../privacy/screens';
export * from '../profile/screens';
export * from '../scoreboard/screens';
export * from '../tournaments/screens';
export * from '../youth/screens';
export { default as NotFound } from './NotFoundScreen';

export { default as Courts } from '../courts/CourtsScreen';
export { default as Tournaments } from '../tournaments/TournamentsScreen';
export { default as Ranking } from '../ranking/RankingScreen';
export { default as Profile } from '../profile/ProfileScreen';

export { default as AccountOnHold } from '../youth/AccountOnHoldScreen';
export { default as FirstRun } from '../profile/FirstRunScreen';
export { default as Paywall } from '../club/PaywallScreen';
