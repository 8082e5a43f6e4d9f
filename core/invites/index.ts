export * from './formatNeed';
export * from './limits';
export * from './links';
export * from './moves';
export * from './status';
