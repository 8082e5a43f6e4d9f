export * from './findBreaches';
export * from './fixturesToPlace';
export * from './freeStarts';
export * from './limits';
export * from './minutes';
export * from './planOrderOfPlay';
export * from './shortfall';
export * from './types';
