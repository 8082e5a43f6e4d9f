export * from './dates';
export * from './dotted';
export * from './players';
