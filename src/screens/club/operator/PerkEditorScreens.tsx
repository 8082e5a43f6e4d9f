/** Adds, changes and removes a brand perk. */
import { perkForm, perksApi, type EditablePerk, type Perk } from '@core/api/club/perks';
import { dayIn } from '@core/time';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import {
  Action,
  EditFrame,
  FormText,
  FormWhen,
  PageFrame,
  SubmitAction,
} from '@/components/common';
import { useAccount, useAction, useLeaveGuard, useServerData, useServerForm } from '@/hooks';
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
    const question = { title: `Remove the ${brand} perk?`, confirmLabel: 'Remove' };
    void remove.runIfSure(question, { params: { id } });
  }

  return (
    <PageFrame
      title={title}
      footer={<SubmitAction form={form} label={perk ? 'Save' : 'Publish'} />}
    >
      <FormText control={control} name="brand" label="Brand" />
      <FormText
        control={control}
        name="offer"
        label="Offer"
        hint="Such as “20% off strings and grips”."
      />
      <FormText control={control} name="details" label="How to claim it (optional)" multiline />
      <FormText
        control={control}
        name="code"
        label="Discount code (optional)"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormText
        control={control}
        name="website"
        label="Website (optional)"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormWhen
        control={control}
        name="lastDay"
        mode="date"
        label="Last day (optional)"
        min={today}
      />
      {lastDay ? (
        <Action
          kind="quiet"
          label="Remove the last day"
          onPress={() => form.setValue('lastDay', '', { shouldDirty: true })}
        />
      ) : null}
      {perk && (
        <Action
          kind="danger"
          label="Remove perk"
          isBusy={remove.isBusy}
          onPress={() => confirmRemoval(perk)}
        />
      )}
    </PageFrame>
  );
}

export function NewPerkScreen(): ReactNode {
  return <PerkEditor title="New perk" />;
}

export function EditPerkScreen({ route: { params } }: ScreenProps<'EditPerk'>): ReactNode {
  return (
    <EditFrame title="Edit perk" source={useServerData(perksApi.inspect, { params })}>
      {(perk) => <PerkEditor title="Edit perk" perk={perk} />}
    </EditFrame>
  );
}
