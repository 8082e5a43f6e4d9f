import { clubApi } from '@core/api/club/membership';
import type { SubscriptionPlan } from '@core/club';
import { t } from '@core/language';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount, useServerData, useTask, type Runnable } from '..';
import { reasonFor } from '@/services/api/reasonFor';
import type { PlanOffer } from '@/services/billing/billing';
import { buyPlan, restorePurchase } from '@/services/billing/purchases';
import { feelConfirmed } from '@/services/device/haptics';
import { appParts } from '@/services/parts';
import { toast } from '@/stores/prompts';
import { usePurchases } from '@/stores/purchases';

interface Checkout {
  /** Whether this app has a store, and its server a way to check a purchase. */
  isOpen: boolean;
  /** Paid for, and not yet taken by the server. */
  isWaiting: boolean;
  /** Why the server turned down the last purchase. */
  refusal: string | undefined;
  plans: UseQueryResult<PlanOffer[]>;
  /** The plan to offer first: the one held before, if any. */
  usualPlan: SubscriptionPlan;
  buy: Runnable<SubscriptionPlan>;
  restore: Runnable<void>;
  /** How the last try ended, unless it made a member. */
  outcome: { text: string; tone: 'plain' | 'error' } | undefined;
}

export function useCheckout(): Checkout {
  const { billing } = appParts();
  const account = useAccount();
  const standing = useServerData(clubApi.standing, {}).data;
  const [outcome, setOutcome] = useState<Checkout['outcome']>();
  const onFailed = (error: Error): void => setOutcome({ text: reasonFor(error), tone: 'error' });

  function celebrate(text: string): void {
    setOutcome(undefined);
    feelConfirmed();
    toast(text);
  }

  return {
    outcome,
    usualPlan: standing?.membership?.plan ?? 'yearly',
    isOpen: billing !== undefined && standing?.checksPurchases !== false,
    isWaiting: usePurchases(({ waiting }) => waiting[account.id] !== undefined),
    refusal: usePurchases(({ refused }) => refused[account.id]),
    plans: useQuery({
      queryKey: ['store-plans'],
      meta: { topics: [] },
      queryFn: billing ? () => billing.getPlans() : skipToken,
    }),
    buy: useTask((plan: SubscriptionPlan) => buyPlan(account.id, plan), {
      onFailed,
      onDone(result) {
        setOutcome(undefined);
        if (result === 'joined') celebrate(t('Welcome to the Club.'));
        if (result === 'cancelled')
          setOutcome({ text: t('Purchase cancelled. Nothing was charged.'), tone: 'plain' });
      },
    }),
    restore: useTask(() => restorePurchase(account.id), {
      onFailed,
      onDone({ state }) {
        if (state === 'active') celebrate(t('Your membership is restored.'));
        else
          setOutcome({ text: t('We found your subscription, but it has run out.'), tone: 'plain' });
      },
    }),
  };
}
