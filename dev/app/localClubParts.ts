import type { AppParts } from '@/services/parts';
import { localBilling } from './localBilling';

export const localClubParts: Partial<AppParts> = { billing: localBilling };
