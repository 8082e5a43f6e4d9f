export * from './counts';
export * from './guestPlaces';
export * from './lineUp';
export * from './record';
export * from './status';
export * from './transitions';
export * from './whyUnranked';
