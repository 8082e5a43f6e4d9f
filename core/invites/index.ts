export * from './limits';
export * from './moves';
export * from './status';
