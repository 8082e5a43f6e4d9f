import type { HealthStore } from './healthStore';

/** A browser has none. It shows what a phone has synced. */
export const platformHealthStore: HealthStore | undefined = undefined;
