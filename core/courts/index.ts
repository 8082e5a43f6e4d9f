export * from './distance';
export * from './duplicates';
export * from './hours';
export * from './mapLimits';
export * from './mapLink';
export * from './traits';
