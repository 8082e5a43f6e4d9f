export * from './findBreaches';
export * from './fixturesToPlace';
export * from './freeSlots';
export * from './planOrderOfPlay';
export * from './shortfall';
export * from './types';
