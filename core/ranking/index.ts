export * from './classes';
export * from './contest';
export * from './points';
export * from './season';
