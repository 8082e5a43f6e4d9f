/** The form behind a new court and a changed one. */
import type { City } from '@core/api/cities';
import {
  courtForm,
  publicCourtForm,
  type CourtDetail,
  type CourtForm,
} from '@core/api/courtShapes';
import { t } from '@core/language';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useLeaveGuard } from '@/hooks';
import { useMapLink } from '@/hooks/courts/useMapLink';
import { useServerForm } from '@/hooks/useServerForm';
import { newFormSender, sendAs } from '@/services/api/requestIds';
import { feelConfirmed } from '@/services/device/haptics';
import { toast } from '@/stores/prompts';
import CityField from '../../cities/CityField';
import { PageFrame, Panel, SubmitAction, SwitchRow } from '../../common';
import FormText from '../../common/fields/FormText';
import type { CourtDraft, Editing } from './editing';
import FeatureFields from './FeatureFields';
import LookalikeWarning from './LookalikeWarning';
import ManagerFields from './ManagerFields';
import PhotosField from './PhotosField';
import PinField from './PinField';
import { usePhotoDrafts } from '@/hooks/courts/usePhotoDrafts';

interface Props {
  title: string;
  /** The court as the server has it; none when it is new. */
  saved?: Pick<CourtDetail, 'id' | 'status'>;
  city: City;
  draft: CourtDraft;
  /** Otherwise it is a public court, of which only the facts are asked. A new court can switch. */
  isManager: boolean;
  save: (form: CourtForm, isManager: boolean) => Promise<void>;
}

/** The manager's fields pass unchecked. They keep what was typed, and the server drops them. */
const playerForm = publicCourtForm.loose() as unknown as typeof courtForm;

export default function CourtEditor({ title, saved, draft, save, ...initial }: Props): ReactNode {
  const [city, setCity] = useState(initial.city);
  const [isManager, setManager] = useState(initial.isManager);
  const photos = usePhotoDrafts(draft.photoIds);
  const wasPublished = saved?.status === 'published';
  // The save waits for the uploads, and the form's own request id doesn't last past a wait.
  const [sender] = useState(newFormSender);
  const form = useServerForm(
    isManager ? courtForm : playerForm,
    { ...draft, cityId: city.id },
    async (body) => {
      const photoIds = isManager ? await photos.uploadedIds() : [];
      await sendAs(sender, () => save({ ...body, photoIds }, isManager));
      feelConfirmed();
      toast(
        isManager && body.isPublished && !wasPublished
          ? t('Your court is published.')
          : t('Court saved.'),
      );
    },
  );
  const {
    control,
    formState: { errors, dirtyFields, isSubmitted },
  } = form;
  useLeaveGuard((Object.keys(dirtyFields).length > 0 || photos.isChanged) && !form.isBusy);

  const value = useWatch({ control }) as CourtDraft;
  const change: Editing['change'] = (field) => (next) =>
    form.setValue<keyof CourtForm>(field, next, { shouldDirty: true, shouldValidate: isSubmitted });
  const editing: Editing = { control, value, errors, change };
  const mapLink = useMapLink(change('pin'));
  const pinProblem = errors.pin && (mapLink.error ?? errors.pin.message);
  // These take no focus, so their messages may be out of sight.
  const problem =
    (errors.sports ?? errors.surfaces)?.message ??
    pinProblem ??
    errors.price?.amount?.message ??
    form.problem;
  const whenPublished = wasPublished ? t('Save') : t('Publish');

  return (
    <PageFrame
      title={title}
      footer={
        <SubmitAction
          form={{ ...form, problem }}
          label={value.isPublished || !isManager ? whenPublished : t('Save as hidden')}
        />
      }
    >
      {!saved && (
        <Panel tight>
          <SwitchRow
            label={t('I manage this court')}
            detail={
              isManager
                ? t('Players will contact you to book.')
                : t('Anyone can add a public court. Your name isn’t shown.')
            }
            value={isManager}
            onChange={setManager}
          />
        </Panel>
      )}
      <FeatureFields {...editing} />
      {isManager && <PhotosField photos={photos} error={errors.photoIds?.message} />}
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
          label={isManager ? t('street::Address') : t('street::Address (optional)')}
          autoComplete="street-address"
        />
        {value.pin && dirtyFields.pin && (
          <LookalikeWarning name={value.name} pin={value.pin} courtId={saved?.id} />
        )}
        <PinField {...editing} city={city} courtId={saved?.id} mapLink={mapLink} />
      </Panel>
      {isManager && <ManagerFields {...editing} city={city} />}
    </PageFrame>
  );
}
