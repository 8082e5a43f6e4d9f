export { ROTATION_LIMITS } from './checkRotation';
export * from './planMexicanoRound';
export * from './planRotation';
export * from './pointsTable';
export * from './sittingOut';
export type { Pairing, PlayedRound } from './types';
