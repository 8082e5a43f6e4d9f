import type { StoreAge } from './types';

/** A browser has no store. The library would answer "18 or over" here, whoever asks. */
export const deviceStoreAge: StoreAge | undefined = undefined;
