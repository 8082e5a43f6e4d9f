export * from './levels';
export * from './traits';
export * from './slots';
