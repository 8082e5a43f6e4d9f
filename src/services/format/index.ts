export * from './dates';
export * from './players';
