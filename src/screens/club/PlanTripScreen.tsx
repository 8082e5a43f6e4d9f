/** Where I am going, and when. */
import { travelApi, tripForm } from '@core/api/club/travel';
import { t } from '@core/language';
import { dayIn } from '@core/time';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import FormCity from '@/components/cities/FormCity';
import { Callout, PageFrame, SubmitAction } from '@/components/common';
import FormText from '@/components/common/fields/FormText';
import FormWhen from '@/components/common/fields/FormWhen';
import { useAccount, useLeaveGuard } from '@/hooks';
import { useServerForm } from '@/hooks/useServerForm';
import type { ScreenProps } from '@/navigation/types';
import { call } from '@/services/api/client';

export default function PlanTripScreen({ navigation }: ScreenProps<'PlanTrip'>): ReactNode {
  const today = dayIn(useAccount().city.timeZone, new Date());
  const form = useServerForm(
    tripForm,
    { cityId: undefined, firstDay: '', lastDay: '', note: '' },
    async (body) => navigation.replace('Trip', await call(travelApi.plan, { body })),
  );
  const { control } = form;
  const firstDay = useWatch({ control, name: 'firstDay' });
  useLeaveGuard(form.formState.isDirty && !form.isBusy);
  return (
    <PageFrame
      title={t('Plan a trip')}
      footer={<SubmitAction form={form} label={t('Save trip')} />}
    >
      <FormCity control={control} name="cityId" label={t('Destination')} />
      <FormWhen control={control} name="firstDay" mode="date" label={t('First day')} min={today} />
      <FormWhen
        control={control}
        name="lastDay"
        mode="date"
        label={t('Last day')}
        min={firstDay || today}
      />
      <FormText
        control={control}
        name="note"
        label={t('Note (optional)')}
        hint={t('Such as when you’re free to play.')}
        multiline
      />
      <Callout
        text={t(
          'Members who live there will see your dates and your note, unless your profile is hidden.',
        )}
      />
    </PageFrame>
  );
}
