export * from './measureLevels';
export * from './readStrength';
