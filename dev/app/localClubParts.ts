import { platformHealthStore } from '@/services/health/platformHealthStore';
import type { AppParts } from '@/services/parts';
import { localBilling } from './localBilling';
import { localHealthStore } from './localHealthStore';

export const localClubParts: Partial<AppParts> = {
  billing: localBilling,
  healthStore: platformHealthStore ?? localHealthStore,
};
