/** Carries the store's proofs to the server, which alone decides who is a member. */
import { clubApi, type Membership } from '@core/api/club/membership';
import { Refusal } from '@core/api/errors';
import { joiningClosedText, type SubscriptionPlan } from '@core/club';
import { t } from '@core/language';
import { toast } from '@/stores/prompts';
import { usePurchases, purchasesRestored } from '@/stores/purchases';
import { call } from '../api/client';
import { appParts } from '../parts';
import type { Billing } from './billing';

function note(list: 'waiting' | 'refused', buyerId: string, value: string | undefined): void {
  usePurchases.setState((lists) => ({ [list]: { ...lists[list], [buyerId]: value } }));
}

/** The server has judged the proof itself, so sending it again can't help. */
const isRejection = (error: unknown): error is Refusal =>
  error instanceof Refusal && ['invalid', 'conflict'].includes(error.code);

async function redeem(buyerId: string, proof: string): Promise<Membership> {
  const membership = await call(clubApi.redeem, { body: { proof } });
  if (membership.state === 'active') note('refused', buyerId, undefined);
  return membership;
}

/** Keeps the proof on the device until the server has judged it, and then the reason for a refusal. */
async function deliver(buyerId: string, proof: string): Promise<'joined' | 'refused'> {
  note('waiting', buyerId, proof);
  const outcome = await redeem(buyerId, proof).then(
    () => 'joined' as const,
    (error: unknown) => {
      if (!isRejection(error)) throw error;
      note('refused', buyerId, error.reason);
      return 'refused' as const;
    },
  );
  note('waiting', buyerId, undefined);
  return outcome;
}

/** Nobody is sent to pay unless the server is there to honour it. */
async function requireBilling(): Promise<Billing> {
  const { billing } = appParts();
  const { checksPurchases } = await call(clubApi.standing, {}).catch((error: unknown) => {
    if (!(error instanceof Refusal && error.code === 'unavailable')) throw error;
    throw new Refusal('unavailable', t('Purchases need a connection. Nothing was charged.'));
  });
  if (!billing || !checksPurchases) throw new Refusal('forbidden', joiningClosedText());
  return billing;
}

/** Paying would renew a subscription that is another account's, so the server's refusal must come first. */
async function requireOwnSubscription(billing: Billing): Promise<void> {
  const held = await billing.status();
  if (!held) return;
  await call(clubApi.redeem, { body: { proof: held.proof } }).catch((error: unknown) => {
    // An old proof that the store has forgotten is no reason not to buy.
    if (!(error instanceof Refusal && error.code === 'invalid')) throw error;
  });
}

export async function buyPlan(
  buyerId: string,
  plan: SubscriptionPlan,
): Promise<'joined' | 'waiting' | 'refused' | 'cancelled'> {
  const billing = await requireBilling();
  await requireOwnSubscription(billing);
  const result = await billing.purchase(plan);
  if (result.outcome === 'cancelled') return 'cancelled';
  if (result.outcome === 'failed')
    throw new Refusal('invalid', `${result.reason} ${t('Nothing was charged.')}`);
  return deliver(buyerId, result.subscription.proof).catch(() => 'waiting');
}

export async function restorePurchase(buyerId: string): Promise<Membership> {
  const billing = await requireBilling();
  const subscription = await billing.restore();
  if (!subscription)
    throw new Refusal('not_found', t('The store has no Club purchase for this store account.'));
  return redeem(buyerId, subscription.proof);
}

let lastOffered: string | undefined;

/** Sends a proof that is still waiting, or else one that is new in the store: a renewal, or a purchase cut short. */
export async function catchUpWithStore(accountId: string): Promise<void> {
  await purchasesRestored;
  const { waiting } = usePurchases.getState();
  if (waiting[accountId]) {
    const outcome = await deliver(accountId, waiting[accountId]);
    toast(
      outcome === 'joined'
        ? t('Welcome to the Club.')
        : t('Your purchase wasn’t accepted. The Club’s page says why.'),
    );
  } else {
    const subscription = await appParts().billing?.status();
    const isAnothers = Object.values(waiting).some(Boolean);
    const offer = `${accountId} ${subscription?.proof}`;
    if (!subscription || isAnothers || offer === lastOffered) return;
    await redeem(accountId, subscription.proof).catch((error: unknown) => {
      // On a shared phone the store's subscription may be another account's.
      if (!isRejection(error)) throw error;
    });
    lastOffered = offer;
  }
}
