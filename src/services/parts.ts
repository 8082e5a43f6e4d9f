import type { Billing } from './billing/billing';
import type { HealthStore } from './health/healthStore';
import type { Push } from './push/types';
import type { StoreAge } from './storeAge/types';

/** The outside world, as an entry point hands it in. */
export interface AppParts {
  /** The server's address; empty where the server serves the app itself. */
  apiUrl: string;
  /** Without one the app sells nothing. */
  billing?: Billing;
  healthStore?: HealthStore;
  push?: Push;
  storeAge?: StoreAge;
}

let parts: AppParts;

export function handInParts(given: AppParts): void {
  parts = given;
}

export function appParts(): AppParts {
  return parts;
}
