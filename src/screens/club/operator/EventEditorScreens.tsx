/** Publishes and changes a members' event. */
import { clubEventsApi, eventForm, type EventWithGuests } from '@core/api/club/events';
import { t } from '@core/language';
import { wallTimeIn } from '@core/time';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import FormCity from '@/components/cities/FormCity';
import { EditFrame, PageFrame, SubmitAction } from '@/components/common';
import FormText from '@/components/common/fields/FormText';
import FormWhen from '@/components/common/fields/FormWhen';
import { useAccount, useLeaveGuard, useServerData } from '@/hooks';
import { useServerForm } from '@/hooks/useServerForm';
import type { ScreenProps } from '@/navigation/types';
import { call } from '@/services/api/client';

const BLANK = { title: '', about: '', venue: '', day: '', time: '', places: '' };

function toFields({
  title,
  about,
  venue,
  city,
  startsAt,
  places,
  version,
}: EventWithGuests): z.input<typeof eventForm> {
  return {
    title,
    about,
    venue,
    cityId: city.id,
    ...wallTimeIn(city.timeZone, startsAt),
    places: String(places),
    version,
  };
}

function EventEditor({ title, event }: { title: string; event?: EventWithGuests }): ReactNode {
  const navigation = useNavigation();
  const { city } = useAccount();
  const form = useServerForm(
    eventForm,
    event ? toFields(event) : { ...BLANK, cityId: city.id },
    async (body) => {
      await (event
        ? call(clubEventsApi.edit, { params: event, body })
        : call(clubEventsApi.publish, { body }));
      navigation.goBack();
    },
  );
  const { control } = form;
  useLeaveGuard(form.formState.isDirty && !form.isBusy);
  return (
    <PageFrame
      title={title}
      footer={<SubmitAction form={form} label={event ? t('Save') : t('Publish')} />}
    >
      <FormText control={control} name="title" label={t('Title')} />
      <FormCity control={control} name="cityId" initial={event?.city ?? city} />
      <FormText control={control} name="venue" label={t('Venue')} />
      <FormWhen control={control} name="day" mode="date" label={t('Day')} />
      <FormWhen
        control={control}
        name="time"
        mode="time"
        label={t('Time')}
        hint={t('On that city’s clock.')}
      />
      <FormText control={control} name="places" label={t('Places')} inputMode="numeric" />
      <FormText control={control} name="about" label={t('About (optional)')} multiline />
    </PageFrame>
  );
}

export function NewClubEventScreen(): ReactNode {
  return <EventEditor title={t('New event')} />;
}

export function EditClubEventScreen({
  route: { params },
}: ScreenProps<'EditClubEvent'>): ReactNode {
  return (
    <EditFrame title={t('Edit event')} source={useServerData(clubEventsApi.inspect, { params })}>
      {(event) => <EventEditor title={t('Edit event')} event={event} />}
    </EditFrame>
  );
}
