export * from './membership';
export * from './offers';
