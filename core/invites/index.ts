export * from './formatNeed';
export * from './games';
export * from './limits';
export * from './links';
export * from './moves';
export * from './places';
export * from './status';
export * from './weekly';
