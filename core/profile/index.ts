export * from './traits';
export * from './slots';
