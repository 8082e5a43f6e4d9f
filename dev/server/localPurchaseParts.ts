import type { Parts } from '@server/parts';

export const localPurchaseParts: Partial<Parts> = {};
