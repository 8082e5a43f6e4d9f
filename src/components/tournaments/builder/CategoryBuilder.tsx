/** The form of a new category. It starts from the settings of the one that was open. */
import { BAND_NAMES } from '@core/age';
import { NO_CONTACT } from '@core/api/contactDetails';
import { categoryForm, type CategoryForm } from '@core/api/tournamentCategories';
import { categorySettings, type Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { DISCIPLINE_NAMES } from '@core/profile';
import { kindOfEvent } from '@core/tournament';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useLeaveGuard } from '@/hooks';
import { useServerForm } from '@/hooks/useServerForm';
import { dotted } from '@/services/format';
import { countEntrants } from '@/services/tournaments/format';
import { AppText, ChipChoices, optionsFrom, PageFrame, Panel, SubmitAction } from '../../common';
import FormText from '../../common/fields/FormText';
import LevelRangeFields from '../../profile/LevelRangeFields';
import type { ValueProps } from './fieldProps';
import FormatPanel from './FormatPanel';
import PlacesField from './PlacesField';

interface Props {
  event: Tournament;
  save: (form: CategoryForm) => Promise<void>;
}

export default function CategoryBuilder({ event, save }: Props): ReactNode {
  const firstCategoryName = event.categoryName ? undefined : '';
  const initial = { ...categorySettings.parse(event), categoryName: '', firstCategoryName };
  const form = useServerForm(categoryForm, initial, save);
  const { control, formState } = form;
  const value = useWatch({ control }) as CategoryForm;
  useLeaveGuard(formState.isDirty && !form.isBusy);
  const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };
  const fields: ValueProps = {
    value: { ...event, contact: NO_CONTACT, ...value },
    change: (changes) => form.setValues(changes, options),
  };

  return (
    <PageFrame
      title={t('New category')}
      footer={<SubmitAction form={form} label={t('Add category')} />}
    >
      <AppText tone="muted">
        {t('Each category has its own entrants and draw. They share the dates, courts and link.')}
      </AppText>
      {value.firstCategoryName !== undefined && (
        <Panel>
          <FormText
            control={control}
            name="firstCategoryName"
            label={t('Name of the first category')}
            hint={t('The one that you have already: {summary}', {
              summary: dotted(kindOfEvent(event), countEntrants(event.entrantCount, event)),
            })}
            autoCapitalize="words"
          />
        </Panel>
      )}
      <Panel>
        <FormText
          control={control}
          name="categoryName"
          label={t('Category name')}
          hint={t('Such as Women B or Mixed 40+')}
          autoCapitalize="words"
        />
        <ChipChoices
          label={t('Played as')}
          options={optionsFrom(DISCIPLINE_NAMES)}
          value={value.discipline}
          onChange={(discipline) => fields.change({ discipline })}
        />
        {event.ageBand !== 'adult' && (
          <ChipChoices
            label={t('age band::For')}
            options={optionsFrom(BAND_NAMES).filter((band) => band.value !== 'adult')}
            value={value.ageBand}
            onChange={(ageBand) => fields.change({ ageBand })}
          />
        )}
      </Panel>
      <FormatPanel {...fields} />
      <Panel title={t('event::Entry')}>
        <PlacesField {...fields} error={formState.errors.places?.message} />
        <LevelRangeFields value={value} onChange={fields.change} />
      </Panel>
    </PageFrame>
  );
}
