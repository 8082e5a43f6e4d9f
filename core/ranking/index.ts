export * from './classes';
export * from './points';
