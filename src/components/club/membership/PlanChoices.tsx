/** The plans side by side, one of them chosen. */
import { PLAN_NAMES, yearlySavingPercent, type SubscriptionPlan } from '@core/club';
import { t, translatedTable } from '@core/language';
import { formatMoney } from '@core/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PlanOffer } from '@/services/billing/billing';
import { radius, space, useColors } from '@/theme';
import { Row, Tag, Tappable, AppText } from '../../common';

interface Props {
  offers: PlanOffer[];
  value: SubscriptionPlan;
  onChange: (plan: SubscriptionPlan) => void;
}

const PLAN_PERIODS: Record<SubscriptionPlan, string> = translatedTable(() => ({
  monthly: t('price unit::a month'),
  yearly: t('price unit::a year'),
}));

export default function PlanChoices({ offers, value, onChange }: Props): ReactNode {
  const colors = useColors();
  const saving = yearlySavingPercent(offers);
  return (
    <Row role="radiogroup" aria-label={t('subscription::Plan')} style={styles.plans}>
      {offers.map(({ plan, price }) => (
        <Tappable
          key={plan}
          role="radio"
          aria-checked={plan === value}
          onPress={() => onChange(plan)}
          style={[
            styles.plan,
            plan === value
              ? { borderColor: colors.primary, backgroundColor: colors.primaryContainer }
              : { borderColor: colors.outlineVariant, backgroundColor: colors.surface },
          ]}
        >
          <AppText variant="labelLarge">{PLAN_NAMES[plan]}</AppText>
          <AppText tone="muted">
            <AppText variant="titleLarge">{formatMoney(price)}</AppText>{' '}
            {PLAN_PERIODS[plan].replaceAll(' ', '\u00a0')}
          </AppText>
          {plan === 'yearly' && saving > 0 && (
            <Row style={styles.saving}>
              <Tag tone="ball" label={t('Save {percent}%', { percent: saving })} />
            </Row>
          )}
        </Tappable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  plans: { alignItems: 'stretch', marginTop: space.md },
  plan: {
    flex: 1,
    borderWidth: 2,
    borderRadius: radius.card,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
  },
  saving: { position: 'absolute', top: -19, right: space.sm },
});
