/** The form behind a new court and a changed one. */
import type { City } from '@core/api/cities';
import { courtForm, type CourtDetail, type CourtForm } from '@core/api/courtShapes';
import { t } from '@core/language';
import { currencyOf } from '@core/money';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useLeaveGuard, useServerForm } from '@/hooks';
import { newFormSender, sendAs } from '@/services/api/requestIds';
import { feelConfirmed } from '@/services/device/haptics';
import { toast } from '@/stores/prompts';
import CityField from '../../cities/CityField';
import {
  ContactFields,
  FormText,
  MoneyField,
  PageFrame,
  Panel,
  SubmitAction,
  SwitchRow,
  AppText,
} from '../../common';
import type { CourtDraft, Editing } from './editing';
import FeatureFields from './FeatureFields';
import HoursField from './HoursField';
import LookalikeWarning from './LookalikeWarning';
import PhotosField from './PhotosField';
import PinField from './PinField';
import PromotionFields from './PromotionFields';
import { usePhotoDrafts } from '@/hooks/courts/usePhotoDrafts';

interface Props {
  title: string;
  /** The court as the server has it; none when it is new. */
  saved?: Pick<CourtDetail, 'id' | 'status'>;
  city: City;
  draft: CourtDraft;
  save: (form: CourtForm) => Promise<void>;
}

export default function CourtEditor({ title, saved, draft, save, ...initial }: Props): ReactNode {
  const [city, setCity] = useState(initial.city);
  const photos = usePhotoDrafts(draft.photoIds);
  const wasPublished = saved?.status === 'published';
  // The save waits for the uploads, and the form's own request id doesn't last past a wait.
  const [sender] = useState(newFormSender);
  const form = useServerForm(courtForm, { ...draft, cityId: city.id }, async (body) => {
    const photoIds = await photos.uploadedIds();
    await sendAs(sender, () => save({ ...body, photoIds }));
    feelConfirmed();
    toast(body.isPublished && !wasPublished ? t('Your court is published.') : t('Court saved.'));
  });
  const {
    control,
    formState: { errors, dirtyFields, isSubmitted },
  } = form;
  useLeaveGuard((Object.keys(dirtyFields).length > 0 || photos.isChanged) && !form.isBusy);

  const value = useWatch({ control }) as CourtDraft;
  const change: Editing['change'] = (field) => (next) =>
    form.setValue<keyof CourtForm>(field, next, { shouldDirty: true, shouldValidate: isSubmitted });
  const editing: Editing = { control, value, errors, change };
  // These take no focus, so their messages may be out of sight.
  const problem =
    (errors.sports ?? errors.surfaces ?? errors.pin ?? errors.price?.amount)?.message ??
    form.problem;
  const whenPublished = wasPublished ? t('Save') : t('Publish');

  return (
    <PageFrame
      title={title}
      footer={
        <SubmitAction
          form={{ ...form, problem }}
          label={value.isPublished ? whenPublished : t('Save as hidden')}
        />
      }
    >
      <FeatureFields {...editing} />
      <PhotosField photos={photos} error={errors.photoIds?.message} />
      <Panel title={t('Where')}>
        <CityField
          value={city}
          error={errors.cityId?.message}
          onChange={(picked) => {
            setCity(picked);
            change('cityId')(picked.id);
          }}
        />
        <FormText
          control={control}
          name="address"
          label={t('street::Address')}
          autoComplete="street-address"
        />
        {value.pin && dirtyFields.pin && (
          <LookalikeWarning name={value.name} pin={value.pin} courtId={saved?.id} />
        )}
        <PinField {...editing} city={city} courtId={saved?.id} />
      </Panel>
      <Panel title={t('Contact')}>
        <AppText tone="muted">{t('One is enough. Only signed-in adults see it.')}</AppText>
        <ContactFields control={control} />
      </Panel>
      <Panel title={t('Price and hours (optional)')}>
        <MoneyField
          label={t('Price per hour')}
          hint={t('For one court. Enter 0 if it’s free.')}
          currency={currencyOf(city.country)}
          value={value.price}
          error={errors.price?.amount?.message}
          onChange={change('price')}
        />
        <HoursField {...editing} />
      </Panel>
      <PromotionFields {...editing} timeZone={city.timeZone} />
      <Panel tight>
        <SwitchRow
          label={t('court::Published')}
          detail={
            value.isPublished ? t('Players can find it.') : t('Hidden: only you can open it.')
          }
          value={value.isPublished}
          onChange={change('isPublished')}
        />
      </Panel>
    </PageFrame>
  );
}
