/** Adds, changes and removes a brand perk. */
import { perkForm, perksApi, type EditablePerk, type Perk } from '@core/api/club/perks';
import { t } from '@core/language';
import { dayIn } from '@core/time';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Action, EditFrame, PageFrame, SubmitAction } from '@/components/common';
import FormText from '@/components/common/fields/FormText';
import FormWhen from '@/components/common/fields/FormWhen';
import { useAccount, useAction, useLeaveGuard, useServerData } from '@/hooks';
import { useServerForm } from '@/hooks/useServerForm';
import type { ScreenProps } from '@/navigation/types';
import { call } from '@/services/api/client';

const BLANK = { brand: '', offer: '', details: '', code: '', website: '' };

function PerkEditor({ title, perk }: { title: string; perk?: EditablePerk }): ReactNode {
  const navigation = useNavigation();
  const today = dayIn(useAccount().city.timeZone, new Date());
  const remove = useAction(perksApi.remove, { onDone: () => navigation.goBack() });
  const form = useServerForm(
    perkForm,
    { ...(perk ?? BLANK), lastDay: perk?.lastDay ?? '' },
    async (body) => {
      await (perk ? call(perksApi.edit, { params: perk, body }) : call(perksApi.publish, { body }));
      navigation.goBack();
    },
  );
  const { control } = form;
  const lastDay = useWatch({ control, name: 'lastDay' });
  useLeaveGuard(form.formState.isDirty && !form.isBusy && !remove.isBusy);

  function confirmRemoval({ id, brand }: Perk): void {
    const question = { title: t('Remove the {brand} perk?', { brand }), confirmLabel: t('Remove') };
    void remove.runIfSure(question, { params: { id } });
  }

  return (
    <PageFrame
      title={title}
      footer={<SubmitAction form={form} label={perk ? t('Save') : t('Publish')} />}
    >
      <FormText control={control} name="brand" label={t('Brand')} />
      <FormText
        control={control}
        name="offer"
        label={t('Offer')}
        hint={t('Such as “20% off strings and grips”.')}
      />
      <FormText
        control={control}
        name="details"
        label={t('How to claim it (optional)')}
        multiline
      />
      <FormText
        control={control}
        name="code"
        label={t('Discount code (optional)')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormText
        control={control}
        name="website"
        label={t('Website (optional)')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormWhen
        control={control}
        name="lastDay"
        mode="date"
        label={t('Last day (optional)')}
        min={today}
      />
      {lastDay ? (
        <Action
          kind="quiet"
          label={t('Remove the last day')}
          onPress={() => form.setValue('lastDay', '', { shouldDirty: true })}
        />
      ) : null}
      {perk && (
        <Action
          kind="danger"
          label={t('Remove perk')}
          isBusy={remove.isBusy}
          onPress={() => confirmRemoval(perk)}
        />
      )}
    </PageFrame>
  );
}

export function NewPerkScreen(): ReactNode {
  return <PerkEditor title={t('New perk')} />;
}

export function EditPerkScreen({ route: { params } }: ScreenProps<'EditPerk'>): ReactNode {
  return (
    <EditFrame title={t('Edit perk')} source={useServerData(perksApi.inspect, { params })}>
      {(perk) => <PerkEditor title={t('Edit perk')} perk={perk} />}
    </EditFrame>
  );
}
