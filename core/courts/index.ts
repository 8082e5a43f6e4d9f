export * from './distance';
export * from './duplicates';
export * from './hours';
export * from './traits';
