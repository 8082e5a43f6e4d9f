export * from './counts';
export * from './lineUp';
export * from './record';
export * from './status';
export * from './transitions';
export * from './whyUnranked';
