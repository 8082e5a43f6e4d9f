export * from './readStrength';
export * from './strength';
