/** Chooses a plan and buys it, or says why nothing can be bought. */
import { joiningClosedText, type SubscriptionPlan } from '@core/club';
import { t } from '@core/language';
import { formatMoney } from '@core/money';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PlanOffer } from '@/services/billing/billing';
import { Action, Callout, Row, AppText } from '../../common';
import PlanChoices from './PlanChoices';
import { useCheckout } from '@/hooks/club/useCheckout';

interface Props {
  isRenewal: boolean;
}

function buyLabel(offer: PlanOffer, isRenewal: boolean): string {
  const price = formatMoney(offer.price);
  return {
    monthly: isRenewal
      ? t('Renew for {price} a month', { price })
      : t('Join for {price} a month', { price }),
    yearly: isRenewal
      ? t('Renew for {price} a year', { price })
      : t('Join for {price} a year', { price }),
  }[offer.plan];
}

export default function Checkout({ isRenewal }: Props): ReactNode {
  const navigation = useNavigation();
  const { isOpen, isWaiting, refusal, plans, usualPlan, buy, restore, outcome } = useCheckout();
  const [wanted, setWanted] = useState<SubscriptionPlan>();
  if (!isOpen) return <Callout text={joiningClosedText()} />;
  if (isWaiting && !buy.isBusy) {
    return (
      <Callout
        tone="caution"
        text={t(
          'Your purchase is safe on this device. Your membership starts as soon as we can confirm it.',
        )}
      />
    );
  }

  const offers = plans.data ?? [];
  const chosen = offers.find(({ plan }) => plan === (wanted ?? usualPlan)) ?? offers.at(0);
  return (
    <>
      {refusal && (
        <Callout
          tone="error"
          text={`${refusal} ${t('If you were charged, try “Restore purchase”, or ask the store for a refund.')}`}
        />
      )}
      <Callout text={outcome?.text} tone={outcome?.tone} />
      {chosen ? (
        <>
          <PlanChoices offers={offers} value={chosen.plan} onChange={setWanted} />
          <Action
            label={buyLabel(chosen, isRenewal)}
            isBusy={buy.isBusy}
            onPress={() => buy.run(chosen.plan)}
          />
          <AppText variant="bodySmall" tone="muted" centred>
            {t('Renews until you cancel it in the store.')}
          </AppText>
        </>
      ) : (
        <>
          {!plans.isFetching && (
            <Callout
              tone="error"
              text={t('We couldn’t get the prices. Purchases need a connection.')}
            />
          )}
          <Action
            kind="tonal"
            label={t('Get the prices')}
            isBusy={plans.isFetching}
            onPress={plans.refetch}
          />
        </>
      )}
      <Row wrap style={styles.links}>
        <Action
          kind="quiet"
          label={t('Restore purchase')}
          isBusy={restore.isBusy}
          onPress={restore.run}
        />
        <Action kind="quiet" label={t('Terms')} onPress={() => navigation.navigate('Terms')} />
        <Action kind="quiet" label={t('Privacy')} onPress={() => navigation.navigate('Privacy')} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center', gap: 0 } });
