/** What organising a league costs, and which leagues have paid. */
import { leagueFeeApi, leagueFeeForm } from '@core/api/club/leagueFee';
import { LEAGUE_FEE_DISCOUNT_PERCENT } from '@core/club';
import { t } from '@core/language';
import { currencyOf, formatMoney, percentOff, type Money } from '@core/money';
import cash from '@iconify-icons/mdi/cash-multiple';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { EditFrame, ListFrame, Panel, SubmitAction, SwitchRow, AppText } from '@/components/common';
import MoneyField from '@/components/common/fields/MoneyField';
import { useAccount, useAction, useServerData, useServerList } from '@/hooks';
import { useServerForm } from '@/hooks/useServerForm';
import { call } from '@/services/api/client';
import { dotted, formatFullDate } from '@/services/format';
import { toast } from '@/stores/prompts';

function FeeForm({ price }: { price: Money | null }): ReactNode {
  const { city } = useAccount();
  const form = useServerForm(leagueFeeForm, { price }, async (body) => {
    await call(leagueFeeApi.set, { body });
    toast(t('Saved for leagues made from now on.'));
  });
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'price' });
  return (
    <Panel>
      <AppText tone="muted">
        {t(
          'Letcord shows organisers the price and records what they owe. Collecting it is up to you.',
        )}
      </AppText>
      <MoneyField
        label={t('Price per league')}
        currency={currencyOf(city.country)}
        value={value}
        onChange={onChange}
        error={fieldState.invalid ? t('Check this amount.') : undefined}
        hint={
          value?.amount
            ? t('Members pay {price}.', {
                price: formatMoney(percentOff(value, LEAGUE_FEE_DISCOUNT_PERCENT)),
              })
            : t('Without a price, organising is free.')
        }
      />
      <SubmitAction form={form} label={t('Save')} />
    </Panel>
  );
}

export default function OperatorLeagueFeeScreen(): ReactNode {
  const { city } = useAccount();
  const title = t('League fee');
  const charges = useServerList(leagueFeeApi.charges, { query: {} });
  const markPaid = useAction(leagueFeeApi.markPaid);
  return (
    <EditFrame title={title} source={useServerData(leagueFeeApi.get, {})}>
      {({ price }) => (
        <ListFrame
          title={title}
          header={<FeeForm price={price} />}
          source={charges}
          keyOf={({ id }) => id}
          empty={{ icon: cash, title: t('No league has been charged yet') }}
          renderItem={({ id, name, organiser, owed, since, isPaid }) => (
            <Panel tight>
              <SwitchRow
                label={name}
                detail={dotted(
                  isPaid
                    ? t('{amount} paid', { amount: formatMoney(owed) })
                    : t('{amount} owed', { amount: formatMoney(owed) }),
                  organiser.name,
                  formatFullDate(since, city.timeZone),
                )}
                value={isPaid}
                onChange={(next) => markPaid.run({ params: { id }, body: { isPaid: next } })}
              />
            </Panel>
          )}
        />
      )}
    </EditFrame>
  );
}
