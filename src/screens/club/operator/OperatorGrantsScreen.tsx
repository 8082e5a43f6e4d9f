/** Gives someone a membership, and lists those that were given. */
import { clubApi, grantForm, type Grant } from '@core/api/club/membership';
import { t } from '@core/language';
import close from '@iconify-icons/mdi/close';
import gift from '@iconify-icons/mdi/gift-outline';
import { useReducer, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import {
  ChipChoices,
  IconAction,
  ItemRow,
  ListFrame,
  Panel,
  SubmitAction,
} from '@/components/common';
import FormText from '@/components/common/fields/FormText';
import { useAccount, useAction, useServerList } from '@/hooks';
import { useServerForm } from '@/hooks/useServerForm';
import { call } from '@/services/api/client';
import { formatFullDate } from '@/services/format';
import { toast } from '@/stores/prompts';

const GIFT_MONTHS = [1, 3, 6, 12];

function GrantForm({ onGranted }: { onGranted: () => void }): ReactNode {
  const form = useServerForm(grantForm, { address: '', months: 1 }, async (body) => {
    const { name, isWaiting } = await call(clubApi.grant, { body });
    onGranted();
    toast(
      isWaiting
        ? t('{name} has a plan, so the gift follows it.', { name })
        : t('{name} is a member.', { name }),
    );
  });
  const { field: months, fieldState } = useController({ control: form.control, name: 'months' });
  return (
    <Panel title={t('Grant a membership')}>
      <FormText
        control={form.control}
        name="address"
        label={t('Their e-mail or phone')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ChipChoices
        label={t('Added to any time they have')}
        options={GIFT_MONTHS.map((count) => ({
          value: count,
          label: t('{count, plural, one {# month} other {# months}}', { count }),
        }))}
        value={months.value}
        onChange={months.onChange}
        error={fieldState.error?.message}
      />
      <SubmitAction form={form} label={t('Grant')} />
    </Panel>
  );
}

export default function OperatorGrantsScreen(): ReactNode {
  const { city } = useAccount();
  const [formKey, clearForm] = useReducer((key: number) => key + 1, 0);
  const withdraw = useAction(clubApi.withdrawGrant);

  function confirmWithdrawal({ userId, name }: Grant): void {
    const question = {
      title: t('Take it back from {name}?', { name }),
      message: t('It ends at once. Any time that they paid for stays.'),
      confirmLabel: t('gift::Take it back'),
    };
    void withdraw.runIfSure(question, { params: { id: userId } });
  }

  return (
    <ListFrame
      title={t('Granted memberships')}
      header={<GrantForm key={formKey} onGranted={clearForm} />}
      source={useServerList(clubApi.grants, { query: {} })}
      keyOf={({ userId }) => userId}
      empty={{ icon: gift, title: t('No granted memberships are running') }}
      renderItem={(grant) => (
        <Panel>
          <ItemRow
            title={grant.name}
            detail={
              grant.isWaiting
                ? t('Starts when their paid plan ends')
                : t('Until {day}', { day: formatFullDate(grant.until, city.timeZone) })
            }
            end={
              <IconAction
                icon={close}
                label={t('Take back from {name}', { name: grant.name })}
                onPress={() => confirmWithdrawal(grant)}
              />
            }
          />
        </Panel>
      )}
    />
  );
}
