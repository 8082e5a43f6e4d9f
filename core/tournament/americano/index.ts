export * from '../formats/rotating';
export * from './changeAmericano';
export * from './progress';
export * from './readNames';
export * from './rules';
export * from './startAmericano';
export type * from './types';
export * from './viewTable';
