export * from './gift';
export * from './membership';
export * from './offers';
