export * from './classes';
export * from './contest';
export * from './formatWonLost';
export * from './points';
export * from './season';
