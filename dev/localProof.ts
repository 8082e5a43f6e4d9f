/** The test store's receipts. Its key is no secret, so only the dev server takes them. */
import type { SubscriptionPlan } from '@core/club';
import { sha256 } from 'js-sha256';

export interface LocalReceipt {
  subscriptionId: string;
  plan: SubscriptionPlan;
  expiresAt: Date;
  statedAt: Date;
}

const signatureOf = (content: string): string => sha256.hmac('letcord test store', content);

export function writeLocalProof(receipt: LocalReceipt): string {
  const content = JSON.stringify(receipt);
  return `${content}#${signatureOf(content)}`;
}

export function readLocalProof(proof: string): LocalReceipt | null {
  const [content, signature] = proof.split('#');
  if (signature !== signatureOf(content)) return null;
  const { expiresAt, statedAt, ...rest } = JSON.parse(content);
  return { ...rest, expiresAt: new Date(expiresAt), statedAt: new Date(statedAt) };
}
