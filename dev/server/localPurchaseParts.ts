import type { PurchaseCheck } from '@server/club/membership/purchaseCheck';
import type { Parts } from '@server/parts';
import { readLocalProof } from '../localProof';

const checkPurchase: PurchaseCheck = async (proof) => readLocalProof(proof);

export const localPurchaseParts: Partial<Parts> = { checkPurchase };
