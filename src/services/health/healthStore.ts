import type { HealthSamples } from '@core/health';

/** Where a phone keeps what it and its watch have measured. */
export interface HealthStore {
  name: string;
  /** Shows the platform's own permission sheet. Rejects with a `Refusal` if nothing may be read. */
  requestAccess: () => Promise<void>;
  /** Whatever may be read; a kind that wasn't allowed comes back empty. */
  read: (from: Date, to: Date) => Promise<HealthSamples>;
}
